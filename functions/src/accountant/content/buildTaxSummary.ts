import type {Period} from '../../../../domain/accountant/period';
import {formatDate} from '../../../../domain/dates/formatDate';
import {getYear} from '../../../../domain/dates/isoDate';
import {formatPercent} from '../../../../domain/money/formatAmount';
import type {TaxPosition} from '../../../../domain/tax/computeTaxPosition';
import type {YearEstimate} from '../../../../domain/tax/estimate/estimateYear';
import type {YearSummary} from '../../../../domain/tax/yearSummary';
import type {SummarySection, TaxSummary} from './ShareContent';

const DEADLINE_COUNT = 4;

const REGIME_NAMES = {
  forfettario: 'Regime forfettario',
  ordinario: 'Regime ordinario semplificato',
};
const INCOME_NAMES = {forfettario: 'Reddito lordo', ordinario: 'Ricavi meno costi deducibili'};
const TAX_NAMES = {forfettario: 'Imposta sostitutiva', ordinario: 'IRPEF e addizionali'};
const FUND_NAMES = {
  separata: 'gestione separata',
  artigiano: 'gestione artigiani',
  commerciante: 'gestione commercianti',
};

function describeSettings({regime, settings}: YearEstimate): string {
  const fund = settings.inpsFund === 'separata' ? 'separata' : settings.artcomCategory;
  const coefficient = `coefficiente ${formatPercent(settings.coefficient, 'it')}`;
  return [REGIME_NAMES[regime], regime === 'forfettario' && coefficient, FUND_NAMES[fund]]
    .filter(Boolean)
    .join(', ');
}

function listEstimateRows(estimate: YearEstimate): SummarySection['rows'] {
  const withholdingRow = {label: 'Ritenute subite', amountCents: estimate.withholding.amountCents};
  return [
    {label: INCOME_NAMES[estimate.regime], amountCents: estimate.income.amountCents},
    {label: 'Contributi deducibili', amountCents: estimate.inpsPaid.amountCents},
    ...(withholdingRow.amountCents === 0 ? [] : [withholdingRow]),
    {label: TAX_NAMES[estimate.regime], amountCents: estimate.taxCents},
    {label: 'Contributi INPS', amountCents: estimate.inpsCents},
    {
      label: 'Imposte e contributi stimati',
      amountCents: estimate.taxAndInps.amountCents,
      isTotal: true,
    },
  ];
}

function buildYearSection(summary: YearSummary, currentYear: number): SummarySection {
  const {year, regime, revenue, expenses, estimate} = summary;
  return {
    heading: year === currentYear ? `Anno ${year}, in corso` : `Anno ${year}`,
    caption: estimate ? describeSettings(estimate) : REGIME_NAMES[regime],
    rows: [
      {label: 'Ricavi incassati', amountCents: revenue.amountCents},
      {
        label: regime === 'forfettario' ? 'Spese, non deducibili' : 'Spese',
        amountCents: expenses.amountCents,
      },
      ...(estimate ? listEstimateRows(estimate) : []),
    ],
  };
}

function buildVatSection({schedule}: TaxPosition, year: number): SummarySection {
  const rows = schedule.vatQuarters
    .filter(({taxYear, balance}) => taxYear === year && balance.amountCents !== 0)
    .map(({quarter, balance}) => ({
      label: `${quarter}° trimestre`,
      amountCents: balance.amountCents,
    }));
  return {
    heading: `IVA ${year}`,
    caption: 'Saldo con i riporti, prima di acconto e interessi',
    rows,
  };
}

function buildDeadlineSection({calendar}: TaxPosition): SummarySection {
  const rows = calendar
    .filter(entry => entry.total.amountCents > 0)
    .slice(0, DEADLINE_COUNT)
    .map(({date, state, total}) => ({
      label: formatDate(date, 'it') + (state === 'overdue' ? ', scaduta' : ''),
      amountCents: total.amountCents,
    }));
  return {heading: 'Scadenze da pagare', caption: 'Importi stimati', rows};
}

/** Summarizes each whole tax year that `period` touches, because tax is not computed for less. */
export function buildTaxSummary(position: TaxPosition, period: Period): TaxSummary {
  const {today, currentYear} = position.context;
  const yearSections = position.years
    .filter(({year}) => year >= getYear(period.periodFrom) && year <= getYear(period.periodTo))
    .flatMap(summary => [
      buildYearSection(summary, currentYear),
      buildVatSection(position, summary.year),
    ]);
  return {
    sections: [...yearSections, buildDeadlineSection(position)].filter(({rows}) => rows.length > 0),
    disclaimer:
      `Stime di Daparte al ${formatDate(today, 'it', 'numeric')}, per cassa, su tutti i dati registrati ` +
      'nell’anno. Non sostituiscono la dichiarazione dei redditi.',
  };
}
