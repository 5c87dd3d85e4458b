import {randomUUID} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions';
import {createFakeInvoiceGateway} from '../../dev/functions/fakeInvoiceGateway';
import type {User} from '../../domain/account/user';
import type {Invoice} from '../../domain/invoices/invoice';
import type {Issuer} from '../../domain/invoices/issuer';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {openCollection} from '../../functions/src/core/records';
import {sendInvoice} from '../../functions/src/invoices/sendInvoice';
import {
  buildClientDetails,
  buildInvoice,
  buildInvoiceContext,
  buildIssuer,
} from '../factories/invoices';
import {setUpBackend} from './setUpBackend';

export async function createSenderRecords(
  firestore: Firestore,
  userId: string,
  issuer: Partial<Issuer> = {},
): Promise<void> {
  await openCollection(firestore, userId, 'issuer').setRecord(buildIssuer(issuer));
  await openCollection(firestore, userId, 'taxProfile').setRecord({
    ...buildInvoiceContext().taxProfile,
    id: SINGLETON_ID,
    startDate: '2024-01-01',
  });
}

/** Extends `setUpBackend` with the fake gateway, and with users who are ready to send. */
export function setUpInvoicing() {
  const {dependencies: coreDependencies, createUser, setClock} = setUpBackend();
  const {firestore} = coreDependencies;
  const invoiceGateway = createFakeInvoiceGateway(coreDependencies);
  const dependencies = {...coreDependencies, invoiceGateway};
  const submitFile = jest.spyOn(invoiceGateway, 'submitFile');
  const fetchNotices = jest.spyOn(invoiceGateway, 'fetchNotices');
  // The failure scenarios log a warning by design.
  jest.spyOn(logger, 'warn').mockImplementation();
  afterEach(() => jest.clearAllMocks());

  async function createSender(issuer: Partial<Issuer> = {}, plan: User['plan'] = 'premium') {
    const userId = await createUser({plan});
    const invoices = openCollection(firestore, userId, 'invoices');
    await createSenderRecords(firestore, userId, issuer);

    /** Returns the input of `sendInvoice`. */
    async function saveDraft(overrides: Partial<Invoice> = {}) {
      const draft = buildInvoice({id: randomUUID(), ...overrides});
      await invoices.setRecord(draft);
      return {invoiceId: draft.id, version: draft.version};
    }

    async function sendDraft(overrides: Partial<Invoice> = {}) {
      const input = await saveDraft(overrides);
      await sendInvoice(dependencies, userId, input);
      return invoices.getRecord(input.invoiceId);
    }

    /** `sdiCode` selects the fake gateway's scenario. */
    function sendToCode(sdiCode: string) {
      return sendDraft({client: buildClientDetails({sdiCode})});
    }

    async function resendToCode(invoiceId: string, sdiCode: string) {
      const version = randomUUID();
      await invoices.updateRecord(invoiceId, {version, client: buildClientDetails({sdiCode})});
      await sendInvoice(dependencies, userId, {invoiceId, version});
      return invoices.getRecord(invoiceId);
    }

    async function getStatus(invoiceId: string) {
      return (await invoices.getRecord(invoiceId)).status;
    }

    return {userId, invoices, saveDraft, sendDraft, sendToCode, resendToCode, getStatus};
  }

  return {dependencies, submitFile, fetchNotices, createSender, setClock};
}
