import {inflateSync} from 'node:zlib';
import type {Invoice} from '../../../../domain/invoices/invoice';
import {
  buildClientDetails,
  buildIssuedInvoice,
  buildLine,
} from '../../../../test/factories/invoices';
import {renderInvoicePdf} from './renderInvoicePdf';

async function renderSource(overrides: Partial<Invoice>): Promise<string> {
  return (await renderInvoicePdf(buildIssuedInvoice(overrides), 'en')).content.toString('latin1');
}

/** Returns the characters that have a glyph, from the Unicode maps of the embedded fonts. */
function listEmbeddedCharacters(source: string): string[] {
  const streams = [...source.matchAll(/>>\nstream\n(.*?)\nendstream/gs)].map(([, data = '']) =>
    inflateSync(Buffer.from(data, 'latin1')).toString('latin1'),
  );
  const maps = streams.filter(stream => stream.includes('begincmap')).join();
  return [...maps.matchAll(/<([\da-f]{4})>/g)].map(([, code = '']) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

test('embeds the letters of a name outside Latin-1', async () => {
  const source = await renderSource({client: buildClientDetails({name: 'Łukasz Ștefan Nguyễn'})});
  expect(listEmbeddedCharacters(source)).toEqual(expect.arrayContaining(['Ł', 'Ș', 'ễ']));
});

test.each([
  [5, 1],
  [25, 2],
])('lays out %i lines on %i pages', async (lineCount, expectedPageCount) => {
  const source = await renderSource({lines: Array.from({length: lineCount}, () => buildLine())});
  expect(source.match(/\/Type \/Page\n/g)).toHaveLength(expectedPageCount);
});
