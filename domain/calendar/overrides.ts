import type {IsoDate} from '../dates/isoDate';
import type {TaxPosition} from '../tax/computeTaxPosition';
import type {CreditToClaim} from '../tax/schedule/credits';
import type {TaxRow} from '../tax/schedule/taxRow';
import {getYearRules} from '../tax/estimate/yearRules';
import type {TaxContext} from '../tax/taxContext';
import type {CalendarEntry} from './calendarEntry';
import {createDeadline} from './createDeadline';
import type {Deadline} from './deadline';
import {getOverrideId} from './entrySources';
import {createF24Row, type F24Row} from './f24Rows';
import {getRowId, isReturnLevy, type RowKey} from './rowKey';

/** Signed amounts by row id. Null restores a row's estimate, and an absent row is unchanged. */
export type OverrideAmounts = Readonly<Record<string, number | null>>;

/** A row that is estimated at zero is offered only where an accountant could find an amount. */
function isOverridable(context: TaxContext, {key, amount, estimateCents}: TaxRow): boolean {
  if (amount.amountCents !== 0) {
    return true;
  }
  const isAddizionale = key.levy === 'regionalTax' || key.levy === 'municipalTax';
  const appliesToUser = isAddizionale
    ? getYearRules(context, key.taxYear).regime === 'ordinario'
    : isReturnLevy(key.levy);
  return !key.isInterest && (appliesToUser || estimateCents !== 0);
}

/** Returns the rows that an accountant's amounts can replace, with each credit in full. */
export function listOverridableRows(
  {context, schedule}: TaxPosition,
  entry: CalendarEntry,
): F24Row[] {
  return schedule.rows
    .filter(row => row.dueDate === entry.id && row.key.customId === null)
    .filter(row => !row.isClosed && isOverridable(context, row))
    .map(row => createF24Row(context, schedule, row.key, row.amount));
}

/** Returns the override record of `date` with `rows`, and the other rows that it already had. */
function mergeOverride(
  context: TaxContext,
  date: IsoDate,
  rows: (RowKey & {amountCents: number | null})[],
): Deadline {
  const id = getOverrideId(date);
  const savedRows = context.deadlines.overrides.find(record => record.id === id)?.rows ?? [];
  const rowIds = rows.map(getRowId);
  const keptRows = savedRows.filter(row => !rowIds.includes(getRowId(row)));
  const newRows = rows.flatMap(({amountCents, ...key}) =>
    amountCents === null ? [] : [{...key, amountCents}],
  );
  return createDeadline(context, {id, kind: 'override', date, rows: [...keptRows, ...newRows]});
}

/** Replaces estimates with `amounts`. Deleting `entry.override` restores them. */
export function buildOverride(
  position: TaxPosition,
  entry: CalendarEntry,
  amounts: OverrideAmounts,
): Deadline {
  const rows = listOverridableRows(position, entry).flatMap(({id, key}) => {
    const amountCents = amounts[id];
    return amountCents === undefined ? [] : [{...key, amountCents}];
  });
  return mergeOverride(position.context, entry.date, rows);
}

/** Records that a credit was claimed outside the app, so that no later F24 uses it again. */
export function buildCreditClaim(
  {context}: TaxPosition,
  {row, amountCents}: CreditToClaim,
): Deadline {
  const reducedRow = {...row.key, amountCents: row.amount.amountCents + amountCents};
  return mergeOverride(context, row.dueDate, [reducedRow]);
}
