import {buildOverride} from '../../domain/calendar/overrides';
import type {TaxInput} from '../../domain/tax/taxContext';
import {buildPosition, buildSecondYearInput, getEntry} from './tax';

/** The second-year forfettario, whose accountant made the tax saldo a credit of €500. */
export function buildCreditInput(): TaxInput {
  const position = buildPosition(buildSecondYearInput());
  const override = buildOverride(position, getEntry(position, '2027-06-30'), {
    '2026-incomeTax-saldo': -500_00,
  });
  return buildSecondYearInput({deadlines: [override]});
}
