import {randomUUID} from 'node:crypto';
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {claimAccount} from '../../functions/src/auth/claimAccount';
import {revokeAccess} from '../../functions/src/auth/revocation';
import {RULE_CASES} from './cases';
import {transactionCase} from './cases/transactions';
import {setUpRules} from './setUpRules';

const {dependencies, createUser, connectAsUser, openRecord} = setUpRules();

describe('after the owner of an address first signs in by code', () => {
  async function claimRegisteredAccount() {
    const email = `${randomUUID()}@example.com`;
    const userId = await createUser({email});
    const earlierSession = connectAsUser(userId);
    await claimAccount(dependencies, email);
    return {earlierSession, ...openRecord(transactionCase, {userId})};
  }

  test('an earlier session cannot read', async () => {
    const {earlierSession, collectionPath} = await claimRegisteredAccount();

    await assertFails(earlierSession.collection(collectionPath).get());
  });

  test('an earlier session cannot write', async () => {
    const {earlierSession, writeAsClient} = await claimRegisteredAccount();

    await assertFails(writeAsClient({}, earlierSession));
  });

  test('the new session can write', async () => {
    const {writeAsClient} = await claimRegisteredAccount();

    await assertSucceeds(writeAsClient());
  });
});

describe('after revokeAccess', () => {
  const userId = 'deleted-user';

  beforeAll(() => revokeAccess(dependencies, userId));

  test.each(RULE_CASES)('no session can read $collection', async ruleCase => {
    const {owner, collectionPath} = openRecord(ruleCase, {userId});

    await assertFails(owner.collection(collectionPath).get());
  });

  test.each(RULE_CASES)('no session can write $collection', async ruleCase => {
    await assertFails(openRecord(ruleCase, {userId}).writeAsClient());
  });
});
