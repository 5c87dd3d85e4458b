import {getYear} from '../dates/isoDate';
import type {TaxProfile} from '../taxProfile/taxProfile';
import {getYearSettings} from '../taxProfile/yearSettings';
import {calculateTotals, RIVALSA_RATE, type InvoiceTerms} from './calculateTotals';
import {isItalianBusiness} from './clients';
import {findCreditedInvoice, getCreditableAmounts} from './creditableAmounts';
import type {Invoice, InvoiceContent, InvoiceTotals} from './invoice';
import type {LockedInvoice} from './invoiceStatus';
import type {Issuer} from './issuer';
import {isSuppliedAbroad} from './vatTreatment';

export const STANDARD_WITHHOLDING_RATE = 0.2;

/** The user's records on which an invoice depends. */
export interface InvoiceContext {
  taxProfile: Pick<TaxProfile, 'partitaIva' | 'yearSettings'>;
  issuer: Issuer | null;
  /** For a credit note, at least the credited invoice and its other credit notes. */
  invoices: readonly Invoice[];
}

/** The controls that the editor shows. A credit note inherits rivalsa and ritenuta. */
export interface InvoiceOptions {
  canChargeVat: boolean;
  canAddRivalsa: boolean;
  canWithhold: boolean;
}

function getRegime(content: InvoiceContent, context: InvoiceContext) {
  return (
    findCreditedInvoice(content, context.invoices)?.issuer?.regime ??
    getYearSettings(context.taxProfile, getYear(content.date)).regime
  );
}

export function getInvoiceOptions(
  content: InvoiceContent,
  context: InvoiceContext,
): InvoiceOptions {
  const {client} = content;
  const {inpsFund} = getYearSettings(context.taxProfile, getYear(content.date));
  const isInvoice = content.type === 'invoice';
  const isOrdinario = getRegime(content, context) === 'ordinario';
  return {
    canChargeVat: isOrdinario && !isSuppliedAbroad(client),
    canAddRivalsa: isInvoice && inpsFund === 'separata',
    canWithhold: isInvoice && isOrdinario && isItalianBusiness(client),
  };
}

/** In an imported invoice, `rivalsaCents` can also be a rounding or another fund's contribution. */
function hasInpsRivalsa({importId, totals}: LockedInvoice): boolean {
  const roundedRate = Number((totals.rivalsaCents / totals.subtotalCents).toFixed(2));
  return importId === null ? totals.rivalsaCents > 0 : roundedRate === RIVALSA_RATE;
}

export function getInvoiceTerms(content: InvoiceContent, context: InvoiceContext): InvoiceTerms {
  const regime = getRegime(content, context);
  const credited = findCreditedInvoice(content, context.invoices);
  if (credited) {
    const {rechargedBolloCents} = getCreditableAmounts(credited, context.invoices);
    return {
      regime,
      hasRivalsa: hasInpsRivalsa(credited),
      withholdingRate: credited.totals.withholdingCents > 0 ? (credited.withholdingRate ?? 0) : 0,
      isBolloRecharged: content.isBolloRecharged && rechargedBolloCents > 0,
    };
  }
  const {canAddRivalsa, canWithhold} = getInvoiceOptions(content, context);
  return {
    regime,
    hasRivalsa: canAddRivalsa && content.hasRivalsa,
    withholdingRate: canWithhold ? (content.withholdingRate ?? 0) : 0,
    isBolloRecharged: content.isBolloRecharged,
  };
}

/** Returns the stored totals of a locked invoice, and the live totals of an editable one. */
export function getInvoiceTotals(invoice: Invoice, context: InvoiceContext): InvoiceTotals {
  return invoice.totals ?? calculateTotals(invoice, getInvoiceTerms(invoice, context));
}
