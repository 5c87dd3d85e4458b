import {expect, test} from '../support/fixtures';
import {GuideDriver} from '../support/GuideDriver';

test('acceptance 10: Exit at step 3 closes the guide, and reopening resumes at step 3', async ({
  app,
  t,
  seedAccount,
}) => {
  const guide = new GuideDriver(app, t);
  await app.signIn(await seedAccount('empty'));
  await guide.open();
  await guide.openForm();
  await guide.saveIncome('1000');
  await guide.expectPosition(3, 5);

  await guide.exit();
  await expect(guide.getPanel()).toBeHidden();
  await guide.open();

  await guide.expectPosition(3, 5);
  await guide.expectSpotlight('taxFigure', guide.getTaxFigure());
});
