import {getYear} from '../../dates/isoDate';
import {getPriorYearFigures, type TaxContext} from '../taxContext';

export type OpeningPaymentField = 'inpsPaidCents' | 'taxAccontiPaidCents' | 'inpsAccontiPaidCents';

interface OpeningPayment {
  label: 'enteredAmount' | 'assumedAmount';
  amountCents: number;
}

/**
 * Returns what was paid in the year before setup: the user's figure, or else `assumedCents`. Null
 * for any other year and for a blank figure of the start year, where recorded payments count.
 * A null `field` is a payment that setup does not ask for.
 */
export function findOpeningPayment(
  context: TaxContext,
  year: number,
  field: OpeningPaymentField | null,
  assumedCents: number,
): OpeningPayment | null {
  const figures = getPriorYearFigures(context, year);
  if (!figures) {
    return null;
  }
  const enteredCents = field && figures[field];
  if (enteredCents !== null) {
    return {label: 'enteredAmount', amountCents: enteredCents};
  }
  const isStartYear = getYear(context.profile.startDate) === year;
  return isStartYear ? null : {label: 'assumedAmount', amountCents: assumedCents};
}
