import type {RuleCase} from '../RuleCase';

export const accountantRequestCase: RuleCase = {
  collection: 'accountantRequests',
  isSingleton: false,
  clientValues: null,
};

export const taxPracticeCase: RuleCase = {
  collection: 'taxPractice',
  isSingleton: true,
  clientValues: null,
};
