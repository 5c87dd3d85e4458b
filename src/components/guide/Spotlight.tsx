import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {expandRect, type Rect} from '../../../domain/guide/guideGeometry';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {animateTo} from './motion';

const RING_WIDTH = 3;
const HALO_WIDTH = 9;
const HALO_OPACITY = 0.35;
const BACKDROP_OPACITY = 0.6;
const PULSE_TIMING = {duration: 900};

interface Props {
  rect: Rect;
  radius: number;
  hasBackdrop: boolean;
  isOnHeader?: boolean;
}

/** The style of a view whose border, `borderWidth` thick, surrounds `rect`. */
function useOutlineStyle({rect, radius}: Props, borderWidth: number) {
  const {x, y, width, height} = expandRect(rect, borderWidth);
  return useAnimatedStyle(() => ({
    borderWidth,
    borderRadius: animateTo(radius + borderWidth),
    left: animateTo(x),
    top: animateTo(y),
    width: animateTo(width),
    height: animateTo(height),
  }));
}

function useHaloStyle() {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(HALO_OPACITY, PULSE_TIMING), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
}

function useBackdropStyle(hasBackdrop: boolean) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(animateTo(hasBackdrop ? BACKDROP_OPACITY : 0));
  }, [hasBackdrop, opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
}

/** A ring around `rect` that takes no touches. The backdrop is a border as wide as the window. */
export function Spotlight(props: Props) {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const backdropOutline = useOutlineStyle(props, Math.ceil(Math.hypot(width, height)));
  const haloOutline = useOutlineStyle(props, HALO_WIDTH);
  const ringOutline = useOutlineStyle(props, RING_WIDTH);
  const backdropStyle = useBackdropStyle(props.hasBackdrop);
  const haloStyle = useHaloStyle();
  const ringColor = props.hasBackdrop || props.isOnHeader ? styles.onDark : styles.onContent;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.outline, styles.backdrop, backdropOutline, backdropStyle]} />
      <Animated.View style={[styles.outline, ringColor, haloOutline, haloStyle]} />
      <Animated.View testID="guide-spotlight" style={[styles.outline, ringColor, ringOutline]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    layer: {overflow: 'hidden', pointerEvents: 'none'},
    // Without clipping, iOS draws a border into a bitmap instead of using Core Animation.
    outline: {position: 'absolute', overflow: 'hidden'},
    backdrop: {borderColor: colors.backdrop},
    onDark: {borderColor: colors.onHeader},
    onContent: {borderColor: colors.progress},
  }),
);
