import {listIssuedInvoiceFigures} from '../../invoices/issuedFigures';
import {computeTaxPosition, type TaxPosition} from '../../tax/computeTaxPosition';
import type {ImportContext} from './importPlan';

export function computePosition(context: ImportContext): TaxPosition {
  return computeTaxPosition({...context, invoices: listIssuedInvoiceFigures(context.invoices)});
}
