import {isIssued} from '../../../domain/invoices/invoiceStatus';
import {getInvoiceTotals} from '../../../domain/invoices/invoiceTerms';
import {buildInvoiceContext, buildLine} from '../../../test/factories/invoices';
import {buildRejection} from '../../../test/factories/sdiMessages';
import {setUpInvoicing} from '../../../test/server/setUpInvoicing';
import {retryInvoice, sendInvoice} from './sendInvoice';
import {applyNotice} from './statusChanges';

const {dependencies, submitFile, createSender, setClock} = setUpInvoicing();

describe('numbering', () => {
  test('gives 50 concurrent sends the numbers 1 to 50', async () => {
    const {userId, invoices, saveDraft} = await createSender();
    const inputs = await Promise.all(Array.from({length: 50}, () => saveDraft()));
    await Promise.all(inputs.map(input => sendInvoice(dependencies, userId, input)));
    const numbers = (await invoices.listRecords()).map(invoice => Number(invoice.sequenceNumber));
    expect(numbers.sort((left, right) => left - right)).toEqual(
      Array.from({length: 50}, (_, index) => index + 1),
    );
  });

  test('continues after the last number used outside the app', async () => {
    const {sendDraft} = await createSender({lastUsedNumber: 14, lastUsedNumberYear: 2026});
    await sendDraft();
    expect((await sendDraft()).number).toBe('16/2026');
  });

  test('starts again at 1 at midnight in Rome on 1 January', async () => {
    const {sendDraft} = await createSender({lastUsedNumber: 14, lastUsedNumberYear: 2026});
    setClock('2026-12-31T23:00:00.000Z');
    expect((await sendDraft({date: '2027-01-01'})).number).toBe('1/2027');
  });

  test('uses no number for an invalid draft', async () => {
    const {sendDraft} = await createSender();
    await expect(sendDraft({date: '2026-10-16'})).rejects.toMatchObject({
      code: 'dateInFuture',
      params: {path: 'date'},
    });
    expect((await sendDraft()).number).toBe('1/2026');
  });
});

describe('refusals', () => {
  test('requires Premium', async () => {
    const {sendDraft} = await createSender({}, 'free');
    await expect(sendDraft()).rejects.toMatchObject({code: 'premiumRequired'});
  });

  test('refuses a version that is not the stored one', async () => {
    const {userId, saveDraft} = await createSender();
    const input = {...(await saveDraft()), version: 'previewed-earlier'};
    await expect(sendInvoice(dependencies, userId, input)).rejects.toMatchObject({
      code: 'invoiceVersionMismatch',
    });
  });

  test('does not find another user’s draft', async () => {
    const [owner, other] = await Promise.all([createSender(), createSender()]);
    await expect(
      sendInvoice(dependencies, other.userId, await owner.saveDraft()),
    ).rejects.toMatchObject({code: 'notFound'});
  });

  test('refuses an imported invoice', async () => {
    const {sendDraft} = await createSender();
    await expect(sendDraft({status: 'delivered', importId: 'import-1'})).rejects.toMatchObject({
      code: 'invoiceLocked',
    });
  });

  test('accepts only one of two concurrent credit notes that together exceed the invoice', async () => {
    const {sendDraft} = await createSender();
    const {id} = await sendDraft();
    setClock('2027-01-02T10:00:00.000Z');
    const results = await Promise.allSettled(
      ['2026-12-31', '2027-01-01'].map(date =>
        sendDraft({
          type: 'creditNote',
          creditedInvoiceId: id,
          date,
          lines: [buildLine({unitCents: 60_000})],
        }),
      ),
    );
    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      {reason: {code: 'creditNoteTooLarge'}},
    ]);
  });
});

