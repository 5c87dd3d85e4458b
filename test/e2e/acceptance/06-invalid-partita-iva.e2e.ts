import {expect, test} from '../support/fixtures';
import {fillNewInvoice} from '../support/invoiceSteps';

test('acceptance 6: partita IVA "12345" blocks Send with an Italian error beside the field', async ({
  page,
  app,
  t,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty', {plan: 'premium'}));
  await fillNewInvoice(app, t, {vatOrCf: '12345'});

  await app.pressButton('Send');

  const error = page.getByRole('alert');
  const smallestGroup = page
    .locator('div', {has: app.getField('Partita IVA')})
    .filter({has: error})
    .last();
  await expect(error).toHaveText(/partita IVA.*11 cifre/);
  await expect(error).toBeInViewport();
  await expect(smallestGroup.getByRole('textbox')).toHaveCount(1);
  await expect(app.getButton('Save draft')).toBeVisible();
});
