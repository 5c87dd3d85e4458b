import type {Invoice} from '../../../../domain/invoices/invoice';
import {
  buildClientDetails,
  buildForeignDetails,
  buildInvoiceContext,
  buildIssuedCreditNote,
  buildIssuedInvoice,
  buildLine,
  buildPersonDetails,
} from '../../../../test/factories/invoices';
import {buildFatturaXml} from './buildFatturaXml';

const ORDINARIO = buildInvoiceContext({regime: 'ordinario'});
const TRANSMISSION = {transmitterId: '01234560587', transmissionId: '0000A'};

function buildXml(overrides: Partial<Invoice>, context = buildInvoiceContext()): string {
  return buildFatturaXml(buildIssuedInvoice(overrides, context), TRANSMISSION);
}

/** Returns the raw content of each element named in `tagNames`, in document order. */
function listContents(xml: string, ...tagNames: string[]): string[] {
  const pattern = new RegExp(`<(${tagNames.join('|')})>(.*?)</\\1>`, 'gs');
  return [...xml.matchAll(pattern)].map(match => match[2] ?? '');
}

function buildClientXml(client: Invoice['client']): string {
  return listContents(buildXml({client}), 'CessionarioCommittente').join();
}

describe('text', () => {
  test('replaces typographic characters in the note', () => {
    expect(listContents(buildXml({note: '“Alba” – fine…'}, ORDINARIO), 'Causale')).toEqual([
      '&quot;Alba&quot; - fine...',
    ]);
  });

  test('converts and escapes the client’s name', () => {
    const xml = buildClientXml(buildClientDetails({name: 'R&D › <Łódź>'}));
    expect(listContents(xml, 'Denominazione')).toEqual(['R&amp;D &gt; &lt;Lódz&gt;']);
  });

  test('removes a control character from a description', () => {
    const xml = buildXml({lines: [buildLine({description: 'Lo\u0002go'})]}, ORDINARIO);
    expect(listContents(xml, 'Descrizione')).toEqual(['Logo']);
  });

  test('splits a long note into parts of at most 200 characters', () => {
    const parts = listContents(
      buildXml({note: `${'a'.repeat(150)} ${'b'.repeat(250)}`}, ORDINARIO),
      'Causale',
    );
    expect(parts.map(part => part.length)).toEqual([150, 200, 50]);
  });
});

describe('client', () => {
  test.each([
    [
      'a typed code in upper case',
      buildClientDetails({sdiCode: 'abc1234', pec: 'a@pec.example'}),
      ['ABC1234'],
    ],
    [
      'a PEC',
      buildClientDetails({sdiCode: '', pec: 'a@pec.example'}),
      ['0000000', 'a@pec.example'],
    ],
    ['a private person', buildPersonDetails(), ['0000000']],
    ['a foreign client', buildForeignDetails(), ['XXXXXXX']],
    ['San Marino', buildForeignDetails({country: 'SM'}), ['2R4GTO8']],
  ])('routes to %s', (_label, client, expectedValues) => {
    expect(listContents(buildXml({client}), 'CodiceDestinatario', 'PECDestinatario')).toEqual(
      expectedValues,
    );
  });

  test('identifies a person by an upper-case codice fiscale alone', () => {
    const xml = buildClientXml(buildPersonDetails({vatOrCf: 'bncgli85m41f205b'}));
    expect(listContents(xml, 'IdCodice', 'CodiceFiscale')).toEqual(['BNCGLI85M41F205B']);
  });

  test('moves a foreign postcode to the street and omits the province', () => {
    const xml = buildClientXml(buildForeignDetails({province: 'Berlin'}));
    expect(listContents(xml, 'Indirizzo', 'CAP', 'Provincia')).toEqual([
      'Musterstraße 5, 10115',
      '00000',
    ]);
  });

  test.each([
    ['DE', 'DE123456788', '123456788'],
    ['GR', 'EL123456783', '123456783'],
    ['SM', 'SM12345', '12345'],
    ['FR', '', '99999999999'],
    ['SA', '', '99999999999'],
  ])('identifies a client in %s with the tax number %j as %s', (country, vatOrCf, expectedCode) => {
    const xml = buildClientXml(buildForeignDetails({country, vatOrCf}));
    expect(listContents(xml, 'IdPaese', 'IdCodice')).toEqual([country, expectedCode]);
  });

  test('tags the lines for an EU business as reverse charge', () => {
    expect(listContents(buildXml({client: buildForeignDetails()}), 'TipoDato')).toEqual([
      'INVCONT',
    ]);
  });
});

