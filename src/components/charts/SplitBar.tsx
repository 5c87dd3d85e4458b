import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS} from '../../styles/metrics';
import type {ColorName} from '../../styles/theme';

const SPLIT_PARTS = ['yours', 'tax', 'vat', 'expenses'] as const;

export type SplitPart = (typeof SPLIT_PARTS)[number];

interface Props {
  centsByPart: Partial<Record<SplitPart, number>>;
  /** Shown when no part is positive. */
  emptyColor?: ColorName;
}

/** Shows how an amount divides. Decorative: the figures beside it carry the information. */
export function SplitBar({centsByPart, emptyColor = 'track'}: Props) {
  const {colors} = useTheme();
  const parts = SPLIT_PARTS.filter(part => (centsByPart[part] ?? 0) > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, parts.length === 0 && {backgroundColor: colors[emptyColor]}]}>
      {parts.map(part => (
        <View
          key={part}
          style={[styles.part, {flexGrow: centsByPart[part], backgroundColor: colors[part]}]}
        />
      ))}
    </View>
  );
}

export function LegendDot({color}: {color: ColorName}) {
  return <View style={[styles.dot, {backgroundColor: useTheme().colors[color]}]} />;
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 2, height: 8, borderRadius: RADIUS.pill, overflow: 'hidden'},
  part: {minWidth: 3},
  dot: {width: 8, height: 8, borderRadius: RADIUS.pill},
});
