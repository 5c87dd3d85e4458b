import {en} from './en';
import {it as italian} from './it';

function listPlaceholdersByKey(node: object, prefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/\{\{(?!count)\w+\}\}/g))].sort()]]
      : listPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

test('every Italian text has the placeholders of its English text', () => {
  expect(Object.fromEntries(listPlaceholdersByKey(italian))).toEqual(
    Object.fromEntries(listPlaceholdersByKey(en)),
  );
});
