import {expect, test} from '../support/fixtures';

test('acceptance 3: a €500 expense shows on Home and reduces "Yours" by €500', async ({
  app,
  seedAccount,
}) => {
  await app.signIn(await seedAccount('empty'));
  await expect(app.getText('Add your first invoice or receipt')).toBeVisible();
  await expect(app.getButton('Yours so far: €0.00')).toBeVisible();

  await app.pressButton('Add income or expense');
  await app.pressButton(/^Expense Something/);
  await app.fillField('Amount', '500');
  await app.pressButton('Save');

  await expect(app.getButton('Expenses: €500.00')).toBeVisible();
  await expect(app.getButton('Yours so far: −€500.00')).toBeVisible();
});
