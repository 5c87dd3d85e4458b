import {useEffect, useState, type RefObject} from 'react';
import type {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {shallow} from 'zustand/shallow';
import type {GuideStep} from '../../../domain/guide/guideSteps';
import {useGuideRegistry} from '../../contexts/GuideContext';
import {trackTarget, type TargetReading} from './trackTarget';

/** During a transition the previous values fill the gaps, so that the card does not flicker. */
function mergeReadings(
  previous: TargetReading | null,
  next: TargetReading,
  isInTransition: boolean,
) {
  if (!previous) {
    return next;
  }
  const merged = isInTransition
    ? {targetId: next.targetId ?? previous.targetId, rect: next.rect ?? previous.rect}
    : next;
  const isUnchanged = merged.targetId === previous.targetId && shallow(merged.rect, previous.rect);
  return isUnchanged ? previous : merged;
}

/** Returns where the target of `step` is within `overlay`, or null before the first frame. */
export function useTargetReading(step: GuideStep, overlay: RefObject<View | null>) {
  const registry = useGuideRegistry();
  const isScrollAnimated = !useReducedMotion();
  const [reading, setReading] = useState<TargetReading | null>(null);

  useEffect(
    () =>
      trackTarget({
        registry,
        step,
        overlay,
        isScrollAnimated,
        onReading: (next, isInTransition) =>
          setReading(previous => mergeReadings(previous, next, isInTransition)),
      }),
    [registry, step, overlay, isScrollAnimated],
  );

  return reading;
}
