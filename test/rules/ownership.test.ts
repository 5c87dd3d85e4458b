import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {COLLECTION_NAMES} from '../../domain/records/collections';
import {READ_ONLY_CASES, RULE_CASES, WRITABLE_CASES} from './cases';
import {setUpRules} from './setUpRules';

const {connectAsUser, connectSignedOut, openRecord} = setUpRules();

test('every synchronized collection has a case', () => {
  const collections = RULE_CASES.map(ruleCase => ruleCase.collection);

  expect(new Set(collections)).toEqual(new Set(COLLECTION_NAMES));
});

describe('the owner', () => {
  test.each(RULE_CASES)('gets a record of $collection', async ruleCase => {
    const {owner, documentPath, writeAsServer} = openRecord(ruleCase);
    await writeAsServer();

    await assertSucceeds(owner.doc(documentPath).get());
  });

  test.each(RULE_CASES)('lists the changes in $collection', async ruleCase => {
    const {owner, collectionPath} = openRecord(ruleCase);

    await assertSucceeds(owner.collection(collectionPath).orderBy('updatedAt').limit(100).get());
  });

  test.each(WRITABLE_CASES)('creates a record of $collection', async ruleCase => {
    await assertSucceeds(openRecord(ruleCase).writeAsClient());
  });

  test.each(WRITABLE_CASES)('replays a write to $collection', async ruleCase => {
    const {writeAsClient} = openRecord(ruleCase);
    await writeAsClient();

    await assertSucceeds(writeAsClient());
  });

  test.each(READ_ONLY_CASES)('cannot create a record of $collection', async ruleCase => {
    await assertFails(openRecord(ruleCase).writeAsClient());
  });

  test.each(READ_ONLY_CASES)('cannot update a record of $collection', async ruleCase => {
    const {writeAsClient, writeAsServer} = openRecord(ruleCase);
    await writeAsServer();

    await assertFails(writeAsClient());
  });

  test.each(RULE_CASES)('cannot delete a document of $collection', async ruleCase => {
    const {owner, documentPath, writeAsServer} = openRecord(ruleCase);
    await writeAsServer();

    await assertFails(owner.doc(documentPath).delete());
  });
});

describe.each([
  {caller: 'another user', connectClient: () => connectAsUser('other-user')},
  {caller: 'a signed-out client', connectClient: connectSignedOut},
])('$caller', ({connectClient}) => {
  test.each(RULE_CASES)('cannot get a record of $collection', async ruleCase => {
    const {documentPath, writeAsServer} = openRecord(ruleCase);
    await writeAsServer();

    await assertFails(connectClient().doc(documentPath).get());
  });

  test.each(RULE_CASES)('cannot list $collection', async ruleCase => {
    await assertFails(connectClient().collection(openRecord(ruleCase).collectionPath).get());
  });

  test.each(RULE_CASES)('cannot query $collection across users', async ({collection}) => {
    await assertFails(connectClient().collectionGroup(collection).get());
  });

  test.each(RULE_CASES)('cannot create a record of $collection', async ruleCase => {
    await assertFails(openRecord(ruleCase).writeAsClient({}, connectClient()));
  });

  test.each(RULE_CASES)('cannot update a record of $collection', async ruleCase => {
    const {writeAsClient, writeAsServer} = openRecord(ruleCase);
    await writeAsServer();

    await assertFails(writeAsClient({}, connectClient()));
  });

  test.each(RULE_CASES)('cannot delete a document of $collection', async ruleCase => {
    const {documentPath, writeAsServer} = openRecord(ruleCase);
    await writeAsServer();

    await assertFails(connectClient().doc(documentPath).delete());
  });
});
