import {buildOverride} from '../../domain/calendar/overrides';
import type {TaxInput} from '../../domain/tax/taxContext';
import {createPosition, createSecondYearInput, getEntry} from './tax';

/** The second-year forfettario, whose accountant made the tax saldo a credit of €500. */
export function createCreditInput(): TaxInput {
  const position = createPosition(createSecondYearInput());
  const override = buildOverride(position, getEntry(position, '2027-06-30'), {
    '2026-incomeTax-saldo': -500_00,
  });
  return createSecondYearInput({deadlines: [override]});
}
