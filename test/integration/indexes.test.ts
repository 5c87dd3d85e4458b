// The emulator runs any query without an index, so these tests read the queries in the source.
import fs from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/paths';
import {fieldOverrides} from '../../firestore.indexes.json';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/src');
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

function parseQuery(statement: string) {
  const clauses = [...statement.matchAll(/\.(?:where|orderBy)\('([\w.]+)'(?:, '([^']+)')?/g)];
  return {
    fields: [...new Set(clauses.map(([, field]) => field))],
    isOrdered: clauses.some(([, , operator = '']) => !EQUALITY_OPERATORS.includes(operator)),
    isCollectionGroup: statement.includes('.collectionGroup('),
  };
}

const queries = fs
  .readdirSync(SOURCE_DIRECTORY, {recursive: true, encoding: 'utf8'})
  .filter(fileName => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
  .flatMap(fileName => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').split(';'))
  .map(parseQuery)
  .filter(query => query.fields.length > 0);

test('no query needs a composite index', () => {
  expect(queries.filter(query => query.isOrdered && query.fields.length > 1)).toEqual([]);
});

test('every collection group query has its index', () => {
  const indexedFields = fieldOverrides
    .filter(({indexes}) => indexes.some(index => index.queryScope === 'COLLECTION_GROUP'))
    .map(({fieldPath}) => fieldPath);

  expect(queries.filter(query => query.isCollectionGroup).flatMap(query => query.fields)).toEqual(
    indexedFields,
  );
});

test('no query uses a field that is exempt from indexing', () => {
  const queriedFields = queries.flatMap(query => query.fields);

  expect(
    fieldOverrides.filter(
      ({indexes, fieldPath}) => indexes.length === 0 && queriedFields.includes(fieldPath),
    ),
  ).toEqual([]);
});
