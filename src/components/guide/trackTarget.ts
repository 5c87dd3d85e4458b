import type {RefObject} from 'react';
import type {View} from 'react-native';
import type {Rect} from '../../../domain/guide/guideGeometry';
import {selectTarget, type GuideStep, type GuideTargetId} from '../../../domain/guide/guideSteps';
import type {GuideRegistry, MountedTarget} from '../../contexts/GuideContext';
import {measureTarget, scrollToTarget} from './measureTarget';

/** The time that the next screen or sheet has to mount its target. */
const MOUNT_TIMEOUT_MS = 150;
/** The time that a new target has to slide or scroll into view. */
const REVEAL_TIMEOUT_MS = 700;

export interface TargetReading {
  /** Null when no control of the step is on the active screen or sheet. */
  targetId: GuideTargetId | null;
  /** Null when the target is out of view. */
  rect: Rect | null;
}

interface Options {
  registry: GuideRegistry;
  step: GuideStep;
  overlay: RefObject<View | null>;
  isScrollAnimated: boolean;
  /** `isInTransition` is true for a short time after the target changes. */
  onReading: (reading: TargetReading, isInTransition: boolean) => void;
}

export function findActiveTarget({targets, openSheets}: GuideRegistry, step: GuideStep) {
  const topSheetId = [...openSheets.keys()].pop() ?? null;
  const reachableTargets = [...targets].filter(
    target => target.sheetId === topSheetId && target.isScreenFocused(),
  );
  return selectTarget(step, reachableTargets);
}

/**
 * Measures the step's target on every frame, until the returned function is called. No single
 * event covers scrolling, the keyboard, sheet gestures and screen transitions.
 */
export function trackTarget({registry, step, overlay, isScrollAnimated, onReading}: Options) {
  let target: MountedTarget | null = null;
  let transitionEndMs = Date.now() + MOUNT_TIMEOUT_MS;
  let hasBeenVisible = false;
  let isStopped = false;
  let frameId = requestAnimationFrame(readFrame);

  async function readFrame() {
    const activeTarget = findActiveTarget(registry, step);
    if (activeTarget !== target) {
      target = activeTarget;
      transitionEndMs = Date.now() + (target ? REVEAL_TIMEOUT_MS : MOUNT_TIMEOUT_MS);
      hasBeenVisible = false;
      if (target) {
        await scrollToTarget(target, isScrollAnimated);
      }
    }
    const rect = target && (await measureTarget(target, overlay.current));
    hasBeenVisible ||= rect !== null;
    if (!isStopped) {
      const isInTransition = !hasBeenVisible && Date.now() < transitionEndMs;
      onReading({targetId: target?.id ?? null, rect}, isInTransition);
      frameId = requestAnimationFrame(readFrame);
    }
  }

  return function stopTracking() {
    isStopped = true;
    cancelAnimationFrame(frameId);
  };
}
