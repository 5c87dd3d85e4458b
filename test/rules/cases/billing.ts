import type {RuleCase} from '../RuleCase';

export const transferSettingsCase: RuleCase = {
  collection: 'transferSettings',
  isSingleton: true,
  clientValues: {
    savingsIban: 'IT60X0542811101000000123456',
    accountHolder: 'Mario Rossi',
    isRuleEnabled: true,
  },
};
