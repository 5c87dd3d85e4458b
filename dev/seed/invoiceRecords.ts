import {randomUUID} from 'node:crypto';
import {getRomeEpochMs} from '../../domain/dates/romeTime';
import type {Invoice, InvoiceContent} from '../../domain/invoices/invoice';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {sendInvoice} from '../../functions/src/invoices/sendInvoice';
import {createFakeInvoiceGateway} from '../functions/fakeInvoiceGateway';
import type {SeededAccount} from './createAccount';
import {SAMPLE_CLIENTS, SAMPLE_ISSUER} from './invoiceParties';

const SEND_HOUR = 9;

export function buildFeeLine(description: string, unitCents: number) {
  return {description, qty: 1, unitCents, vatRate: 0.22};
}

export function seedIssuer({saveRecords}: SeededAccount): Promise<void> {
  return saveRecords('issuer', [{...SAMPLE_ISSUER, id: SINGLETON_ID}]);
}

/** Saves a draft on the morning of its date. By default it bills €2,500 to Officina Blu today. */
export async function seedDraft(
  account: SeededAccount,
  content: Partial<InvoiceContent> = {},
): Promise<Invoice> {
  const {date = account.today} = content;
  const id = randomUUID();
  await account.saveRecords('invoices', [
    {
      id,
      version: randomUUID(),
      createdAt: new Date(getRomeEpochMs(date, SEND_HOUR)).toISOString(),
      date,
      client: SAMPLE_CLIENTS.officina,
      lines: [buildFeeLine('Brand identity', 250_000)],
      ...content,
    },
  ]);
  return account.getCollection('invoices').getRecord(id);
}

/** Saves a draft and sends it through the real handler. The account needs Premium and an issuer. */
export async function seedSentInvoice(
  account: SeededAccount,
  content: Partial<InvoiceContent> = {},
): Promise<Invoice> {
  const {id, version, createdAt} = await seedDraft(account, content);
  const dependencies = {...account.dependencies, getNowMs: () => Date.parse(createdAt)};
  const invoiceGateway = createFakeInvoiceGateway(dependencies);
  await sendInvoice({...dependencies, invoiceGateway}, account.userId, {invoiceId: id, version});
  return account.getCollection('invoices').getRecord(id);
}
