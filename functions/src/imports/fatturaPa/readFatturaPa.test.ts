import {buildFatturaPaXml} from '../../../../test/factories/importFiles';
import {readFatturaPa} from './readFatturaPa';

const BOLLO_XML = '<DatiBollo><BolloVirtuale>SI</BolloVirtuale></DatiBollo>';

function readDocument(overrides?: Parameters<typeof buildFatturaPaXml>[0]) {
  return readFatturaPa(Buffer.from(buildFatturaPaXml(overrides)))[0];
}

function buildWithholdingXml(type: string, amount: string): string {
  return `<DatiRitenuta><TipoRitenuta>${type}</TipoRitenuta><ImportoRitenuta>${amount}</ImportoRitenuta>
    <AliquotaRitenuta>20.00</AliquotaRitenuta></DatiRitenuta>`;
}

test('reads the totals in cents', () => {
  expect(readDocument()).toMatchObject({
    taxableCents: 100_000,
    vatCents: 22_000,
    totalCents: 122_000,
  });
});

test('keeps the leading zero of a partita IVA', () => {
  expect(readDocument()?.customer.vatNumber).toBe('01234567897');
});

test('honours the declared encoding', () => {
  const xml = buildFatturaPaXml({encoding: 'ISO-8859-1', customerName: 'Società'});

  expect(readFatturaPa(Buffer.from(xml, 'latin1'))[0]?.customer.name).toBe('Società');
});

test('resolves character references', () => {
  expect(readDocument({customerName: 'Caff&#232; &amp; C.'})?.customer.name).toBe('Caffè & C.');
});

test('leaves a social security withholding out of the ritenuta', () => {
  const generalDataXml =
    buildWithholdingXml('RT01', '200.00') + buildWithholdingXml('RT04', '85.00');

  expect(readDocument({generalDataXml})?.withholdingCents).toBe(20_000);
});

test('adds a bollo that only the stated total includes', () => {
  const generalDataXml = `${BOLLO_XML}<ImportoTotaleDocumento>1222.00</ImportoTotaleDocumento>`;

  expect(readDocument({generalDataXml})?.totalCents).toBe(122_200);
});

test('does not add a bollo that the supplier bears', () => {
  const generalDataXml = `${BOLLO_XML}<ImportoTotaleDocumento>1220.00</ImportoTotaleDocumento>`;

  expect(readDocument({generalDataXml})?.totalCents).toBe(122_000);
});

test('reads the VAT under split payment', () => {
  expect(readDocument({chargeability: 'S'})?.splitPaymentVatCents).toBe(22_000);
});

test('reads an invoice with negative amounts as a credit note', () => {
  expect(readDocument({taxable: '-100.00', vat: '-22.00'})).toMatchObject({
    isCreditNote: true,
    totalCents: 12_200,
  });
});

test('refuses an amount with a decimal comma, naming its element', () => {
  expect(() => readDocument({vat: '220,00'})).toThrow(
    expect.objectContaining({code: 'importInvoiceFieldInvalid', params: {field: 'Imposta'}}),
  );
});
