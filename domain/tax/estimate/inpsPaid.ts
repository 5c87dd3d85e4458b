import {explainPayment} from '../../calendar/deadlineIndex';
import {isInpsLevy} from '../../calendar/rowKey';
import {getYear} from '../../dates/isoDate';
import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import type {TaxContext} from '../taxContext';
import {findOpeningPayment} from './openingPayment';

/**
 * Returns the contributions paid in the calendar year, less the INPS credits used in it.
 * `dueCents` is that year's own contribution, which stands in for a blank opening figure.
 */
export function computeInpsPaid(context: TaxContext, year: number, dueCents: number): Calculation {
  const builder = new CalculationBuilder({year});
  const opening = findOpeningPayment(context, year, 'inpsPaidCents', dueCents);
  if (opening) {
    builder.addAmount(opening.label, opening.amountCents, {kind: 'openingFigures'});
    return builder.build('inpsPaid', 'euro');
  }
  const payments = context.deadlines.paidRows.filter(
    row => isInpsLevy(row.levy) && !row.isInterest && getYear(row.paidDate) === year,
  );
  return builder.addResults(payments.map(explainPayment)).floorAtZero().build('inpsPaid', 'euro');
}
