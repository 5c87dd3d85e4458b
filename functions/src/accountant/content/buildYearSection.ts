import {formatPercent} from '../../../../domain/money/formatAmount';
import type {YearEstimate} from '../../../../domain/tax/estimate/estimateYear';
import type {TaxContext} from '../../../../domain/tax/taxContext';
import type {YearSummary} from '../../../../domain/tax/yearSummary';
import type {SummaryRow, SummarySection} from './ShareContent';

const REGIME_LABELS = {
  forfettario: {
    regime: 'Regime forfettario',
    expenses: 'Spese, non deducibili',
    income: 'Reddito lordo',
    tax: 'Imposta sostitutiva',
  },
  ordinario: {
    regime: 'Regime ordinario semplificato',
    expenses: 'Spese',
    income: 'Ricavi meno costi deducibili',
    tax: 'IRPEF e addizionali',
  },
};

const FUND_NAMES = {
  separata: 'gestione separata',
  artigiano: 'gestione artigiani',
  commerciante: 'gestione commercianti',
};

/** The part of a total that the user typed during setup, which movimenti.csv cannot explain. */
const OPENING_REMAINDER_LABEL = 'di cui senza movimenti registrati';

function describeSettings({regime, settings}: YearEstimate): string {
  const fund = settings.inpsFund === 'separata' ? 'separata' : settings.artcomCategory;
  const coefficient = `coefficiente ${formatPercent(settings.coefficient, 'it')}`;
  return [REGIME_LABELS[regime].regime, regime === 'forfettario' && coefficient, FUND_NAMES[fund]]
    .filter(Boolean)
    .join(', ');
}

/** Empty for a zero amount. */
function listDetailRows(label: string, amountCents = 0): SummaryRow[] {
  return amountCents === 0 ? [] : [{label, amountCents, emphasis: 'detail'}];
}

function listEstimateRows(estimate: YearEstimate): SummaryRow[] {
  const {income, inpsPaid, incomeTax, fixedInps, taxAndInps, withholding} = estimate;
  const labels = REGIME_LABELS[estimate.regime];
  const isInpsAssumed = inpsPaid.steps.some(step => step.label === 'assumedAmount');
  const isTaxDeclared = incomeTax.label === 'declaredTax';
  return [
    {label: labels.income, amountCents: income.amountCents},
    {
      label: isInpsAssumed ? 'Contributi deducibili, presunti' : 'Contributi deducibili',
      amountCents: inpsPaid.amountCents,
    },
    {
      label: isTaxDeclared ? 'Imposta indicata dal cliente, al netto delle ritenute' : labels.tax,
      amountCents: estimate.taxCents,
    },
    {label: 'Contributi INPS', amountCents: estimate.inpsCents},
    ...listDetailRows('di cui fissi, per l’intero anno', fixedInps.amountCents),
    {label: 'Imposte e contributi stimati', amountCents: taxAndInps.amountCents, emphasis: 'total'},
    ...listDetailRows('ritenute subite, da scomputare', withholding.amountCents),
  ];
}

export function buildYearSection(context: TaxContext, summary: YearSummary): SummarySection {
  const {year, regime, revenue, expenses, estimate} = summary;
  const openingRemainder = context.openingRemainders.get(year);
  return {
    heading: year === context.currentYear ? `Anno ${year}, in corso` : `Anno ${year}`,
    caption: estimate ? describeSettings(estimate) : REGIME_LABELS[regime].regime,
    rows: [
      {label: 'Ricavi incassati', amountCents: revenue.amountCents},
      ...listDetailRows(OPENING_REMAINDER_LABEL, openingRemainder?.revenueCents),
      {label: REGIME_LABELS[regime].expenses, amountCents: expenses.amountCents},
      ...listDetailRows(OPENING_REMAINDER_LABEL, openingRemainder?.expenseCents),
      ...(estimate ? listEstimateRows(estimate) : []),
    ],
  };
}
