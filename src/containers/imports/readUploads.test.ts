import type {PickedDocument} from '../../services/device/DocumentPicker';
import {readUploads} from './readUploads';

const MEGABYTE = 1024 * 1024;

function buildDocument(overrides: Partial<PickedDocument> = {}): PickedDocument {
  const readBase64 = jest.fn().mockResolvedValue('QUJD');
  return {name: 'movimenti.csv', byteCount: 3, mimeType: null, readBase64, ...overrides};
}

test('refuses files over 10 MB in total without reading them', async () => {
  const picked = buildDocument({byteCount: 6 * MEGABYTE});

  await expect(readUploads([picked, picked])).rejects.toMatchObject({code: 'importTooLarge'});
  expect(picked.readBase64).not.toHaveBeenCalled();
});

test('counts a file of unknown size once it is read', async () => {
  const documents = [buildDocument({byteCount: 10 * MEGABYTE}), buildDocument({byteCount: null})];

  await expect(readUploads(documents)).rejects.toMatchObject({code: 'importTooLarge'});
});

test('refuses more than 2,000 files', async () => {
  await expect(readUploads(Array(2001).fill(buildDocument()))).rejects.toMatchObject({
    code: 'importTooManyFiles',
  });
});

test('renames the second of two files with one name', async () => {
  expect(await readUploads([buildDocument(), buildDocument()])).toMatchObject([
    {name: 'movimenti.csv'},
    {name: '(2) movimenti.csv'},
  ]);
});
