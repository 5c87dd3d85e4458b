import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {WRITABLE_CASES} from './cases';
import {accountCase} from './cases/account';
import {setUpRules} from './setUpRules';

const {openRecord} = setUpRules();
const tombstone = {deletedAt: '2026-10-15T10:00:00.000Z'};

describe.each(WRITABLE_CASES)('$collection', ruleCase => {
  test.each([
    ['an id that differs from the path', {id: 'other-id'}],
    ['the userId of another user', {userId: 'other-user'}],
    ['an updatedAt from the client clock', {updatedAt: new Date('2026-10-15T10:00:00.000Z')}],
    ['a malformed deletedAt', {deletedAt: 'yesterday'}],
    ['an unknown field', {isAdmin: true}],
  ])('denies %s', async (_, overrides) => {
    await assertFails(openRecord(ruleCase).writeAsClient(overrides));
  });

  test('denies an invalid record id', async () => {
    const id = ruleCase.isSingleton ? 'second' : 'with space';

    await assertFails(openRecord(ruleCase, {id}).writeAsClient());
  });
});

describe('a tombstone', () => {
  const deletableCases = WRITABLE_CASES.filter(ruleCase => ruleCase !== accountCase);

  test.each(deletableCases)('can be set in $collection', async ruleCase => {
    const {writeAsClient} = openRecord(ruleCase);
    await writeAsClient();

    await assertSucceeds(writeAsClient(tombstone));
  });

  test.each(deletableCases)('can be cleared in $collection', async ruleCase => {
    const {writeAsClient} = openRecord(ruleCase);
    await writeAsClient(tombstone);

    await assertSucceeds(writeAsClient({deletedAt: null}));
  });

  test('cannot be set on the account', async () => {
    await assertFails(openRecord(accountCase).writeAsClient(tombstone));
  });
});
