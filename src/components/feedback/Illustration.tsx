import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {Icon, type IconName} from '../common/Icon';

/** The app's mark around `icon`, for empty, error and success states. */
export function Illustration({icon}: {icon: IconName}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={168} height={136} style={StyleSheet.absoluteFill}>
        <Path d="M84 12a56 56 0 1 0 56 56H84z" fill={colors.tint} />
        <Path d="M93 7a52 52 0 0 1 52 52H93z" fill={colors.tax} />
        <Circle cx={84} cy={68} r={32} fill={colors.card} />
        <Circle cx={14} cy={40} r={5} fill={colors.yours} />
        <Circle cx={154} cy={104} r={6} fill={colors.expenses} />
        <Circle cx={26} cy={116} r={3} fill={colors.progress} />
      </Svg>
      <View>
        <Icon name={icon} size={30} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: 168, height: 136, alignItems: 'center', justifyContent: 'center'},
});