describe('replay', () => {
  test.each(['ABC1234', 'REJECT1', 'FAILURE'])(
    'changes nothing after a send to %s',
    async sdiCode => {
      const {userId, invoices, sendToCode} = await createSender();
      const invoice = await sendToCode(sdiCode);
      await sendInvoice(dependencies, userId, {invoiceId: invoice.id, version: invoice.version});
      expect(await invoices.getRecord(invoice.id)).toEqual(invoice);
      expect(submitFile).toHaveBeenCalledTimes(1);
    },
  );

  test('submits once for five concurrent copies of one send', async () => {
    const {userId, saveDraft} = await createSender();
    const input = await saveDraft();
    await Promise.all(Array.from({length: 5}, () => sendInvoice(dependencies, userId, input)));
    expect(submitFile).toHaveBeenCalledTimes(1);
  });
});

describe('outcomes', () => {
  test('records submission and delivery in the timeline', async () => {
    const {sendDraft} = await createSender();
    expect((await sendDraft()).timeline).toMatchObject([
      {status: 'submitted'},
      {status: 'delivered'},
    ]);
  });

  test('counts mancata consegna as issued', async () => {
    const {sendToCode} = await createSender();
    expect(isIssued(await sendToCode('UNDELIV'))).toBe(true);
  });

  test('stores the reason of a rejection', async () => {
    const {sendToCode} = await createSender();
    expect(await sendToCode('REJECT1')).toMatchObject({
      status: 'rejected',
      rejectReasons: [{code: '00311'}],
    });
  });

  test('keeps the recharged bollo of a rejected invoice', async () => {
    const {sendToCode} = await createSender();
    expect(getInvoiceTotals(await sendToCode('REJECT1'), buildInvoiceContext()).totalCents).toBe(
      100_200,
    );
  });

  test('resends a corrected invoice with its number under a new file name', async () => {
    const {sendDraft, sendToCode, resendToCode} = await createSender();
    const rejected = await sendToCode('REJECT1');
    await sendDraft();
    const resent = await resendToCode(rejected.id, 'ABC1234');
    expect(resent).toMatchObject({status: 'delivered', number: '1/2026', rejectReasons: []});
    expect(resent.fileName).not.toBe(rejected.fileName);
  });

  test('renumbers an invoice whose number other software has used', async () => {
    const {userId, sendToCode, resendToCode} = await createSender();
    const invoice = await sendToCode('PENDING');
    await applyNotice(dependencies, userId, buildRejection(invoice, '00404'));
    expect((await resendToCode(invoice.id, 'ABC1234')).number).toBe('2/2026');
  });
});

describe('retry', () => {
  test('transmits the same bytes under the same name', async () => {
    const {userId, sendToCode} = await createSender();
    const {id} = await sendToCode('FAILURE');
    expect(await retryInvoice(dependencies, userId, {invoiceId: id})).toEqual({
      status: 'delivered',
      number: '1/2026',
    });
    expect(submitFile.mock.calls[1]).toEqual(submitFile.mock.calls[0]);
  });

  test('transmits once for concurrent retries', async () => {
    const {userId, sendToCode} = await createSender();
    const {id} = await sendToCode('FAILURE');
    submitFile.mockClear();
    await Promise.all([1, 2].map(() => retryInvoice(dependencies, userId, {invoiceId: id})));
    expect(submitFile).toHaveBeenCalledTimes(1);
  });

  test('transmits nothing when a late notice shows that the first attempt arrived', async () => {
    const {userId, invoices, sendToCode} = await createSender();
    const {id} = await sendToCode('DELAYED');
    await invoices.updateRecord(id, {status: 'failed'});
    setClock('2026-10-15T10:01:00.000Z');
    expect((await retryInvoice(dependencies, userId, {invoiceId: id})).status).toBe('delivered');
    expect(submitFile).toHaveBeenCalledTimes(1);
  });

  test.each(['00002', '00404'])(
    'stays locked when SdI rejects the second copy with %s',
    async code => {
      const {userId, sendToCode, getStatus} = await createSender();
      const invoice = await sendToCode('FAILURE');
      submitFile.mockResolvedValueOnce([buildRejection(invoice, code)]);
      await retryInvoice(dependencies, userId, {invoiceId: invoice.id});
      expect(await getStatus(invoice.id)).toBe('submitted');
    },
  );
});
