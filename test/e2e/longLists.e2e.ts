import {buildClientDetails} from '../factories/invoices';
import {expect, test} from './support/fixtures';
import {pressRow} from './support/invoiceSteps';

test('a list under another screen mounts only its first rows', async ({
  app,
  page,
  t,
  seedAccount,
}) => {
  const account = await seedAccount('empty', {plan: 'premium'});
  const clients = Array.from({length: 100}, (_, index) => ({
    id: `client-${index}`,
    ...buildClientDetails({name: `Bottega ${index}`}),
  }));
  await account.saveRecords('clients', clients);
  await app.signIn(account);
  await app.openTab('Invoices', 'clients');

  await pressRow(app, 'Bottega 0');
  await app.fillField(t('invoices.fields.city'), 'Torino');

  expect(await page.getByText(/^Bottega \d+$/).count()).toBeLessThan(50);
});
