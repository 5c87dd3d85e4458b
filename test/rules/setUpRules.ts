import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {serverTimestamp, setLogLevel} from 'firebase/firestore';
import {LOOPBACK_HOST, PORTS} from '../../dev/config';
import {ROOT_DIRECTORY} from '../../dev/paths';
import {getCollectionPath} from '../../domain/records/collections';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {setUpBackend} from '../server/setUpBackend';
import type {RuleCase} from './RuleCase';

export type Client = ReturnType<RulesTestContext['firestore']>;

type Fields = Record<string, unknown>;

/** Loads firestore.rules into an emulator project that only the calling test file uses. */
export function setUpRules() {
  const backend = setUpBackend();
  const {auth, firestore} = backend.dependencies;
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('silent');
    const rules = fs.readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: auth.app.options.projectId,
      firestore: {host: LOOPBACK_HOST, port: PORTS.firestore, rules},
    });
  });
  afterAll(() => environment.cleanup());

  function connectAsUser(userId: string, authTimeSeconds = Math.floor(Date.now() / 1000)): Client {
    return environment.authenticatedContext(userId, {auth_time: authTimeSeconds}).firestore();
  }

  function connectSignedOut(): Client {
    return environment.unauthenticatedContext().firestore();
  }

  /** Returns the operations on one record, which does not exist yet. */
  function openRecord(
    {collection, isSingleton, clientValues}: RuleCase,
    {userId = `user-${randomUUID()}`, id = isSingleton ? SINGLETON_ID : 'record-1'} = {},
  ) {
    const collectionPath = getCollectionPath(userId, collection);
    const documentPath = `${collectionPath}/${id}`;
    const validFields = {id, userId, deletedAt: null, ...clientValues};
    const owner = connectAsUser(userId);

    /** Writes the client fields and `updatedAt`, as the app does. */
    function writeAsClient(overrides: Fields = {}, client = owner) {
      const data = {...validFields, updatedAt: serverTimestamp(), ...overrides};
      return client.doc(documentPath).set(data, {mergeFields: Object.keys(data)});
    }

    /** Bypasses the rules, as a function does. */
    function writeAsServer(overrides: Fields = {}) {
      return firestore
        .doc(documentPath)
        .set({...validFields, updatedAt: new Date(0), ...overrides});
    }

    return {collectionPath, documentPath, owner, writeAsClient, writeAsServer};
  }

  return {...backend, connectAsUser, connectSignedOut, openRecord};
}
