import {expect, test} from '../support/fixtures';

const SLIDE_TITLES = [
  'See what is really yours',
  'Know what to set aside',
  'Invoice from your phone',
];

test('acceptance 1: three intro screens appear before any sign-in field', async ({page, app}) => {
  await app.open();

  for (const title of SLIDE_TITLES) {
    await expect(page.getByRole('heading', {name: title})).toBeInViewport();
    await expect(page.locator('input')).toHaveCount(0);
    await app.pressButton('Continue');
  }

  await expect(app.getField('E-mail')).toBeVisible();
});
