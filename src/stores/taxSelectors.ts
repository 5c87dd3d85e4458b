import type {IsoDate} from '../../domain/dates/isoDate';
import {listIssuedInvoiceFigures} from '../../domain/invoices/issuedFigures';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {computeTaxPosition, type TaxPosition} from '../../domain/tax/computeTaxPosition';
import type {TaxInput} from '../../domain/tax/taxContext';
import type {TaxProfile} from '../../domain/taxProfile/taxProfile';
import {selectRecord, selectRecords} from './recordSelectors';
import type {RecordsState} from './recordsStore';
import {shallow} from 'zustand/vanilla/shallow';

interface TaxSelection {
  sources: object;
  input: TaxInput;
  position: TaxPosition;
}

// Keyed by the profile, so that nothing stays in memory after its user signs out.
const lastSelections = new WeakMap<TaxProfile, TaxSelection>();

/** Computes the tax position once per change of its records or of `today`, for all screens. */
export function selectTax(state: RecordsState, today: IsoDate): TaxSelection {
  const profile = selectRecord(state, 'taxProfile', SINGLETON_ID);
  if (!profile) {
    throw new Error('selectTax requires a tax profile');
  }
  const sources = {
    profile,
    today,
    transactions: selectRecords(state, 'transactions'),
    deadlines: selectRecords(state, 'deadlines'),
    setAsides: selectRecords(state, 'setAsides'),
    invoices: selectRecords(state, 'invoices'),
  };
  let selection = lastSelections.get(profile);
  if (!selection || !shallow(selection.sources, sources)) {
    const input = {...sources, invoices: listIssuedInvoiceFigures(sources.invoices)};
    selection = {sources, input, position: computeTaxPosition(input)};
    lastSelections.set(profile, selection);
  }
  return selection;
}
