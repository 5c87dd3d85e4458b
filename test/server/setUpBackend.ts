import {randomUUID} from 'node:crypto';
import {connectAdmin} from '../../dev/backend/connectAdmin';
import type {User} from '../../domain/account/user';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import type {CoreDependencies} from '../../functions/src/core/dependencies';
import {openCollection} from '../../functions/src/core/records';

/** Gives the calling test file an emulator project of its own, and a clock that it can set. */
export function setUpBackend(initialTimestamp = '2026-10-15T10:00:00.000Z') {
  const {auth, firestore, disconnect} = connectAdmin(`demo-${randomUUID().slice(0, 8)}`);
  let nowMs = Date.parse(initialTimestamp);
  const dependencies: CoreDependencies = {auth, firestore, getNowMs: () => nowMs};

  function setClock(timestamp: string) {
    nowMs = Date.parse(timestamp);
  }

  /** Creates an Auth user with an account record, and returns the user id. */
  async function createUser(overrides: Partial<User> = {}): Promise<string> {
    const email = overrides.email ?? `${randomUUID()}@example.com`;
    const {uid} = await auth.createUser({email});
    await openCollection(firestore, uid, 'account').setRecord({
      id: SINGLETON_ID,
      email,
      locale: 'en',
      createdAt: initialTimestamp,
      ...overrides,
    });
    return uid;
  }

  beforeEach(() => setClock(initialTimestamp));
  afterAll(disconnect);

  return {dependencies, setClock, createUser};
}
