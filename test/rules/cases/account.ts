import type {RuleCase} from '../RuleCase';

export const accountCase: RuleCase = {
  collection: 'account',
  isSingleton: true,
  clientValues: {email: 'owner@example.com', locale: 'en', createdAt: '2026-01-10T09:00:00.000Z'},
};
