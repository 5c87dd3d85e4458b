import type {Locale} from '../../locale';
import {formatAmount, formatPercent} from '../../money/formatAmount';
import {RIVALSA_RATE} from '../calculateTotals';
import type {ResolvedInvoice} from '../resolveInvoice';
import {DOCUMENT_LABELS} from './labels';

export interface TotalRow {
  kind: 'subtotal' | 'rivalsa' | 'vat' | 'bollo' | 'total' | 'withholding';
  label: string;
  /** Negative for the ritenuta. */
  amountCents: number;
}

/** Returns the non-zero rows that lead from the sum of the lines to `totals.payableCents`. */
export function listTotalRows(
  invoice: Pick<ResolvedInvoice, 'totals' | 'withholdingRate' | 'importId'>,
  locale: Locale,
): TotalRow[] {
  const {totals, withholdingRate} = invoice;
  const labels = DOCUMENT_LABELS[locale];
  const appendRate = (label: string, rate: number | null) =>
    rate === null ? label : `${label} ${formatPercent(rate, locale)}`;
  const vatRows = totals.vatSummaries.map(({vatRate, taxableCents, vatCents}): TotalRow => ({
    kind: 'vat',
    label: `${appendRate(labels.vat, vatRate)} ${labels.vatBase} ${formatAmount(taxableCents, locale)}`,
    amountCents: vatCents,
  }));
  // An imported invoice can carry the contribution of any pension fund, at any rate.
  const rivalsaLabel = invoice.importId
    ? 'Contributo previdenziale'
    : appendRate('Rivalsa INPS', RIVALSA_RATE);
  const rows: TotalRow[] = [
    {kind: 'subtotal', label: labels.subtotal, amountCents: totals.subtotalCents},
    {kind: 'rivalsa', label: rivalsaLabel, amountCents: totals.rivalsaCents},
    ...vatRows,
    {kind: 'bollo', label: 'Bollo', amountCents: totals.rechargedBolloCents},
  ];
  if (totals.withholdingCents !== 0) {
    const label = appendRate('Ritenuta d’acconto', withholdingRate);
    rows.push(
      {kind: 'total', label: labels.total, amountCents: totals.totalCents},
      {kind: 'withholding', label, amountCents: -totals.withholdingCents},
    );
  }
  return rows.filter(row => row.amountCents !== 0);
}
