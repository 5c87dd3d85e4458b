import {defineConfig} from '@playwright/test';
import {BROWSER_OPTIONS, PREVIEW_SERVER} from './dev/preview/browserOptions';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.e2e.ts',
  outputDir: '.dev/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {...BROWSER_OPTIONS, screenshot: 'only-on-failure'},
  webServer: PREVIEW_SERVER,
});
