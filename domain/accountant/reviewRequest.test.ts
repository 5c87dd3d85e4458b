import {buildRequest, buildReviewSources, buildSentRequest} from '../../test/factories/accountant';
import {buildInvoice, buildIssuedInvoice} from '../../test/factories/invoices';
import {buildExpense, buildIncome, buildPaidDeadline} from '../../test/factories/tax';
import {reviewRequest} from './reviewRequest';

const EXPENSE_WITH_RECEIPT = buildExpense('2026-08-01', 100, {id: 'a', attachmentKey: 'a-jpg'});

test('selects the first and last day of the period, and nothing outside it', () => {
  const dates = ['2026-06-30', '2026-07-01', '2026-09-30', '2026-10-01'];
  const transactions = dates.map(date => buildIncome(date, 100, {id: date}));

  const {documentIds} = reviewRequest(buildRequest(), buildReviewSources({transactions}));

  expect(documentIds).toEqual(['transaction:2026-07-01', 'transaction:2026-09-30']);
});

test('selects only the needed kinds', () => {
  const sources = buildReviewSources({transactions: [EXPENSE_WITH_RECEIPT]});

  expect(reviewRequest(buildRequest({neededKinds: ['receipt']}), sources).documentIds).toEqual([
    'receipt:a',
  ]);
});

test('excludes a receipt without excluding its transaction', () => {
  const sources = buildReviewSources({transactions: [EXPENSE_WITH_RECEIPT]});

  const review = reviewRequest(buildRequest({excludedDocumentIds: ['receipt:a']}), sources);

  expect(review.documentIds).toEqual(['transaction:a']);
});

test('dates an F24 by its payment and not by its deadline', () => {
  const payment = buildPaidDeadline('2026-07-02', {
    taxYear: 2025,
    levy: 'incomeTax',
    paymentKind: 'saldo',
    amountCents: 100,
  });
  const sources = buildReviewSources({deadlines: [{...payment, id: 'june', date: '2026-06-30'}]});

  expect(reviewRequest(buildRequest(), sources).documentIds).toEqual(['payment:june']);
});

test('reports a draft and a submitted invoice as missing instead of selecting them', () => {
  const invoices = [
    buildInvoice({id: 'draft', date: '2026-08-01'}),
    buildIssuedInvoice({id: 'submitted', date: '2026-08-02', status: 'submitted'}),
  ];

  expect(reviewRequest(buildRequest(), buildReviewSources({invoices}))).toMatchObject({
    documentIds: [],
    missingItems: [{reason: 'unissuedInvoice', count: 2}],
  });
});

test('reports the expenses that have no receipt', () => {
  const transactions = [
    EXPENSE_WITH_RECEIPT,
    buildExpense('2026-08-02', 100),
    buildIncome('2026-08-03', 100),
  ];

  const {missingItems} = reviewRequest(buildRequest(), buildReviewSources({transactions}));

  expect(missingItems).toEqual([{reason: 'expenseWithoutReceipt', count: 1}]);
});

test('reports no missing receipt when receipts are not needed', () => {
  const sources = buildReviewSources({transactions: [buildExpense('2026-08-02', 100)]});

  expect(reviewRequest(buildRequest({neededKinds: ['transaction']}), sources).missingItems).toEqual(
    [],
  );
});

test('reports an overdue deadline of the period', () => {
  const sources = buildReviewSources({calendar: [{date: '2026-08-20', state: 'overdue'}]});

  expect(reviewRequest(buildRequest(), sources).missingItems).toEqual([
    {reason: 'unpaidDeadline', count: 1},
  ]);
});

test('notices a receipt that was attached after sending', () => {
  const request = buildSentRequest({documentIds: ['transaction:a']});

  const review = reviewRequest(request, buildReviewSources({transactions: [EXPENSE_WITH_RECEIPT]}));

  expect(review.hasChangedSinceShare).toBe(true);
});

test('notices a recipient that was corrected after sending', () => {
  const request = buildSentRequest({recipientEmail: 'corrected@example.com'});

  expect(reviewRequest(request, buildReviewSources()).hasChangedSinceShare).toBe(true);
});
