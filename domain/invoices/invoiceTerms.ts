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
  canRechargeBollo: boolean;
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
  const credited = findCreditedInvoice(content, context.invoices);
  return {
    canChargeVat: isOrdinario && !isSuppliedAbroad(client),
    canAddRivalsa: isInvoice && inpsFund === 'separata',
    canWithhold: isInvoice && isOrdinario && isItalianBusiness(client),
    canRechargeBollo:
      !credited || getCreditableAmounts(credited, context.invoices).rechargedBolloCents > 0,
  };
}

/** In an imported invoice, `rivalsaCents` can also be a rounding or another fund's contribution. */
function hasInpsRivalsa({importId, totals}: LockedInvoice): boolean {
  const roundedRate = Number((totals.rivalsaCents / totals.subtotalCents).toFixed(2));
  return importId === null ? totals.rivalsaCents > 0 : roundedRate === RIVALSA_RATE;
}

/** An imported invoice can state a rate that applied to only part of its fee, such as 23% of half. */
function getEffectiveWithholdingRate(invoice: LockedInvoice): number {
  const {subtotalCents, rivalsaCents, withholdingCents} = invoice.totals;
  const baseCents = subtotalCents + (hasInpsRivalsa(invoice) ? rivalsaCents : 0);
  if (withholdingCents === 0 || baseCents === 0) {
    return 0;
  }
  return invoice.importId === null ? (invoice.withholdingRate ?? 0) : withholdingCents / baseCents;
}

export function getInvoiceTerms(content: InvoiceContent, context: InvoiceContext): InvoiceTerms {
  const regime = getRegime(content, context);
  const credited = findCreditedInvoice(content, context.invoices);
  const {canAddRivalsa, canWithhold, canRechargeBollo} = getInvoiceOptions(content, context);
  const isBolloRecharged = canRechargeBollo && content.isBolloRecharged;
  if (credited) {
    return {
      regime,
      hasRivalsa: hasInpsRivalsa(credited),
      withholdingRate: getEffectiveWithholdingRate(credited),
      isBolloRecharged,
    };
  }
  return {
    regime,
    hasRivalsa: canAddRivalsa && content.hasRivalsa,
    withholdingRate: canWithhold ? (content.withholdingRate ?? 0) : 0,
    isBolloRecharged,
  };
}

/** Returns the stored totals of a locked invoice, and the live totals of an editable one. */
export function getInvoiceTotals(invoice: Invoice, context: InvoiceContext): InvoiceTotals {
  return invoice.totals ?? calculateTotals(invoice, getInvoiceTerms(invoice, context));
}
