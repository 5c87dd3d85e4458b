import {Feather, type FeatherIconName} from '@react-native-vector-icons/feather/static';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName, Tone} from '../../styles/theme';

export type IconName = FeatherIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({name, size = 20, color = 'text', tone}: Props) {
  const {colors, tones} = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
}
