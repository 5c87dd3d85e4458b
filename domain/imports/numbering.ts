import {AppError} from '../errors/AppError';
import type {Invoice} from '../invoices/invoice';
import type {Issuer} from '../invoices/issuer';
import {groupBy} from '../lists/groupBy';
import {getNumberKey} from './importedInvoice';
import type {NumberRange} from './importRecord';

export function listNumberRanges(invoices: readonly Invoice[]): NumberRange[] {
  const numberedInvoices = invoices.filter(invoice => invoice.sequenceNumber !== null);
  return [...groupBy(numberedInvoices, invoice => String(invoice.year))].map(([year, group]) => {
    const numbers = group.flatMap(invoice => invoice.sequenceNumber ?? []);
    return {
      year: Number(year),
      firstNumber: Math.min(...numbers),
      lastNumber: Math.max(...numbers),
    };
  });
}

export function getHighestNumber(invoices: readonly Invoice[], year: number): number {
  return listNumberRanges(invoices).find(range => range.year === year)?.lastNumber ?? 0;
}

/** Refuses an imported invoice with the number of one that the app has numbered. */
export function assertNumbersAvailable(
  importedInvoices: readonly Invoice[],
  existingInvoices: readonly Invoice[],
): void {
  const takenKeys = new Set(
    existingInvoices.filter(({importId}) => importId === null).map(getNumberKey),
  );
  const conflict = importedInvoices.find(invoice => takenKeys.has(getNumberKey(invoice)));
  if (conflict) {
    const params = {number: String(conflict.number), year: String(conflict.year)};
    const message = `invoice number ${params.number} is already used in ${params.year}`;
    throw new AppError('importInvoiceNumberTaken', message, params);
  }
}

/**
 * Refuses to remove `ranges` if one of `laterInvoices` continues their sequence. Numbers that the
 * issuer declares as used outside the app are accounted for without the import.
 */
export function assertNoNumberingGap(
  ranges: readonly NumberRange[],
  laterInvoices: readonly Invoice[],
  issuer: Issuer | null,
): void {
  for (const {year, firstNumber, lastNumber} of ranges) {
    const declaredNumber = issuer?.lastUsedNumberYear === year ? issuer.lastUsedNumber : 0;
    const firstRemovedNumber = Math.max(firstNumber, declaredNumber + 1);
    if (
      firstRemovedNumber <= lastNumber &&
      getHighestNumber(laterInvoices, year) > firstRemovedNumber
    ) {
      const message = `a later invoice of ${year} follows number ${firstRemovedNumber}`;
      throw new AppError('importRevertLeavesGap', message, {year});
    }
  }
}
