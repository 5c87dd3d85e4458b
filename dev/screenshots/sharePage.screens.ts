import type {Page} from '@playwright/test';
import {listMatchingDocuments} from '../../domain/accountant/documents';
import {FUNCTIONS_REGION} from '../../domain/callableContract';
import {createShare} from '../../functions/src/accountant/createShare';
import {buildShareContent} from '../../functions/src/accountant/content/buildShareContent';
import {renderSharePage} from '../../functions/src/accountant/page/renderSharePage';
import {test} from '../../test/e2e/support/fixtures';
import {buildRequest} from '../../test/factories/accountant';
import {buildForeignDetails, buildIssuedInvoice, buildLine} from '../../test/factories/invoices';
import {buildExpense, buildIncome} from '../../test/factories/tax';
import {createMemoryMailer} from '../../test/fakes/memoryMailer';
import {storeDocuments, withMediaStore} from '../../test/server/storeDocuments';
import {getLocalUrl, PROJECT_ID} from '../config';
import {loadDocumentSources} from '../seed/accountant';
import {captureScreen} from './captureScreen';

const SHARE_BASE_URL = `${getLocalUrl('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/serveShare`;

async function capturePhoneAndDesktop(page: Page, name: string) {
  await page.setViewportSize({width: page.viewportSize()!.width, height: 1350});
  await captureScreen(page, name);
  await page.setViewportSize({width: 1280, height: 1350});
  await captureScreen(page, `${name}-desktop`);
}

test('what the accountant receives', async ({page, seedAccount}) => {
  const account = await seedAccount('withoutProfile', {plan: 'premium'});
  const request = buildRequest({title: 'Documenti del terzo trimestre'});
  await storeDocuments(account.dependencies, account.userId);
  await account.saveRecords('accountantRequests', [request]);
  await account.saveRecords('invoices', [
    buildIssuedInvoice({
      id: 'invoice-2',
      number: '2/2026',
      date: '2026-09-22',
      client: buildForeignDetails(),
      lines: [buildLine({unitCents: 1_200_000})],
    }),
  ]);
  await account.saveRecords('transactions', [
    buildIncome('2026-09-29', 1_200_200, {counterparty: 'Nordlicht GmbH'}),
    buildExpense('2026-07-10', 25_000, {counterparty: 'Coworking Navigli', category: 'workspace'}),
  ]);
  const mailer = createMemoryMailer();
  const documents = listMatchingDocuments(request, await loadDocumentSources(account));
  await createShare(
    {...withMediaStore(account.dependencies), mailer, shareBaseUrl: SHARE_BASE_URL},
    account.userId,
    {requestId: request.id, shareId: 'share-1', documentIds: documents.map(({id}) => id)},
  );

  await page.goto(`${SHARE_BASE_URL}/unknown`);
  await captureScreen(page, 'share-expired');
  await page.goto('about:blank');
  await page.setContent(mailer.sentMessages[0]!.html);
  await captureScreen(page, 'share-mail');
  await page.getByRole('link').click();
  await capturePhoneAndDesktop(page, 'share-page');
});

test('a large package under regime ordinario', async ({page, seedAccount}) => {
  const account = await seedAccount('ordinario', {today: '2026-10-15'});
  const counterparty = 'Società Cooperativa Agricola Produttori Riuniti della Val di Non';
  await account.saveRecords('transactions', [
    buildIncome('2026-07-01', 123_456_789, {counterparty}),
  ]);
  const request = buildRequest({
    userId: account.userId,
    neededKinds: ['transaction', 'payment'],
    periodFrom: '2026-06-25',
    periodTo: '2026-07-25',
  });
  const documents = listMatchingDocuments(request, await loadDocumentSources(account));
  const content = await buildShareContent(
    withMediaStore(account.dependencies),
    request,
    documents.map(({id}) => id),
  );
  const parts = Array(4).fill({fileName: 'parte.zip', byteCount: 24_600_000, files: []});

  await page.setContent(
    renderSharePage({...content, parts}, {url: '#', expiresAt: '2026-10-29T10:00:00.000Z'}),
  );
  await capturePhoneAndDesktop(page, 'share-large');
});
