import {yearSettingsSchema} from '../../../domain/taxProfile/taxProfile';
import type {RuleCase} from '../RuleCase';

const openingYear = {
  revenueCents: 4_000_000,
  expenseCents: 500_000,
  withholdingCents: 800_000,
  vatCreditCents: 30_000,
};

export const taxProfileCase: RuleCase = {
  collection: 'taxProfile',
  isSingleton: true,
  clientValues: {
    partitaIva: '12345678903',
    startDate: '2024-03-01',
    isStartupRateEligible: true,
    yearSettings: [
      yearSettingsSchema.parse({fromYear: 2024, regime: 'ordinario', inpsFund: 'separata'}),
    ],
    openingFigures: {
      cutoffDate: '2026-10-15',
      priorYear: {
        ...openingYear,
        taxCents: 150_000,
        inpsPaidCents: 700_000,
        taxAccontiPaidCents: 100_000,
        inpsAccontiPaidCents: 560_000,
        lastQuarterVatCents: 200_000,
        vatAccontoPaidCents: 150_000,
      },
      currentYear: {...openingYear, unpaidVatCents: 120_000},
      reviewedRowIds: ['2025-incomeTax-saldo'],
    },
  },
};
