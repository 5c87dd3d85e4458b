import {randomUUID} from 'node:crypto';
import type {User} from '../../domain/account/user';
import type {IsoDate} from '../../domain/dates/isoDate';
import {getRomeDate} from '../../domain/dates/romeTime';
import type {CollectionName, RecordInput} from '../../domain/records/collections';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import type {CoreDependencies} from '../../functions/src/core/dependencies';
import {openCollection} from '../../functions/src/core/records';

export const TEST_PASSWORD = 'daparte-dev';

export interface AccountOptions extends Partial<User> {
  /** The date to which the sample records are relative. Default: today in Rome. */
  today?: IsoDate;
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an Auth user with an account record, and returns access to that user's collections. */
export async function createAccount(dependencies: CoreDependencies, options: AccountOptions) {
  const {auth, firestore, getNowMs} = dependencies;
  const {email = createEmailAddress(), today = getRomeDate(getNowMs()), ...user} = options;
  const {uid: userId} = await auth.createUser({
    email,
    password: TEST_PASSWORD,
    emailVerified: true,
  });

  function getCollection<Name extends CollectionName>(name: Name) {
    return openCollection(firestore, userId, name);
  }

  async function saveRecords<Name extends CollectionName>(
    name: Name,
    records: readonly RecordInput<Name>[],
  ) {
    const {reference, buildDocument} = getCollection(name);
    const batch = firestore.batch();
    records.forEach(record => batch.set(reference.doc(record.id), buildDocument(record)));
    await batch.commit();
  }

  const createdAt = new Date(getNowMs()).toISOString();
  await saveRecords('account', [{id: SINGLETON_ID, email, locale: 'en', createdAt, ...user}]);
  return {dependencies, userId, email, today, getCollection, saveRecords};
}

export type SeededAccount = Awaited<ReturnType<typeof createAccount>>;
