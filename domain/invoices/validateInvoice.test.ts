import {
  buildClientDetails,
  buildInvoice,
  buildInvoiceContext,
  buildIssuedInvoice,
  buildIssuer,
  buildLine,
  buildPersonDetails,
} from '../../test/factories/invoices';
import {createBlankInvoice} from './drafts';
import type {Invoice} from './invoice';
import {validateInvoice} from './validateInvoice';

const TODAY = '2026-10-15';

function getErrors(overrides: Partial<Invoice>, context = buildInvoiceContext()) {
  return validateInvoice(buildInvoice(overrides), context, TODAY);
}

test('accepts a complete draft', () => {
  expect(getErrors({})).toEqual({});
});

test('reports every missing field of a blank draft at once', () => {
  expect(Object.keys(getErrors(createBlankInvoice(TODAY))).sort()).toEqual([
    'client.city',
    'client.name',
    'client.postalCode',
    'client.sdiCode',
    'client.street',
    'client.vatOrCf',
    'lines.0.description',
    'lines.0.unitCents',
  ]);
});

test.each<[string, string, Partial<Invoice>]>([
  ['partitaIvaLength', 'client.vatOrCf', {client: buildClientDetails({vatOrCf: '12345'})}],
  ['clientIsIssuer', 'client.vatOrCf', {client: buildClientDetails({vatOrCf: 'IT12345670017'})}],
  ['dateInFuture', 'date', {date: '2026-10-16'}],
  ['invoiceYearChanged', 'date', {status: 'rejected', number: '9/2025', year: 2025}],
  ['invoiceDueDateTooEarly', 'dueDate', {dueDate: '2026-10-01'}],
  ['invoiceLinesRequired', 'lines', {lines: []}],
  ['invoiceQuantityInvalid', 'lines.1.qty', {lines: [buildLine(), buildLine({qty: -1})]}],
  ['invoiceQuantityInvalid', 'lines.0.qty', {lines: [buildLine({qty: 0.33333})]}],
  ['invoiceVatRateInvalid', 'lines.0.vatRate', {lines: [buildLine({vatRate: 0.21})]}],
  ['amountTooLarge', 'lines.0.unitCents', {lines: [buildLine({qty: 100_000})]}],
  ['invoiceTotalNotPositive', 'totals', {lines: [buildLine({unitCents: -100})]}],
])('reports %s at %s', (expectedCode, path, overrides) => {
  expect(getErrors(overrides)).toEqual({[path]: expectedCode});
});

test('refuses the 23% ritenuta that the copy of an imported commission invoice states', () => {
  expect(getErrors({withholdingRate: 0.23}, buildInvoiceContext({regime: 'ordinario'}))).toEqual({
    withholdingRate: 'invoiceWithholdingRateInvalid',
  });
});

test('requires the issuer’s details', () => {
  expect(getErrors({}, {...buildInvoiceContext(), issuer: null})).toEqual({
    issuer: 'issuerIncomplete',
  });
});

describe('a health provider', () => {
  const context = {...buildInvoiceContext(), issuer: buildIssuer({isHealthProvider: true})};

  test('cannot send an invoice to a private person', () => {
    expect(getErrors({client: buildPersonDetails()}, context)).toEqual({
      isHealthService: 'healthServiceForbidden',
    });
  });

  test('can send a private person an invoice for another service', () => {
    expect(getErrors({client: buildPersonDetails(), isHealthService: false}, context)).toEqual({});
  });

  test('can send an invoice to a business', () => {
    expect(getErrors({}, context)).toEqual({});
  });
});

describe('a credit note', () => {
  const invoice = buildIssuedInvoice();
  const context = buildInvoiceContext({}, [invoice]);
  const creditNote = {id: 'note-1', type: 'creditNote', creditedInvoiceId: invoice.id} as const;

  test('can credit the whole invoice', () => {
    expect(getErrors(creditNote, context)).toEqual({});
  });

  test('cannot exceed what an earlier credit note has left', () => {
    const earlierNote = buildIssuedInvoice(
      {...creditNote, lines: [buildLine({unitCents: 1})]},
      context,
    );
    expect(getErrors(creditNote, buildInvoiceContext({}, [invoice, earlierNote]))).toEqual({
      totals: 'creditNoteTooLarge',
    });
  });

  test('cannot credit a VAT rate that the invoice did not charge', () => {
    const ordinario = buildInvoiceContext({regime: 'ordinario'});
    const invoices = [buildIssuedInvoice({lines: [buildLine({vatRate: 0.04})]}, ordinario)];
    expect(getErrors(creditNote, {...ordinario, invoices})).toEqual({totals: 'creditNoteTooLarge'});
  });

  test('cannot precede its invoice', () => {
    expect(getErrors({...creditNote, date: '2026-10-13'}, context)).toEqual({
      date: 'creditNoteDateTooEarly',
    });
  });

  test('cannot go to another client', () => {
    expect(getErrors({...creditNote, client: buildPersonDetails()}, context)).toEqual({
      'client.vatOrCf': 'creditNoteClientChanged',
    });
  });

  test('needs an issued invoice', () => {
    expect(getErrors(creditNote)).toEqual({totals: 'invoiceNotIssued'});
  });
});
