import {clientDetailsSchema, type Client, type ClientDetails} from '../../domain/invoices/client';
import {createCreditNote} from '../../domain/invoices/drafts';
import {invoiceRecord, type Invoice, type InvoiceLine} from '../../domain/invoices/invoice';
import {findInvoiceItem, type InvoiceListItem} from '../../domain/invoices/invoiceList';
import type {InvoiceContext} from '../../domain/invoices/invoiceTerms';
import {issuerRecord, type Issuer} from '../../domain/invoices/issuer';
import {resolveInvoice, type ResolvedInvoice} from '../../domain/invoices/resolveInvoice';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {yearSettingsSchema, type YearSettings} from '../../domain/taxProfile/taxProfile';
import {transactionRecord, type Transaction} from '../../domain/transactions/transaction';

const USER_ID = 'user-1';

/** An Italian business. */
export function buildClientDetails(overrides: Partial<ClientDetails> = {}): ClientDetails {
  return clientDetailsSchema.parse({
    name: 'Officina Blu S.r.l.',
    vatOrCf: '76543210017',
    sdiCode: 'ABC1234',
    street: 'Via delle Prove 12',
    postalCode: '20121',
    city: 'Milano',
    province: 'MI',
    ...overrides,
  });
}

export function buildPersonDetails(overrides: Partial<ClientDetails> = {}): ClientDetails {
  return buildClientDetails({
    type: 'person',
    name: '',
    firstName: 'Giulia',
    lastName: 'Bianchi',
    vatOrCf: 'BNCGLI85M41F205B',
    sdiCode: '',
    ...overrides,
  });
}

/** A business in another EU country. */
export function buildForeignDetails(overrides: Partial<ClientDetails> = {}): ClientDetails {
  return clientDetailsSchema.parse({
    name: 'Nordlicht GmbH',
    vatOrCf: 'DE123456788',
    street: 'Musterstraße 5',
    postalCode: '10115',
    city: 'Berlin',
    country: 'DE',
    ...overrides,
  });
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: 'client-1',
    userId: USER_ID,
    deletedAt: null,
    importId: null,
    ...buildClientDetails(),
    ...overrides,
  };
}

export function buildIssuer(overrides: Partial<Issuer> = {}): Issuer {
  return issuerRecord.schema.parse({
    id: SINGLETON_ID,
    userId: USER_ID,
    firstName: 'Mario',
    lastName: 'Rossi',
    codiceFiscale: 'RSSMRA80A01H501U',
    street: 'Via di Esempio 1',
    postalCode: '00184',
    city: 'Roma',
    province: 'RM',
    iban: 'IT60X0542811101000000123456',
    ...overrides,
  });
}

export function buildLine(overrides: Partial<InvoiceLine> = {}): InvoiceLine {
  return {description: 'Consulenza', qty: 1, unitCents: 100_000, vatRate: 0.22, ...overrides};
}

/** A valid draft with one line of €1,000. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return invoiceRecord.schema.parse({
    id: 'invoice-1',
    userId: USER_ID,
    version: 'version-1',
    createdAt: '2026-10-14T15:02:00.000Z',
    date: '2026-10-14',
    client: buildClientDetails(),
    lines: [buildLine()],
    ...overrides,
  });
}

/** Regime forfettario and gestione separata, unless `settings` says otherwise. */
export function buildInvoiceContext(
  settings: Partial<YearSettings> = {},
  invoices: Invoice[] = [],
): InvoiceContext {
  const defaults = {fromYear: 2024, regime: 'forfettario', inpsFund: 'separata'};
  const yearSettings = [yearSettingsSchema.parse({...defaults, ...settings})];
  return {taxProfile: {partitaIva: '12345670017', yearSettings}, issuer: buildIssuer(), invoices};
}

/** A delivered invoice, with the issuer and totals that `context` gives it. */
export function buildIssuedInvoice(
  overrides: Partial<Invoice> = {},
  context = buildInvoiceContext(),
): ResolvedInvoice {
  const numbering = {number: '1/2026', sequenceNumber: 1, year: 2026};
  return resolveInvoice(buildInvoice({status: 'delivered', ...numbering, ...overrides}), context);
}

/** Credits all of `invoice`, or `partialCents` of its lines. */
export function buildIssuedCreditNote(invoice: Invoice, partialCents?: number): ResolvedInvoice {
  const content = createCreditNote(invoice, [invoice], invoice.date, partialCents);
  const numbering = {id: 'note-1', number: '2/2026', sequenceNumber: 2};
  return buildIssuedInvoice({...content, ...numbering}, buildInvoiceContext({}, [invoice]));
}

/** Pays the default issued invoice in full. */
export function buildInvoicePayment(overrides: Partial<Transaction> = {}): Transaction {
  return transactionRecord.schema.parse({
    id: 'payment-1',
    userId: USER_ID,
    invoiceId: 'invoice-1',
    type: 'income',
    category: 'services',
    date: '2026-10-15',
    amountCents: 100_200,
    ...overrides,
  });
}

/** The list item of `invoice` on 15 October 2026. */
export function buildInvoiceItem(invoice: Invoice, payments: Transaction[] = []): InvoiceListItem {
  return findInvoiceItem(
    invoice.id,
    buildInvoiceContext({}, [invoice]),
    payments,
    '2026-10-15',
  ) as InvoiceListItem;
}