describe('amounts', () => {
  test('writes no summary for a rate that no line uses', () => {
    const xml = buildXml({lines: [buildLine({qty: 5, unitCents: 195, vatRate: 0})]}, ORDINARIO);
    expect(listContents(xml, 'ImponibileImporto')).toEqual(['9.75']);
  });

  test('writes the quantity with every decimal that the line total uses', () => {
    const xml = buildXml({lines: [buildLine({qty: 0.6658, unitCents: 4865})]});
    expect(listContents(xml, 'Quantita', 'PrezzoUnitario', 'PrezzoTotale')).toEqual([
      '0.6658',
      '48.65',
      '32.39',
    ]);
  });

  test('writes a discount as a positive quantity at a negative price', () => {
    const xml = buildXml({lines: [buildLine({unitCents: -1000})]});
    expect(listContents(xml, 'Quantita', 'PrezzoUnitario')).toEqual(['1.00', '-10.00']);
  });

  test('keeps the sign of each summary', () => {
    const xml = buildXml(
      {lines: [buildLine(), buildLine({unitCents: -1000, vatRate: 0.1})]},
      ORDINARIO,
    );
    expect(listContents(xml, 'ImponibileImporto', 'Imposta')).toEqual([
      '1000.00',
      '220.00',
      '-10.00',
      '-1.00',
    ]);
  });

  test('includes the bollo line in the summary', () => {
    expect(listContents(buildXml({}), 'PrezzoTotale', 'ImponibileImporto')).toEqual([
      '1000.00',
      '2.00',
      '1002.00',
    ]);
  });

  test.each([
    [true, '1002.00'],
    [false, '1000.00'],
  ])('declares the bollo when isBolloRecharged is %s', (isBolloRecharged, expectedTotal) => {
    const xml = buildXml({isBolloRecharged});
    expect(listContents(xml, 'BolloVirtuale', 'ImportoTotaleDocumento')).toEqual([
      'SI',
      expectedTotal,
    ]);
  });

  test('asks for payment net of the ritenuta', () => {
    const xml = buildXml({lines: [buildLine({qty: 2})], withholdingRate: 0.2}, ORDINARIO);
    expect(
      listContents(xml, 'ImportoRitenuta', 'ImportoTotaleDocumento', 'ImportoPagamento'),
    ).toEqual(['400.00', '2440.00', '2040.00']);
  });

  test.each([
    [0.2, ['200.00', '20.00', 'A']],
    [0.04, ['40.00', '4.00', 'W']],
    [0.115, ['115.00', '11.50', 'R']],
    [0.046, ['46.00', '4.60', 'R']],
  ])('writes a ritenuta of %s on €1,000 as %j', (withholdingRate, expectedValues) => {
    const xml = buildXml({withholdingRate}, ORDINARIO);
    expect(listContents(xml, 'ImportoRitenuta', 'AliquotaRitenuta', 'CausalePagamento')).toEqual(
      expectedValues,
    );
  });

  test('itemizes the rivalsa as TC22', () => {
    const xml = buildXml({hasRivalsa: true});
    expect(listContents(xml, 'TipoCassa', 'ImportoContributoCassa', 'ImponibileCassa')).toEqual([
      'TC22',
      '40.00',
      '1000.00',
    ]);
  });
});

describe('credit note', () => {
  const invoice = buildIssuedInvoice({hasRivalsa: true}, ORDINARIO);
  const xml = buildFatturaXml(buildIssuedCreditNote(invoice, 5000), TRANSMISSION);

  test('is a TD04 with positive summaries', () => {
    expect(listContents(xml, 'TipoDocumento', 'ImponibileImporto', 'Imposta')).toEqual([
      'TD04',
      '52.00',
      '11.44',
    ]);
  });

  test('refers to the credited invoice', () => {
    const reference = listContents(xml, 'DatiFattureCollegate').join();
    expect(listContents(reference, 'IdDocumento', 'Data')).toEqual(['1/2026', '2026-10-14']);
  });
});
