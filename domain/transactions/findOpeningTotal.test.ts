import {openingFiguresSchema} from '../taxProfile/taxProfile';
import {findOpeningTotal} from './findOpeningTotal';

const OPENING_FIGURES = openingFiguresSchema.parse({
  cutoffDate: '2026-10-15',
  priorYear: {revenueCents: 30_000_00, expenseCents: 4_000_00},
  currentYear: {revenueCents: 18_000_00},
});

test.each([
  ['this year’s revenue for an income before the cutoff', 'income', '2026-10-14', 18_000_00],
  ['last year’s expenses for an expense of that year', 'expense', '2025-06-01', 4_000_00],
  ['null on the cutoff date', 'income', '2026-10-15', null],
  ['null when the total was left blank', 'expense', '2026-10-14', null],
  ['null before the opening years', 'income', '2024-12-31', null],
] as const)('returns %s', (_description, type, date, expectedCents) => {
  expect(findOpeningTotal(OPENING_FIGURES, {type, date})).toBe(expectedCents);
});
