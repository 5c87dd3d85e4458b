import type {GuideProgress} from './guideProgress';
import {GUIDE_STEPS, type GuideStep, type GuideStepId} from './guideSteps';

export type GuideState = Pick<GuideProgress, 'step' | 'exitedAt' | 'completedAt'>;

/** What the user sees of a GuideState under the current billing setting. */
export interface GuidePosition {
  step: GuideStep;
  /** Counts from 1, among the available steps. */
  stepNumber: number;
  stepCount: number;
}

export type GuideEvent = {type: 'start' | 'skip' | 'exit'} | {type: 'action'; stepId: GuideStepId};

export const INITIAL_GUIDE_STATE: GuideState = {step: 0, exitedAt: null, completedAt: null};

/** Returns the first available step that the user has not passed, or null if none is left. */
export function getGuidePosition(state: GuideState, billingEnabled: boolean): GuidePosition | null {
  const availableSteps = GUIDE_STEPS.filter(step => billingEnabled || !step.requiresBilling);
  const step = GUIDE_STEPS.slice(state.step).find(candidate => availableSteps.includes(candidate));
  if (!step || state.completedAt !== null) {
    return null;
  }
  return {step, stepNumber: availableSteps.indexOf(step) + 1, stepCount: availableSteps.length};
}

/** Returns `state` itself when `event` changes nothing. */
export function applyGuideEvent(
  state: GuideState,
  event: GuideEvent,
  {billingEnabled, timestamp}: {billingEnabled: boolean; timestamp: string},
): GuideState {
  const currentStep = getGuidePosition(state, billingEnabled)?.step;

  // The index stops on a gated step instead of passing it, so enabling billing still offers it.
  function advancePast(step: GuideStep): GuideState {
    const nextState = {...state, step: GUIDE_STEPS.indexOf(step) + 1};
    const isComplete = getGuidePosition(nextState, billingEnabled) === null;
    return {...nextState, completedAt: isComplete ? timestamp : null};
  }

  switch (event.type) {
    case 'start':
      return currentStep ? {...state, exitedAt: null} : INITIAL_GUIDE_STATE;
    case 'action':
      return currentStep?.id === event.stepId ? advancePast(currentStep) : state;
    case 'skip':
      return currentStep ? advancePast(currentStep) : state;
    case 'exit':
      return currentStep ? {...state, exitedAt: timestamp} : state;
  }
}
