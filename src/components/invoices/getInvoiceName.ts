import type {TFunction} from 'i18next';
import type {Invoice} from '../../../domain/invoices/invoice';

/** Returns, for example, "Invoice 15/2026" or "Draft credit note". */
export function getInvoiceName(t: TFunction, {type, number}: Invoice): string {
  return number === null ? t(`invoices.draftNames.${type}`) : t(`invoices.names.${type}`, {number});
}
