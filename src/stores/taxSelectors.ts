import type {IsoDate} from '../../domain/dates/isoDate';
import type {Invoice} from '../../domain/invoices/invoice';
import {listIssuedInvoiceFigures} from '../../domain/invoices/issuedFigures';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {computeTaxPosition, type TaxPosition} from '../../domain/tax/computeTaxPosition';
import type {TaxInput} from '../../domain/tax/taxContext';
import {memoizeBySources} from './memoizeBySources';
import {selectRecord, selectRecords} from './recordSelectors';
import type {RecordsState} from './recordsStore';

interface TaxSources extends Omit<TaxInput, 'invoices'> {
  invoices: readonly Invoice[];
}

interface TaxSelection {
  input: TaxInput;
  position: TaxPosition;
}

const computeTaxSelection = memoizeBySources((sources: TaxSources): TaxSelection => {
  const input = {...sources, invoices: listIssuedInvoiceFigures(sources.invoices)};
  return {input, position: computeTaxPosition(input)};
});

/** Computes the tax position once per change of its records or of `today`, for all screens. */
export function selectTax(state: RecordsState, today: IsoDate): TaxSelection {
  const profile = selectRecord(state, 'taxProfile', SINGLETON_ID);
  if (!profile) {
    throw new Error('selectTax requires a tax profile');
  }
  return computeTaxSelection({
    profile,
    today,
    transactions: selectRecords(state, 'transactions'),
    deadlines: selectRecords(state, 'deadlines'),
    setAsides: selectRecords(state, 'setAsides'),
    invoices: selectRecords(state, 'invoices'),
  });
}
