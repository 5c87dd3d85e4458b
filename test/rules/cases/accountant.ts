import type {RuleCase} from '../RuleCase';

export const accountantRequestCase: RuleCase = {
  collection: 'accountantRequests',
  isSingleton: false,
  clientValues: {
    title: 'Terzo trimestre',
    periodFrom: '2026-07-01',
    periodTo: '2026-09-30',
    recipientEmail: 'studio@example.com',
    neededKinds: ['invoice'],
    excludedDocumentIds: ['invoice:invoice-1'],
    createdAt: '2026-10-15T10:00:00.000Z',
    closedAt: '2026-10-20T10:00:00.000Z',
  },
};

export const taxPracticeCase: RuleCase = {
  collection: 'taxPractice',
  isSingleton: true,
  clientValues: {
    name: 'Studio Esempio',
    email: 'studio@example.com',
    isEnabled: true,
    enabledDate: '2026-10-15',
  },
};
