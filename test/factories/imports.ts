import type {IsoDate} from '../../domain/dates/isoDate';
import type {DocumentParty, InvoiceDocument} from '../../domain/imports/invoiceDocument';
import type {ParsedFile} from '../../domain/imports/parsedFile';
import {buildImportPlan} from '../../domain/imports/plan/buildImportPlan';
import {applyImportRecords, buildImportRecords} from '../../domain/imports/plan/buildImportRecords';
import type {ImportContext} from '../../domain/imports/plan/importPlan';
import type {StatementRow} from '../../domain/imports/statement';
import {buildTaxProfile} from './tax';

export function buildParty(name: string, vatNumber: string): DocumentParty {
  const address = {
    street: 'Via Roma 1',
    postalCode: '00184',
    city: 'Roma',
    province: 'RM',
    country: 'IT',
  };
  return {
    name,
    firstName: '',
    lastName: '',
    vatCountry: 'IT',
    vatNumber,
    codiceFiscale: '',
    ...address,
  };
}

const USER = buildParty('Maria Esempio', '12345678903');

/** A forfettario without records, on 15 October 2026. */
export function buildImportContext(overrides: Partial<ImportContext> = {}): ImportContext {
  return {
    userId: 'user',
    importId: 'import-1',
    today: '2026-10-15',
    profile: buildTaxProfile(),
    issuer: null,
    transactions: [],
    invoices: [],
    clients: [],
    deadlines: [],
    setAsides: [],
    ...overrides,
  };
}

export function buildRow(
  date: IsoDate,
  amountCents: number,
  overrides: Partial<StatementRow> = {},
): StatementRow {
  return {
    rowNumber: 2,
    date,
    amountCents,
    currency: 'EUR',
    counterparty: '',
    description: 'Bonifico',
    ...overrides,
  };
}

export function buildStatementFile(rows: StatementRow[]): ParsedFile {
  return {fileName: 'statement.csv', content: {kind: 'statement', rows, skippedRows: []}};
}

/** Invoice 7/2026 of 10 March 2026 to Officine Esempio, by default €1,000 without VAT. */
export function buildIssuedDocument(overrides: Partial<InvoiceDocument> = {}): InvoiceDocument {
  const {taxableCents = 1000_00, vatCents = 0} = overrides;
  const vatTreatment = {vatRate: vatCents / taxableCents, natura: null};
  return {
    type: overrides.isCreditNote ? 'TD04' : 'TD01',
    isCreditNote: false,
    number: '7/2026',
    date: '2026-03-10',
    dueDate: null,
    relatedNumber: '',
    currency: 'EUR',
    supplier: USER,
    customer: buildParty('Officine Esempio S.r.l.', '01234567897'),
    sdiCode: 'ABC1234',
    pec: '',
    lines: [{...vatTreatment, description: 'Consulenza', totalCents: taxableCents}],
    vatSummaries: [{...vatTreatment, taxableCents, vatCents}],
    hasBollo: false,
    taxableCents,
    vatCents,
    splitPaymentVatCents: 0,
    withholdingCents: 0,
    withholdingRate: null,
    totalCents: taxableCents + vatCents,
    ...overrides,
  };
}

/** An invoice of 10 March 2026 from Cartoleria Verde, for €100 plus €22 of VAT. */
export function buildReceivedDocument(overrides: Partial<InvoiceDocument> = {}): InvoiceDocument {
  const supplier = buildParty('Cartoleria Verde', '76543210017');
  return buildIssuedDocument({
    supplier,
    customer: USER,
    taxableCents: 100_00,
    vatCents: 22_00,
    ...overrides,
  });
}

export function buildInvoiceFile(...documents: InvoiceDocument[]): ParsedFile {
  return {fileName: 'invoice.xml', content: {kind: 'invoices', documents}};
}

/** Returns the user's records after importing `files` with every suggestion accepted. */
export function importFiles(files: ParsedFile[], context = buildImportContext()): ImportContext {
  return applyImportRecords(
    context,
    buildImportRecords(buildImportPlan(files, context).items, context),
  );
}

export function importInTurn(batches: ParsedFile[][]) {
  return batches.reduce((context, files) => importFiles(files, context), buildImportContext());
}

/** Names each sequence of imports in which a user may bring in two files. */
export function listImportOrders(
  invoice: ParsedFile,
  statement: ParsedFile,
): [string, ParsedFile[][]][] {
  return [
    ['together', [[invoice, statement]]],
    ['invoice first', [[invoice], [statement]]],
    ['statement first', [[statement], [invoice]]],
    [
      'together, twice',
      [
        [invoice, statement],
        [invoice, statement],
      ],
    ],
    ['statement first, then both again', [[statement], [invoice], [invoice, statement]]],
  ];
}
