import {expect, test} from '../support/fixtures';

test('acceptance 2: €10,000 of forfettario income shows €390 of tax before INPS', async ({
  app,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty'));
  await app.pressButton('Add');
  await app.pressButton(/^Income A payment/);
  await app.fillField('Amount', '10000');
  await app.pressButton('Save');

  await app.pressButton(/^Tax and INPS: /);

  await expect(app.getButton('Imposta sostitutiva: €390')).toBeVisible();
});
