import {FirebaseError} from 'firebase/app';
import type * as z from 'zod';
import {COLLECTIONS} from '../../domain/records/collections';
import {RULE_CASES, WRITABLE_CASES} from './cases';
import {listFieldSamples} from './listFieldSamples';
import type {RuleCase} from './RuleCase';
import {setUpRules} from './setUpRules';

const {openRecord} = setUpRules();

const fieldCases = WRITABLE_CASES.flatMap(ruleCase => {
  const {collection, clientValues} = ruleCase;
  const values: Record<string, unknown> = {...clientValues};
  return Object.entries<z.ZodType>(COLLECTIONS[collection].schema.shape)
    .filter(([field]) => field in values)
    .map(([field, fieldSchema]) => ({
      ruleCase,
      collection,
      field,
      ...listFieldSamples(fieldSchema, values[field]),
    }));
});

async function listAcceptedValues(ruleCase: RuleCase, field: string, values: unknown[]) {
  const {writeAsClient} = openRecord(ruleCase);
  const acceptedValues: unknown[] = [];
  for (const value of values) {
    try {
      await writeAsClient({[field]: value});
      acceptedValues.push(value);
    } catch (error) {
      if (!(error instanceof FirebaseError && error.code === 'permission-denied')) {
        throw error;
      }
    }
  }
  return acceptedValues;
}

test.each(RULE_CASES)('the case of $collection has every client field', ruleCase => {
  const fields = ['id', 'userId', 'deletedAt', ...Object.keys(ruleCase.clientValues ?? {})];

  expect(new Set(fields)).toEqual(new Set(COLLECTIONS[ruleCase.collection].clientFields));
});

describe.each(fieldCases)('$field of $collection', fieldCase => {
  const {ruleCase, field, validValues, invalidValues} = fieldCase;

  test('accepts what the schema accepts', async () => {
    expect(await listAcceptedValues(ruleCase, field, validValues)).toEqual(validValues);
  });

  test('denies what the schema rejects', async () => {
    expect(await listAcceptedValues(ruleCase, field, invalidValues)).toEqual([]);
  });
});
