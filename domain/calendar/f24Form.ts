import {formatPlainAmount} from '../money/formatAmount';
import type {Calculation} from '../tax/calculation/calculation';
import type {LateRow, Ravvedimento} from '../tax/ravvedimento';
import type {CalendarEntry} from './calendarEntry';
import type {ExternalField, F24Fields} from './f24Fields';
import {isCreditRow, type F24Row} from './f24Rows';

/** A line of the form: a row of the schedule, or what paying that row late adds. */
export interface F24Line extends F24Row {
  fields: F24Fields;
  lateCharge: 'penalty' | 'lateInterest' | null;
}

export interface F24Section {
  name: F24Fields['section'];
  lines: F24Line[];
  externalFields: ExternalField[];
}

export interface F24Form {
  sections: F24Section[];
  /** Reverse-charge VAT, which an accountant must file. `total` includes it. */
  reverseChargeRows: F24Row[];
  total: Calculation;
  /** Since 1 July 2024 a bank cannot accept an F24 with a credit (L. 213/2023 art. 1 c. 95). */
  hasCredit: boolean;
}

export interface F24Value {
  field: 'taxCode' | 'causale' | 'instalment' | 'year' | 'from' | 'to' | 'debit' | 'credit';
  text: string;
}

const SECTION_ORDER = ['erario', 'inps', 'regioni', 'tributiLocali'] as const;

function listLateLines(line: F24Line, lateRow: LateRow): F24Line[] {
  const {id, key, fields} = line;
  const charges = [
    {lateCharge: 'penalty', code: lateRow.penaltyCode, amount: lateRow.penalty},
    {lateCharge: 'lateInterest', code: lateRow.interestCode, amount: lateRow.interest},
  ] as const;
  return charges
    .filter(({amount}) => amount.amountCents > 0)
    .map(({lateCharge, code, amount}) => ({
      id: `${id}-${lateCharge}`,
      key,
      amount,
      lateCharge,
      fields: {...fields, code, instalmentCode: null},
    }));
}

function listRowLines({fields, ...row}: F24Row, ravvedimento: Ravvedimento | null): F24Line[] {
  if (!fields) {
    return [];
  }
  const line = {...row, fields, lateCharge: null};
  const lateRow = ravvedimento?.lateRows.find(candidate => candidate.row.id === row.id);
  return lateRow ? [line, ...listLateLines(line, lateRow)] : [line];
}

/** Lays out the unpaid rows of `entry` in the order of the printed form. */
export function buildF24Form(entry: CalendarEntry, ravvedimento: Ravvedimento | null): F24Form {
  const allLines = entry.rows.flatMap(row => listRowLines(row, ravvedimento));
  const sections = SECTION_ORDER.map(name => {
    const lines = allLines.filter(line => line.fields.section === name);
    const externalFields = [...new Set(lines.flatMap(line => line.fields.externalFields))];
    return {name, lines, externalFields};
  });
  return {
    sections: sections.filter(section => section.lines.length > 0),
    reverseChargeRows: entry.rows.filter(row => row.key.levy === 'reverseChargeVat'),
    total: ravvedimento?.total ?? entry.total,
    hasCredit: entry.rows.some(isCreditRow),
  };
}

/** Returns the fields of `line` from left to right, as an Italian form takes them: "1234,56". */
export function listF24Values(line: F24Line): F24Value[] {
  const {code, year, instalmentCode, period} = line.fields;
  const amount: F24Value = {
    field: isCreditRow(line) ? 'credit' : 'debit',
    text: formatPlainAmount(Math.abs(line.amount.amountCents), 'it'),
  };
  if (period) {
    return [
      {field: 'causale', text: code},
      {field: 'from', text: period.from},
      {field: 'to', text: period.to},
      amount,
    ];
  }
  const instalment: F24Value[] = instalmentCode
    ? [{field: 'instalment', text: instalmentCode}]
    : [];
  return [
    {field: 'taxCode', text: code},
    ...instalment,
    {field: 'year', text: String(year)},
    amount,
  ];
}
