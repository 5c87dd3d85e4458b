import type {RuleCase} from '../RuleCase';

export const deadlineCase: RuleCase = {
  collection: 'deadlines',
  isSingleton: false,
  clientValues: {
    kind: 'payment',
    date: '2026-11-30',
    rows: [
      {
        taxYear: 2026,
        levy: 'incomeTax',
        paymentKind: 'acconto2',
        instalmentNumber: null,
        customId: null,
        amountCents: 93_600,
        isFinal: true,
        isInterest: false,
        estimateCents: 93_600,
      },
    ],
    paidDate: '2026-11-27',
    lateChargesCents: 1250,
    instalmentCount: 3,
    title: 'Diritto camerale',
    amountCents: 5300,
  },
};
