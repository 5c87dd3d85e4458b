import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import type {ColorName} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

const PLOT_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const MAX_FONT_SCALE = 1.3;

interface Bar {
  value: number;
  color: ColorName;
  /** The part of the bar, from 0 to 1, that has `color`. The rest is a tint. Default: 1. */
  filledShare?: number;
}

interface ChartColumn {
  key: string;
  bars: Bar[];
  /** Shown below the bars. */
  axisLabel: string;
  /** Shown above the bars. */
  valueLabel?: string;
  accessibilityLabel: string;
  isSelected?: boolean;
  onPress: () => void;
}

function BarShape({
  value,
  color,
  filledShare = 1,
  maxValue,
  width,
}: Bar & {maxValue: number; width: number}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);
  return (
    <View style={[styles.bar, {width, height}]}>
      {value > 0 && <View style={{height: height * filledShare, backgroundColor: colors[color]}} />}
    </View>
  );
}

/** Each column is a button with its own label, so that a screen reader can read every value. */
export function BarChart({columns, barWidth}: {columns: readonly ChartColumn[]; barWidth: number}) {
  const styles = useStyles();
  const maxValue = Math.max(1, ...columns.flatMap(({bars}) => bars.map(bar => bar.value)));
  return (
    <View style={styles.chart}>
      {columns.map(
        ({key, bars, axisLabel, valueLabel, accessibilityLabel, isSelected, onPress}) => (
          <Touchable
            key={key}
            aria-label={accessibilityLabel}
            style={[styles.column, isSelected && styles.selected]}
            onPress={onPress}>
            {valueLabel !== undefined && (
              <AppText
                variant="captionStrong"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {valueLabel}
              </AppText>
            )}
            <View style={styles.bars}>
              {bars.map(bar => (
                <BarShape key={bar.color} {...bar} maxValue={maxValue} width={barWidth} />
              ))}
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'onTint' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {axisLabel}
            </AppText>
          </Touchable>
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    chart: {flexDirection: 'row', flexGrow: 1},
    column: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 4,
      paddingTop: 6,
      paddingBottom: 2,
      borderRadius: RADIUS.chip,
    },
    selected: {backgroundColor: colors.softTint},
    bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 1},
    bar: {
      justifyContent: 'flex-end',
      borderRadius: 6,
      overflow: 'hidden',
      backgroundColor: colors.tint,
    },
  }),
);
