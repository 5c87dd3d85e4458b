import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {Icon, type IconName} from '../common/Icon';

/** Leaves more of a small screen to the state's text and action. */
const NARROW_SCALE = 0.55;

/** The app's mark around `icon`, for empty, error and success states. */
export function Illustration({icon}: {icon: IconName}) {
  const {colors} = useTheme();
  const scale = useIsNarrow() ? NARROW_SCALE : 1;
  const size = {width: 168 * scale, height: 136 * scale};
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Svg {...size} viewBox="0 0 168 136" style={StyleSheet.absoluteFill}>
        <Path d="M84 12a56 56 0 1 0 56 56H84z" fill={colors.tint} />
        <Path d="M93 7a52 52 0 0 1 52 52H93z" fill={colors.tax} />
        <Circle cx={84} cy={68} r={32} fill={colors.card} />
        <Circle cx={14} cy={40} r={5} fill={colors.yours} />
        <Circle cx={154} cy={104} r={6} fill={colors.expenses} />
        <Circle cx={26} cy={116} r={3} fill={colors.progress} />
      </Svg>
      <View>
        <Icon name={icon} size={30 * scale} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
});
