import {Easing, withTiming} from 'react-native-reanimated';

// An ease-out curve keeps up with a target that moves every frame, as it does during a scroll.
const TIMING = {duration: 220, easing: Easing.out(Easing.cubic)};

/** Under the system's reduced-motion setting, Reanimated jumps straight to `value`. */
export function animateTo(value: number): number {
  'worklet';
  return withTiming(value, TIMING);
}
