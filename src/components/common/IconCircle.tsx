import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS, SIZE} from '../../styles/metrics';
import type {Tone} from '../../styles/theme';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({icon, tone = 'accent', size = SIZE.iconCircle}: Props) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
});
