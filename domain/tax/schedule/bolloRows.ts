import {getQuarterFilingDate, QUARTERS, type Quarter} from '../../calendar/dueDates';
import {createRowKey} from '../../calendar/rowKey';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import {sumLedger} from '../ledger';
import {getTaxParameters} from '../parameters';
import type {TaxContext} from '../taxContext';
import {buildRow, isQuarterRunning, type ScheduledRow} from './taxRow';

export function buildBolloRows(context: TaxContext, year: number): ScheduledRow[] {
  const {amountCents, maxDeferredCents} = getTaxParameters(year).bollo;
  const countInvoices = (quarter: Quarter) =>
    sumLedger(context.ledger, 'bolloCount', {year, quarter});

  /** Small amounts of the first two quarters may be paid with a later quarter. */
  function getPaymentQuarter(quarter: Quarter): Quarter {
    if (quarter <= 2 && (countInvoices(1) + countInvoices(2)) * amountCents <= maxDeferredCents) {
      return 3;
    }
    return quarter === 1 && countInvoices(1) * amountCents <= maxDeferredCents ? 2 : quarter;
  }

  return QUARTERS.filter(quarter => countInvoices(quarter) > 0).map(quarter => {
    const count = countInvoices(quarter);
    const builder = new CalculationBuilder({year, quarter, count});
    builder.addAmount('bolloInvoices', count * amountCents, {kind: 'invoices', year, quarter});
    const key = createRowKey(year, 'bollo', `q${quarter}`);
    const dueDate = getQuarterFilingDate(year, getPaymentQuarter(quarter));
    return buildRow({key, dueDate, isEstimate: isQuarterRunning(context, year, quarter)}, builder);
  });
}
