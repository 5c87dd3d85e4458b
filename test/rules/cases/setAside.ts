import type {RuleCase} from '../RuleCase';

export const setAsideCase: RuleCase = {
  collection: 'setAsides',
  isSingleton: false,
  clientValues: {
    kind: 'taxPayment',
    date: '2026-11-27',
    amountCents: 93_600,
    note: 'Secondo acconto',
    deadlineId: 'deadline-1',
  },
};
