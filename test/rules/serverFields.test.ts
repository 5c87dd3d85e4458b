import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteField} from 'firebase/firestore';
import {COLLECTIONS, parseRecord} from '../../domain/records/collections';
import {WRITABLE_CASES} from './cases';
import {accountCase} from './cases/account';
import {setUpRules} from './setUpRules';

const {openRecord} = setUpRules();

const serverFieldCases = WRITABLE_CASES.flatMap(ruleCase => {
  const {collection, clientValues} = ruleCase;
  const record = parseRecord(collection, {id: 'record-1', userId: 'user-1', ...clientValues});
  return Object.entries(record)
    .filter(([field]) => COLLECTIONS[collection].serverFields.includes(field))
    .map(([field, defaultValue]) => ({ruleCase, collection, field, defaultValue}));
});

describe.each(serverFieldCases)('$field of $collection', ({ruleCase, field, defaultValue}) => {
  async function openStoredRecord() {
    const record = openRecord(ruleCase);
    await record.writeAsServer({[field]: defaultValue});
    return record;
  }

  test('cannot be created by the owner', async () => {
    await assertFails(openRecord(ruleCase).writeAsClient({[field]: defaultValue}));
  });

  test('cannot be changed by the owner', async () => {
    const {writeAsClient} = await openStoredRecord();

    await assertFails(writeAsClient({[field]: 'changed'}));
  });

  test('cannot be removed by the owner', async () => {
    const {writeAsClient} = await openStoredRecord();

    await assertFails(writeAsClient({[field]: deleteField()}));
  });

  test('does not prevent a write of the client fields', async () => {
    const {writeAsClient} = await openStoredRecord();

    await assertSucceeds(writeAsClient());
  });
});

test.each([{plan: 'premium'}, {billingEnabled: true}])(
  'a Free user cannot write %j',
  async overrides => {
    const {writeAsClient, writeAsServer} = openRecord(accountCase);
    await writeAsServer({plan: 'free', billingEnabled: false});

    await assertFails(writeAsClient(overrides));
  },
);
