import type {Period} from '../../../../domain/accountant/period';
import type {CalendarEntry} from '../../../../domain/calendar/calendarEntry';
import type {Topic} from '../../../../domain/calendar/topics';
import {formatDate} from '../../../../domain/dates/formatDate';
import {getYear} from '../../../../domain/dates/isoDate';
import type {TaxPosition} from '../../../../domain/tax/computeTaxPosition';
import {buildYearSection} from './buildYearSection';
import type {SummaryRow, SummarySection, TaxSummary} from './ShareContent';

/** Enough for a summary sent in January to reach the saldo of June. */
const UPCOMING_DEADLINE_COUNT = 8;

/** Filings have no amount, and a deadline that the user added has its own title. */
const TOPIC_NAMES: Partial<Record<Topic, string>> = {
  instalment: 'rata',
  saldoAndAcconto: 'saldo e primo acconto',
  saldo: 'saldo',
  firstAcconto: 'primo acconto',
  secondAcconto: 'secondo acconto',
  vat: 'IVA',
  vatAcconto: 'acconto IVA',
  inpsFixed: 'contributi fissi',
  reverseChargeVat: 'IVA in inversione contabile',
  bollo: 'bollo',
};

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

function buildDeadlineRow({date, topics, custom, total}: CalendarEntry): SummaryRow {
  const subject = custom?.title ?? topics.flatMap(topic => TOPIC_NAMES[topic] ?? []).join(', ');
  return {
    label: `${formatDate(date, 'it', 'numeric')} · ${subject}`,
    amountCents: total.amountCents,
  };
}

function listDeadlineSections({calendar}: TaxPosition): SummarySection[] {
  const unpaidEntries = calendar.filter(entry => entry.total.amountCents > 0);
  const overdueEntries = unpaidEntries.filter(entry => entry.state === 'overdue');
  const upcomingEntries = unpaidEntries.filter(entry => entry.state !== 'overdue');
  return [
    {
      heading: 'Scadenze passate',
      caption: 'Non segnate come pagate, senza sanzioni',
      rows: overdueEntries.map(buildDeadlineRow),
    },
    {
      heading: 'Prossime scadenze',
      caption: 'Importi stimati',
      rows: upcomingEntries.slice(0, UPCOMING_DEADLINE_COUNT).map(buildDeadlineRow),
    },
  ];
}

/** Summarizes each whole tax year that `period` touches, because tax is not computed for less. */
export function buildTaxSummary(position: TaxPosition, period: Period): TaxSummary {
  const {today} = position.context;
  const yearSections = position.years
    .filter(({year}) => year >= getYear(period.periodFrom) && year <= getYear(period.periodTo))
    .flatMap(summary => [
      buildYearSection(position.context, summary),
      buildVatSection(position, summary.year),
    ]);
  return {
    sections: [...yearSections, ...listDeadlineSections(position)].filter(
      ({rows}) => rows.length > 0,
    ),
    disclaimer:
      `Stime di Daparte al ${formatDate(today, 'it', 'numeric')}, per cassa, su tutti i dati registrati ` +
      'nell’anno. Non sostituiscono la dichiarazione dei redditi.',
  };
}
