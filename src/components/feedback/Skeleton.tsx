import {useEffect} from 'react';
import {StyleSheet, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS} from '../../styles/metrics';
import type {ColorName} from '../../styles/theme';

interface Props {
  height: number;
  width?: DimensionValue;
  color?: ColorName;
}

/** A pulsing block in the position of loading content. Reanimated honours reduced motion. */
export function Skeleton({height, width = '100%', color = 'track'}: Props) {
  const backgroundColor = useTheme().colors[color];
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true)), [opacity]);

  return <Animated.View style={[styles.block, {width, height, backgroundColor}, pulse]} />;
}

const styles = StyleSheet.create({
  block: {borderRadius: RADIUS.card},
});
