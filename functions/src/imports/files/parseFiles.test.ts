import {randomBytes} from 'node:crypto';
import {
  buildCmsEnvelope,
  buildFatturaPaXml,
  buildXlsx,
  buildZip,
} from '../../../../test/factories/importFiles';
import {parseFiles} from './parseFiles';

const MEGABYTE = 1024 * 1024;
const XML = buildFatturaPaXml();

describe('a ZIP', () => {
  test('reports a bad file and reads the rest', async () => {
    const bytes = buildZip({'a.xml': XML.slice(0, -200), 'b.XML.P7M': buildCmsEnvelope(XML)});

    expect(await parseFiles([{name: 'f.zip', bytes}])).toMatchObject([
      {fileName: 'f.zip/a.xml', content: {error: {code: 'importFileCorrupt'}}},
      {fileName: 'f.zip/b.XML.P7M', content: {kind: 'invoices'}},
    ]);
  });

  test('reports an entry that cannot be inflated and reads the rest', async () => {
    const bytes = buildZip({'a.xml': XML, 'b.xml': XML});
    const dataOffset = bytes.indexOf('a.xml') + 'a.xml'.length;
    bytes.fill(0xff, dataOffset, dataOffset + 10);

    expect(await parseFiles([{name: 'f.zip', bytes}])).toMatchObject([
      {content: {kind: 'failure'}},
      {content: {kind: 'invoices'}},
    ]);
  });

  test('ignores metadata and hidden files', async () => {
    const bytes = buildZip({'a.xml': XML, 'a.xml_metaDato.xml': '<m/>', '__MACOSX/._a.xml': 'x'});

    expect(await parseFiles([{name: 'f.zip', bytes}])).toHaveLength(1);
  });
});

describe('an unreadable file', () => {
  test.each([
    ['a.pdf', 'importFormatUnsupported', Buffer.from('%PDF-1.7')],
    ['a.xls', 'importLegacySpreadsheet', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['a.zip', 'importFileCorrupt', Buffer.from('not an archive')],
    ['a.csv', 'importFileEmpty', Buffer.from('Data;Importo')],
    ['a.xml', 'importNotInvoice', Buffer.from('<RicevutaConsegna/>')],
    ['a.xml', 'importSimplifiedInvoice', Buffer.from('<FatturaElettronicaSemplificata/>')],
  ])('%s is reported as %s', async (name, code, bytes) => {
    expect(await parseFiles([{name, bytes}])).toMatchObject([{content: {error: {code}}}]);
  });
});

describe('limits', () => {
  function buildCsv(rowCount: number): Buffer {
    return Buffer.from('Data;Importo\n' + '23/05/2026;1,50\n'.repeat(rowCount));
  }

  test('refuses more than 10 MB', async () => {
    const bytes = Buffer.alloc(10 * MEGABYTE + 1);

    await expect(parseFiles([{name: 'a.csv', bytes}])).rejects.toMatchObject({
      code: 'importTooLarge',
      params: {limit: 10},
    });
  });

  test('refuses more than 20,000 rows across files', async () => {
    const files = [
      {name: 'a.csv', bytes: buildCsv(1)},
      {name: 'b.csv', bytes: buildCsv(20_000)},
    ];

    await expect(parseFiles(files)).rejects.toMatchObject({code: 'importTooManyRows'});
  });

  test('refuses more than 2,000 files', async () => {
    const entries = Array.from({length: 2001}, (_, index) => [`${index}.xml`, '']);
    const bytes = buildZip(Object.fromEntries(entries));

    await expect(parseFiles([{name: 'f.zip', bytes}])).rejects.toMatchObject({
      code: 'importTooManyFiles',
    });
  });

  test.each(['f.zip', 'f.xlsx'])('refuses %s if it declares over 100 MB unpacked', async name => {
    const bytes = buildZip({'a.xml': randomBytes(200_000)});
    const declaredSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(101 * MEGABYTE, declaredSizeOffset);

    await expect(parseFiles([{name, bytes}])).rejects.toMatchObject({
      code: 'importUnpackedTooLarge',
    });
  });

  test('refuses a worksheet with a cell in its millionth row', async () => {
    const bytes = buildXlsx([[1]], 1_000_000);

    await expect(parseFiles([{name: 'f.xlsx', bytes}])).rejects.toMatchObject({
      code: 'importTooManyRows',
    });
  });
});
