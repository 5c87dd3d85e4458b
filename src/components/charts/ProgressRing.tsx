import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {toWholePercent} from '../../utils/toWholePercent';
import {AppText} from '../common/AppText';

const DIAMETER = 84;
const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** A percentage ring for the gradient header. `fraction` is 0 to 1. */
export function ProgressRing({fraction, label}: {fraction: number; label: string}) {
  const {colors} = useTheme();
  const percent = toWholePercent(fraction);
  return (
    <View accessible role="img" aria-label={`${label}: ${percent}%`} style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.arc}>
        <Circle {...CIRCLE} stroke={colors.headerBorder} />
        {percent > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.onHeader}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText variant="bodyStrong" color="onHeader" maxFontSizeMultiplier={1.3}>
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center'},
  arc: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
