import {assertFails} from '@firebase/rules-unit-testing';
import {setAsideCase} from './cases/setAside';
import {setUpRules} from './setUpRules';

const {openRecord} = setUpRules();

test('denies the creation of an automatic transfer', async () => {
  await assertFails(openRecord(setAsideCase).writeAsClient({source: 'auto', status: 'done'}));
});

test.each([{amountCents: 1}, {status: 'done'}, {deletedAt: '2026-10-15T10:00:00.000Z'}])(
  'denies the write of %j to an automatic transfer',
  async overrides => {
    const {writeAsClient, writeAsServer} = openRecord(setAsideCase);
    await writeAsServer({source: 'auto', status: 'pending'});

    await assertFails(writeAsClient(overrides));
  },
);
