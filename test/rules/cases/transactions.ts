import type {RuleCase} from '../RuleCase';

export const transactionCase: RuleCase = {
  collection: 'transactions',
  isSingleton: false,
  clientValues: {
    type: 'income',
    date: '2026-10-15',
    amountCents: 122_000,
    vatCents: 22_000,
    withholdingCents: 20_000,
    category: 'services',
    counterparty: 'Esempio S.r.l.',
    note: 'Consulenza',
    attachmentKey: 'receipt-1-jpg',
    invoiceId: 'invoice-1',
    invoiceDate: '2026-09-30',
    hasInvoice: true,
    isForeignService: false,
    depreciationRate: 0.2,
  },
};
