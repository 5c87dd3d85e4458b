import type {Locator} from '@playwright/test';
import {STORAGE_KEYS} from '../../../dev/preview/device/storageKeys';
import {renderReceiptPhoto} from '../../../dev/receipts/renderReceiptPhoto';
import {RESTAURANT_RECEIPT} from '../../../dev/receipts/sampleReceipts';
import type {SeededAccount} from '../../../dev/seed/createAccount';
import type {IsoDate} from '../../../domain/dates/isoDate';
import type {AppDriver} from './AppDriver';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** The first call loads the recognition models. */
export const RECOGNITION_TIMEOUT = {timeout: 60_000};

export const PDF_FILE: ChosenFile = {
  name: 'invoice.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

/** A photo of a €28.50 receipt from Trattoria del Ponte. */
export async function buildReceiptFile(date: IsoDate): Promise<ChosenFile> {
  const buffer = await renderReceiptPhoto({...RESTAURANT_RECEIPT, date});
  return {name: 'receipt.jpg', mimeType: 'image/jpeg', buffer};
}

/** Presses a button that opens the camera or a picker, and answers it with `file`. */
export async function chooseFile(app: AppDriver, buttonName: string, file: ChosenFile) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  await fileChooser.setFiles(file);
}

export async function setCameraPermission({page}: AppDriver, status: 'granted' | 'denied') {
  const item = {key: STORAGE_KEYS.cameraPermission, value: status};
  await page.evaluate(({key, value}) => localStorage.setItem(key, value), item);
}

export function getRow(app: AppDriver, title: string): Locator {
  return app.page.getByRole('button').filter({has: app.page.getByText(title, {exact: true})});
}

/** Swipes `row` left, and returns the delete action that appears. */
export async function swipeRow(row: Locator, deleteLabel = 'Delete'): Promise<Locator> {
  await row.hover();
  const {mouse} = row.page();
  const {x, y, height} = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x, y + height / 2, {steps: 8});
  await mouse.up();
  return row.page().getByText(deleteLabel, {exact: true});
}

export async function listMediaKeys({dependencies, userId}: SeededAccount): Promise<string[]> {
  const {docs} = await dependencies.firestore.collection(`users/${userId}/media`).get();
  return docs.map(document => document.id);
}
