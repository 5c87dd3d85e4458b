import {buildRows, buildTextBox, buildTextBoxes} from '../../../../test/factories/textBoxes';
import {extractSupplier} from './extractSupplier';
import {groupRows} from './groupRows';

const BODY_LINES = ['VIA VERDI 3', 'P.IVA 12345678903', 'DESCRIZIONE|EURO', 'PANE|2,00'];

function extractFromHeader(headerLines: string[]): string | null {
  return extractSupplier(buildRows([...headerLines, ...BODY_LINES]));
}

test('prefers the trade name to the legal name below it', () => {
  expect(extractFromHeader(['BAR CENTRALE', 'ROSSI S.R.L.'])).toBe('Bar Centrale');
});

test('continues a generic first line with the name below it', () => {
  expect(extractFromHeader(['RISTORANTE', 'PIZZERIA', 'DA MARIO'])).toBe('Ristorante da Mario');
});

test('continues a first line that ends with the trade', () => {
  expect(extractFromHeader(['GRAND HOTEL', 'MIRAMARE'])).toBe('Grand Hotel Miramare');
});

test('continues a first line that ends with a preposition', () => {
  expect(extractFromHeader(['LA CASA DEL', 'COLORE'])).toBe('La Casa del Colore');
});

test('skips a greeting above the name', () => {
  expect(extractFromHeader(['Benvenuti da', 'OTTICA NERI'])).toBe('Ottica Neri');
});

test('skips the bank of a card slip', () => {
  expect(extractFromHeader(['BANCA POPOLARE DI LODI', 'OTTICA NERI'])).toBe('Ottica Neri');
});

test('does not take a branch number for a postcode', () => {
  expect(extractFromHeader(['ENI STATION 04512'])).toBe('Eni Station 04512');
});

test('omits the owner below a complete name', () => {
  expect(extractFromHeader(['SPORT BAR', 'DI BIANCHI LUCA'])).toBe('Sport Bar');
});

test('skips the acquirer and the card scheme of a card slip', () => {
  expect(extractFromHeader(['nexi', 'ACQUISTO MASTERCARD', 'OTTICA NERI'])).toBe('Ottica Neri');
});

test('removes an address from the line of the name', () => {
  expect(extractFromHeader(['BAR SPORT - VIA ROMA 3'])).toBe('Bar Sport');
});

test('keeps a name that starts like an address', () => {
  expect(extractFromHeader(['PIAZZA GRANDE'])).toBe('Piazza Grande');
});

test('ignores text beside the receipt', () => {
  const background = buildTextBox('GAZZETTA', {center: {x: 900, y: -24}});
  const boxes = [background, ...buildTextBoxes(['OTTICA NERI', ...BODY_LINES])];

  expect(extractSupplier(groupRows(boxes))).toBe('Ottica Neri');
});

test('corrects a misread trade', () => {
  expect(extractFromHeader(['FARHAC IA', 'SAN LUCA'])).toBe('Farmacia San Luca');
});

test('prefers the legal name to a logo', () => {
  const logo = buildTextBox('LUMlN', {center: {x: 0, y: -60}, height: 70});
  const boxes = [logo, ...buildTextBoxes(['LA LUCE DI CASA', 'LUMINA SPA', ...BODY_LINES])];

  expect(extractSupplier(groupRows(boxes))).toBe('Lumina S.p.A.');
});

test.each([
  ['** BAR R0MA **', 'Bar Roma'],
  ['ALFA S.r.1.', 'Alfa S.r.l.'],
  ['Poste ltaliane', 'Poste Italiane'],
  ['ALFASRL', 'Alfa S.r.l.'],
  ['BETA SNC DI ROSSI & C.', 'Beta S.n.c.'],
  ['TERME RESORT & SPA', 'Terme Resort & Spa'],
  ['GMP FORNITURE', 'GMP Forniture'],
  ["L'ANGOLO DEL PANE", "L'Angolo del Pane"],
])('formats %s as %s', (line, expectedName) => {
  expect(extractFromHeader([line])).toBe(expectedName);
});

test('returns null when the header is outside the photo', () => {
  expect(
    extractSupplier(buildRows(['DOCUMENTO COMMERCIALE', 'DESCRIZIONE', 'PANE|2,00'])),
  ).toBeNull();
});

test('keeps a centred name above a short left-aligned amount', () => {
  const rows = groupRows([
    buildTextBox('AUTOSTRADA DEI LAGHI', {center: {x: 200, y: 0}}),
    buildTextBox('PEDAGGIO 4,20', {center: {x: 0, y: 24}}),
  ]);

  expect(extractSupplier(rows)).toBe('Autostrada dei Laghi');
});

test('does not take the table of a bill for its supplier', () => {
  expect(extractSupplier(buildRows(['PRECONTO', 'TAVOLO 4', 'PIZZA|9,00']))).toBeNull();
});

test('returns null for text that is not a receipt', () => {
  expect(extractSupplier(buildRows(['Capitolo primo', 'Era una notte buia']))).toBeNull();
});
