import {getRomeDate} from '../../../domain/dates/romeTime';
import {listIssuedInvoiceFigures} from '../../../domain/invoices/issuedFigures';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import type {TaxInput} from '../../../domain/tax/taxContext';
import type {CoreDependencies} from './dependencies';
import {openCollection} from './records';

/** Reads the input of `computeTaxPosition`. Throws `notFound` when there is no tax profile. */
export async function loadTaxInput(
  {firestore, getNowMs}: CoreDependencies,
  userId: string,
): Promise<TaxInput> {
  const [profile, transactions, deadlines, setAsides, invoices] = await Promise.all([
    openCollection(firestore, userId, 'taxProfile').getRecord(SINGLETON_ID),
    openCollection(firestore, userId, 'transactions').listRecords(),
    openCollection(firestore, userId, 'deadlines').listRecords(),
    openCollection(firestore, userId, 'setAsides').listRecords(),
    openCollection(firestore, userId, 'invoices').listRecords(),
  ]);
  return {
    profile,
    transactions,
    deadlines,
    setAsides,
    invoices: listIssuedInvoiceFigures(invoices),
    today: getRomeDate(getNowMs()),
  };
}
