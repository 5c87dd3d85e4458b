// Runs the real recognition in a child process: onnxruntime rejects the typed arrays of Jest's sandbox.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {buildBlankImage} from '../../test/factories/media';
import {renderReceiptPhoto} from '../receipts/renderReceiptPhoto';
import {RESTAURANT_RECEIPT} from '../receipts/sampleReceipts';

const EXPECTED_FIELDS = {date: '2025-03-14', totalCents: 2850, supplier: 'Trattoria del Ponte'};

const inputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'daparte-receipts-'));

afterAll(() => fs.rmSync(inputDirectory, {recursive: true}));

function inspectPhoto(photo: Buffer): unknown {
  const filePath = path.join(inputDirectory, 'photo');
  fs.writeFileSync(filePath, photo);
  const commandArguments = ['--import=tsx', path.join(__dirname, 'main.ts'), 'receipt', filePath];
  return JSON.parse(execFileSync(process.execPath, commandArguments, {encoding: 'utf8'}));
}

test.each([
  ['a skewed', -17],
  ['a sideways', 90],
  ['an upside-down', 184],
])('reads %s photo', async (_description, rotationDegrees) => {
  const photo = await renderReceiptPhoto(RESTAURANT_RECEIPT, rotationDegrees);

  expect(inspectPhoto(photo)).toEqual(EXPECTED_FIELDS);
});

test('reads a single-channel PNG scan', async () => {
  const photo = await renderReceiptPhoto(RESTAURANT_RECEIPT);
  const scan = await sharp(photo).toColourspace('b-w').png().toBuffer();

  expect(inspectPhoto(scan)).toEqual(EXPECTED_FIELDS);
});

test('leaves every field empty for a photo without text', async () => {
  const photo = await buildBlankImage('jpeg', 800, 600);

  expect(inspectPhoto(photo)).toEqual({date: null, totalCents: null, supplier: null});
});

test('refuses a file that is not an image', () => {
  expect(inspectPhoto(Buffer.from('text'))).toEqual({
    error: expect.stringMatching(/^mediaCorrupt/),
  });
});
