import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS} from '../../styles/metrics';
import type {ColorName} from '../../styles/theme';
import {toWholePercent} from '../../utils/toWholePercent';

interface Props {
  /** 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({fraction, label, color = 'progress'}: Props) {
  const {colors} = useTheme();
  const percent = toWholePercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.tint}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: RADIUS.pill, overflow: 'hidden'},
});
