import {
  buildForeignDetails,
  buildInvoice,
  buildInvoiceItem,
  buildInvoicePayment,
  buildIssuedInvoice,
} from '../../test/factories/invoices';
import {findCopyReason, findPrimaryAction, listMenuActions} from './invoiceActions';

describe('findPrimaryAction', () => {
  test('offers no editing while a send is queued', () => {
    expect(findPrimaryAction(buildInvoiceItem(buildInvoice()), 'waiting')).toBeNull();
  });

  test('offers a retry for a failed invoice', () => {
    expect(
      findPrimaryAction(buildInvoiceItem(buildIssuedInvoice({status: 'failed'})), 'failed'),
    ).toBe('retry');
  });

  test.each([
    ['payment', 50_000],
    ['sharePdf', 100_200],
    ['refund', 120_000],
  ])('offers %s after %d of 100200 cents are paid', (expected, amountCents) => {
    const item = buildInvoiceItem(buildIssuedInvoice(), [buildInvoicePayment({amountCents})]);
    expect(findPrimaryAction(item, 'delivered')).toBe(expected);
  });
});

describe('listMenuActions', () => {
  test('allows deleting a draft', () => {
    expect(listMenuActions(buildInvoice(), 'draft', [])).toContain('delete');
  });

  test('does not allow deleting a rejected invoice', () => {
    expect(listMenuActions(buildInvoice({status: 'rejected'}), 'rejected', [])).not.toContain(
      'delete',
    );
  });

  test('only allows duplicating a draft whose send is queued', () => {
    expect(listMenuActions(buildInvoice(), 'waiting', [])).toEqual(['duplicate']);
  });

  test('allows nothing that changes an imported invoice', () => {
    const invoice = buildIssuedInvoice({importId: 'import-1'});
    expect(listMenuActions(invoice, 'delivered', [invoice])).toEqual([
      'sharePdf',
      'shareXml',
      'duplicate',
      'credit',
    ]);
  });
});

describe('findCopyReason', () => {
  test.each([
    [null, 'a delivered invoice', {}],
    ['undelivered', 'mancata consegna', {status: 'undelivered'}],
    ['foreignClient', 'a client abroad', {client: buildForeignDetails()}],
  ] as const)('is %s for %s', (expected, _description, overrides) => {
    expect(findCopyReason(buildInvoiceItem(buildIssuedInvoice(overrides)))).toBe(expected);
  });

  test('is null once the client has paid', () => {
    const invoice = buildIssuedInvoice({status: 'undelivered'});
    expect(findCopyReason(buildInvoiceItem(invoice, [buildInvoicePayment()]))).toBeNull();
  });
});
