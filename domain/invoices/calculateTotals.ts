import {MAX_AMOUNT_CENTS, multiplyCents, sumCents} from '../money/cents';
import type {Regime} from '../taxProfile/taxProfile';
import type {InvoiceContent, InvoiceLine, InvoiceTotals, VatSummary, VatTreatment} from './invoice';
import {getBolloTreatment, getVatTreatment} from './vatTreatment';

export const BOLLO_CENTS = 200;
export const RIVALSA_RATE = 0.04;
const BOLLO_THRESHOLD_CENTS = 7747;

/** The options of an invoice, after removing those that its regime or client does not allow. */
export interface InvoiceTerms {
  regime: Regime;
  hasRivalsa: boolean;
  withholdingRate: number;
  isBolloRecharged: boolean;
}

export function isLineTooLarge({qty, unitCents}: InvoiceLine): boolean {
  return Math.abs((qty ?? 0) * (unitCents ?? 0)) > MAX_AMOUNT_CENTS;
}

/** An incomplete or oversized line counts as zero, so that every draft has totals. */
function calculateLineCents(line: InvoiceLine): number {
  return isLineTooLarge(line) ? 0 : multiplyCents(line.unitCents ?? 0, line.qty ?? 0);
}

function isSameTreatment(left: VatTreatment, right: VatTreatment): boolean {
  return left.vatRate === right.vatRate && left.natura === right.natura;
}

/** Sums the lines that have `treatment`. This is the base of their rivalsa. */
export function sumFees(lines: InvoiceTotals['lines'], treatment: VatTreatment): number {
  return sumCents(lines, line => (isSameTreatment(line, treatment) ? line.totalCents : 0));
}

/** SdI verifies VAT for each summary, so it is rounded here and not on each line. */
function summarizeLines(lines: InvoiceTotals['lines'], hasRivalsa: boolean): VatSummary[] {
  const treatments = lines.filter(
    (line, index) => lines.findIndex(other => isSameTreatment(line, other)) === index,
  );
  return treatments.map(({vatRate, natura}) => {
    const feeCents = sumFees(lines, {vatRate, natura});
    const rivalsaCents = hasRivalsa ? multiplyCents(feeCents, RIVALSA_RATE) : 0;
    const taxableCents = feeCents + rivalsaCents;
    const vatCents = multiplyCents(taxableCents, vatRate);
    return {vatRate, natura, taxableCents, rivalsaCents, vatCents};
  });
}

function isBolloDue(summaries: VatSummary[]): boolean {
  const untaxedSummaries = summaries.filter(summary => summary.vatRate === 0);
  return sumCents(untaxedSummaries, summary => summary.taxableCents) > BOLLO_THRESHOLD_CENTS;
}

function addRechargedBollo(summaries: VatSummary[], regime: Regime): VatSummary[] {
  const treatment = getBolloTreatment(regime);
  if (!summaries.some(summary => isSameTreatment(summary, treatment))) {
    return [...summaries, {...treatment, taxableCents: BOLLO_CENTS, rivalsaCents: 0, vatCents: 0}];
  }
  return summaries.map(summary =>
    isSameTreatment(summary, treatment)
      ? {...summary, taxableCents: summary.taxableCents + BOLLO_CENTS}
      : summary,
  );
}

/** The one calculation behind the editor, the preview, the XML and the PDF. */
export function calculateTotals(
  content: Pick<InvoiceContent, 'client' | 'lines'>,
  terms: InvoiceTerms,
): InvoiceTotals {
  const lines = content.lines.map(line => ({
    ...getVatTreatment(terms.regime, content.client, line.vatRate),
    totalCents: calculateLineCents(line),
  }));
  const feeSummaries = summarizeLines(lines, terms.hasRivalsa);
  const hasBollo = isBolloDue(feeSummaries);
  const isRecharged = hasBollo && terms.isBolloRecharged;
  const vatSummaries = isRecharged ? addRechargedBollo(feeSummaries, terms.regime) : feeSummaries;
  const subtotalCents = sumCents(lines, line => line.totalCents);
  const rivalsaCents = sumCents(vatSummaries, summary => summary.rivalsaCents);
  const vatCents = sumCents(vatSummaries, summary => summary.vatCents);
  const totalCents = sumCents(vatSummaries, summary => summary.taxableCents) + vatCents;
  const withholdingCents = multiplyCents(subtotalCents + rivalsaCents, terms.withholdingRate);
  return {
    lines,
    vatSummaries,
    subtotalCents,
    rivalsaCents,
    hasBollo,
    rechargedBolloCents: isRecharged ? BOLLO_CENTS : 0,
    vatCents,
    totalCents,
    withholdingCents,
    payableCents: totalCents - withholdingCents,
  };
}
