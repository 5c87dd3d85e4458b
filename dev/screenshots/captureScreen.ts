import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import {ROOT_DIRECTORY} from '../paths';

/** Longer than the slide of a bottom sheet. */
const SETTLE_DELAY_MS = 350;
const MAX_SCREENSHOT_HEIGHT = 2400;

/** The rules about labels and contrast. Axe's other rules concern web pages, not phone apps. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

/** Returns how much taller the window must be to show the visible screen without scrolling. */
function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const dialog = [...document.querySelectorAll('[role=dialog]')].at(-1);
    const scrollViews = [...(dialog ?? document).querySelectorAll('div')].filter(
      element =>
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
  });
}

/**
 * Writes `screenshots/<variant>/<name>.png`, and fails the test on a missing label or low contrast.
 * `isFullHeight` enlarges the window to include the content below the fold.
 */
export async function captureScreen(page: Page, name: string, {isFullHeight = false} = {}) {
  const viewport = page.viewportSize()!;
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (isFullHeight) {
    const height = Math.min(
      viewport.height + (await measureScrollOverflow(page)),
      MAX_SCREENSHOT_HEIGHT,
    );
    await page.setViewportSize({...viewport, height});
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, `${name}.png`),
  });

  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({iframes: false})
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  const findings = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
  await page.setViewportSize(viewport);
}
