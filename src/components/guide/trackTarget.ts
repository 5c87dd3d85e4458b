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
/** A list or a tab that has just appeared may not have its final layout on the first attempt. */
const SCROLL_RETRY_INTERVAL_MS = 300;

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
  /** `isInTransition` is true from a change of target until it is visible or times out. */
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
  let nextScrollMs = 0;
  let isStopped = false;
  let frameId = requestAnimationFrame(readFrame);

  async function readFrame() {
    const activeTarget = findActiveTarget(registry, step);
    if (activeTarget !== target) {
      target = activeTarget;
      transitionEndMs = Date.now() + (target ? REVEAL_TIMEOUT_MS : MOUNT_TIMEOUT_MS);
      nextScrollMs = 0;
    }
    const rect = target && (await measureTarget(target, overlay.current));
    if (isStopped) {
      return;
    }
    if (rect) {
      transitionEndMs = 0;
    }
    const isInTransition = Date.now() < transitionEndMs;
    if (target && isInTransition && Date.now() >= nextScrollMs) {
      nextScrollMs = Date.now() + SCROLL_RETRY_INTERVAL_MS;
      void scrollToTarget(target, isScrollAnimated);
    }
    onReading({targetId: target?.id ?? null, rect}, isInTransition);
    frameId = requestAnimationFrame(readFrame);
  }

  return function stopTracking() {
    isStopped = true;
    cancelAnimationFrame(frameId);
  };
}
