import type {RuleCase} from '../RuleCase';

export const guideProgressCase: RuleCase = {
  collection: 'guideProgress',
  isSingleton: false,
  clientValues: {
    guideId: 'basics',
    step: 2,
    exitedAt: '2026-01-10T09:00:00.000Z',
    completedAt: '2026-01-11T09:00:00.000Z',
  },
};
