import {
  applyGuideEvent,
  getGuidePosition,
  INITIAL_GUIDE_STATE,
  type GuideEvent,
  type GuideState,
} from './guideState';

const timestamp = '2026-10-15T10:00:00.000Z';
const BILLING_ON = {billingEnabled: true, timestamp};
const BILLING_OFF = {billingEnabled: false, timestamp};
const SKIP: GuideEvent = {type: 'skip'};

function skipSteps(stepCount: number, context: typeof BILLING_ON): GuideState {
  return Array.from({length: stepCount}).reduce<GuideState>(
    state => applyGuideEvent(state, SKIP, context),
    INITIAL_GUIDE_STATE,
  );
}

function describePosition(state: GuideState, {billingEnabled}: typeof BILLING_ON) {
  const position = getGuidePosition(state, billingEnabled);
  return position && `${position.stepNumber}/${position.stepCount} ${position.step.id}`;
}

describe('the steps', () => {
  test('include the set-aside with billing on', () => {
    const states = [0, 1, 2, 3, 4, 5, 6].map(count => skipSteps(count, BILLING_ON));

    expect(states.map(state => describePosition(state, BILLING_ON))).toEqual([
      '1/6 openForm',
      '2/6 saveIncome',
      '3/6 openBreakdown',
      '4/6 openTerm',
      '5/6 saveTransfer',
      '6/6 openDeadline',
      null,
    ]);
  });

  test('omit the set-aside with billing off', () => {
    const states = [0, 1, 2, 3, 4, 5].map(count => skipSteps(count, BILLING_OFF));

    expect(states.map(state => describePosition(state, BILLING_OFF))).toEqual([
      '1/5 openForm',
      '2/5 saveIncome',
      '3/5 openBreakdown',
      '4/5 openTerm',
      '5/5 openDeadline',
      null,
    ]);
  });
});

describe('an action', () => {
  test('advances its own step', () => {
    const state = applyGuideEvent(
      INITIAL_GUIDE_STATE,
      {type: 'action', stepId: 'openForm'},
      BILLING_ON,
    );

    expect(describePosition(state, BILLING_ON)).toBe('2/6 saveIncome');
  });

  test.each(['openForm', 'openDeadline'] as const)('%s does not advance step 3', stepId => {
    const state = skipSteps(2, BILLING_ON);

    expect(applyGuideEvent(state, {type: 'action', stepId}, BILLING_ON)).toBe(state);
  });

  test('of the set-aside step is ignored with billing off', () => {
    const state = skipSteps(4, BILLING_OFF);

    expect(applyGuideEvent(state, {type: 'action', stepId: 'saveTransfer'}, BILLING_OFF)).toBe(
      state,
    );
  });

  test('of the last step records the completion time', () => {
    const event: GuideEvent = {type: 'action', stepId: 'openDeadline'};

    expect(applyGuideEvent(skipSteps(4, BILLING_OFF), event, BILLING_OFF).completedAt).toBe(
      timestamp,
    );
  });
});

describe('disabling billing', () => {
  test.each([
    ['before', 2, '3/5 openBreakdown'],
    ['during', 4, '5/5 openDeadline'],
    ['after', 5, '5/5 openDeadline'],
  ])('%s the set-aside step, with %i steps passed, shows %s', (_when, passedCount, expected) => {
    expect(describePosition(skipSteps(passedCount, BILLING_ON), BILLING_OFF)).toBe(expected);
  });
});

describe('enabling billing', () => {
  test('keeps an earlier step', () => {
    expect(describePosition(skipSteps(2, BILLING_OFF), BILLING_ON)).toBe('3/6 openBreakdown');
  });

  test('during the last step offers the set-aside step first', () => {
    expect(describePosition(skipSteps(4, BILLING_OFF), BILLING_ON)).toBe('5/6 saveTransfer');
  });

  test('does not reopen a completed guide', () => {
    expect(describePosition(skipSteps(5, BILLING_OFF), BILLING_ON)).toBeNull();
  });
});

describe('exit', () => {
  test('keeps the step and records the time', () => {
    expect(applyGuideEvent(skipSteps(2, BILLING_ON), {type: 'exit'}, BILLING_ON)).toEqual({
      step: 2,
      exitedAt: timestamp,
      completedAt: null,
    });
  });

  test('does not change a completed guide', () => {
    const state = skipSteps(6, BILLING_ON);

    expect(applyGuideEvent(state, {type: 'exit'}, BILLING_ON)).toBe(state);
  });
});

describe('start', () => {
  const exitedAtSetAside = {step: 4, exitedAt: timestamp, completedAt: null};

  test('resumes an exited guide', () => {
    expect(applyGuideEvent(exitedAtSetAside, {type: 'start'}, BILLING_ON)).toEqual({
      step: 4,
      exitedAt: null,
      completedAt: null,
    });
  });

  test('resumes at the next step when billing was disabled after the exit', () => {
    const state = applyGuideEvent(exitedAtSetAside, {type: 'start'}, BILLING_OFF);

    expect(describePosition(state, BILLING_OFF)).toBe('5/5 openDeadline');
  });

  test('restarts a completed guide', () => {
    expect(applyGuideEvent(skipSteps(6, BILLING_ON), {type: 'start'}, BILLING_ON)).toEqual(
      INITIAL_GUIDE_STATE,
    );
  });

  test('restarts when a newer app version saved an unknown step', () => {
    const state = {...INITIAL_GUIDE_STATE, step: 9};

    expect(applyGuideEvent(state, {type: 'start'}, BILLING_ON)).toEqual(INITIAL_GUIDE_STATE);
  });
});
