import {defineConfig} from '@playwright/test';
import {BROWSER_OPTIONS, PREVIEW_SERVER} from '../preview/browserOptions';

const BROWSER_LOCALES = ['en-GB', 'it-IT'];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 640},
];

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: '../../.dev/screenshots',
  fullyParallel: true,
  timeout: 300_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {...BROWSER_OPTIONS, deviceScaleFactor: 2, screenshot: 'only-on-failure'},
  webServer: PREVIEW_SERVER,
  projects: BROWSER_LOCALES.flatMap(locale =>
    COLOR_SCHEMES.flatMap(colorScheme =>
      VIEWPORTS.map(viewport => ({
        name: `${locale.slice(0, 2)}-${colorScheme}-${viewport.width}`,
        use: {locale, colorScheme, viewport},
      })),
    ),
  ),
});
