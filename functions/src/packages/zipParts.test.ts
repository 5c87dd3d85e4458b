import type {PackageFile} from './packageFile';
import {splitIntoParts} from './zipParts';

function buildFiles(fileCount: number, byteCount: number): PackageFile[] {
  return Array.from({length: fileCount}, (_, index) => ({
    path: `ricevute/${index}.jpg`,
    byteCount,
    source: {kind: 'media', key: `${index}-jpg`},
  }));
}

test('gives a single part no number', () => {
  expect(splitIntoParts('Documenti', buildFiles(3, 1000))).toMatchObject([
    {fileName: 'Documenti.zip'},
  ]);
});

test('starts a new part before 25 MB is exceeded', () => {
  expect(splitIntoParts('Documenti', buildFiles(4, 8_000_000))).toMatchObject([
    {fileName: 'Documenti-parte-1-di-2.zip', byteCount: 24_000_000},
    {fileName: 'Documenti-parte-2-di-2.zip', byteCount: 8_000_000},
  ]);
});

test('starts a new part after 300 files', () => {
  const parts = splitIntoParts('Documenti', buildFiles(301, 10));

  expect(parts.map(part => part.files.length)).toEqual([300, 1]);
});
