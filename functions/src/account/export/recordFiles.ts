import {formatDecimal} from '../../../../domain/money/formatAmount';
import {COLLECTIONS, type CollectionName} from '../../../../domain/records/collections';
import {buildCsv} from '../../packages/csv/buildCsv';
import {createInlineFile, type PackageFile} from '../../packages/packageFile';

type AnyRecord = Record<string, unknown>;

function formatFieldCell(value: unknown): string | null {
  if (value === null || typeof value === 'string') {
    return value;
  }
  return typeof value === 'number' ? formatDecimal(value, 'it') : JSON.stringify(value);
}

/** Returns every field of `records`, as JSON and as a CSV with one column for each field. */
export function createRecordFiles(collection: CollectionName, records: AnyRecord[]): PackageFile[] {
  const {clientFields, serverFields} = COLLECTIONS[collection];
  const columns = Object.fromEntries(
    [...clientFields, ...serverFields].map(field => [
      field,
      (record: AnyRecord) => formatFieldCell(record[field]),
    ]),
  );
  return [
    createInlineFile(`dati/json/${collection}.json`, JSON.stringify(records, null, 2)),
    createInlineFile(`dati/csv/${collection}.csv`, buildCsv(columns, records)),
  ];
}
