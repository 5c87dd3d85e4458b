import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {readZip} from '../../server/readZip';

/** Returns the entries of the ZIP that `startDownload` makes `page` download. */
export async function readDownloadedZip(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: 60_000}),
    startDownload(),
  ]);
  return readZip(await readFile(await download.path()));
}
