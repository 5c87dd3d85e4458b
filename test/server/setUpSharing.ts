import type {User} from '../../domain/account/user';
import type {AccountantRequest} from '../../domain/accountant/accountantRequest';
import type {CollectionName} from '../../domain/records/collections';
import {createShare} from '../../functions/src/accountant/createShare';
import {serveShare} from '../../functions/src/accountant/serveShare';
import {openCollection} from '../../functions/src/core/records';
import {buildRequest} from '../factories/accountant';
import {createMemoryMailer} from '../fakes/memoryMailer';
import {setUpBackend} from './setUpBackend';
import {STORED_DOCUMENT_IDS, storeDocuments, withMediaStore} from './storeDocuments';

export const SHARE_REFERENCE = {requestId: 'request-1', shareId: 'share-1'};
export const SHARE_ZIP_NAME = 'Mario-Rossi_2026-07-01_2026-09-30.zip';

export function extractToken(text: string): string {
  return /https:\/\/share\.example\.com\/(\w+)/.exec(text)![1]!;
}

export function setUpSharing() {
  const {dependencies: core, setClock, createUser} = setUpBackend();

  /** Creates a Premium user with stored documents and an unsent request for them. */
  async function createSender(request: Partial<AccountantRequest> = {}, user: Partial<User> = {}) {
    const userId = await createUser({plan: 'premium', ...user});
    const mailer = createMemoryMailer();
    const dependencies = {
      ...withMediaStore(core),
      mailer,
      shareBaseUrl: 'https://share.example.com',
    };
    const getCollection = <Name extends CollectionName>(name: Name) =>
      openCollection(core.firestore, userId, name);
    await storeDocuments(core, userId);
    await getCollection('accountantRequests').setRecord(buildRequest(request));

    return {
      userId,
      dependencies,
      mailer,
      getCollection,
      getRequest: () => getCollection('accountantRequests').getRecord(SHARE_REFERENCE.requestId),
      /** Returns the token in the latest mail. */
      async sendShare(input: {shareId?: string; documentIds?: string[]} = {}) {
        await createShare(dependencies, userId, {
          ...SHARE_REFERENCE,
          documentIds: STORED_DOCUMENT_IDS,
          ...input,
        });
        return extractToken(mailer.sentMessages.at(-1)!.text);
      },
      openLink: (token: string, filePath = '') => serveShare(dependencies, {token, filePath}),
    };
  }

  return {core, setClock, createSender};
}
