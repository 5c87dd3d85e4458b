import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../styles/theme';

/** A disc with one quarter set aside. */
export function Logo({size, color = 'onHeader'}: {size: number; color?: ColorName}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 90 90">
      <Path d="M40 10a40 40 0 1 0 40 40H40z" fill={colors[color]} />
      <Path d="M50 0a40 40 0 0 1 40 40H50z" fill={colors.tax} />
    </Svg>
  );
}
