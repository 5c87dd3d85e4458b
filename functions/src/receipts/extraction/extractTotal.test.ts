import {buildRows, buildTextBox, buildTextBoxes} from '../../../../test/factories/textBoxes';
import {extractTotal} from './extractTotal';
import {groupRows} from './groupRows';

test.each([
  ['a documento commerciale', ['TOTALE COMPLESSIVO|12,40', 'di cui IVA|1,13'], 1240],
  ['an older scontrino', ['TOTALE EURO|18,00', 'CONTANTI|50,00', 'RESTO|32,00'], 1800],
  ['a card slip', ['ACQUISTO', 'AUT. 123456', 'IMPORTO EUR|43,20'], 4320],
  ['a fuel receipt', ['Litri|27,79', 'Prezzo|1,799 E/L', 'Importo|50,00 E'], 5000],
  ['a fuel receipt with a two-decimal price', ['Prezzo|1,80', 'Importo|50,00'], 5000],
  ['a fuel receipt printed on one line', ['Litri 27,79 Importo 50,00'], 5000],
  ['a taxi receipt', ['Importo corsa|21,00', 'Supplemento|3,50', 'Totale|24,50'], 2450],
  ['a train ticket', ['Partenza 08.35', 'Importo totale*: 49.90 E'], 4990],
  ['a motorway toll', ['PEDAGGIO E 7,30'], 730],
  ['a parking receipt', ['Dovuto|7,50', 'Inserito|10,00', 'Resto|2,50'], 750],
  ['a prepaid fuel receipt', ['INTRODOTTO|40,00', 'EROGATO|36,75'], 3675],
  ['a bilingual receipt', ['TOTALE COMPLESSIVO/GESAMTBETRAG|31,00'], 3100],
  ['a German receipt', ['Zwischensumme|20,00', 'Summe EUR|18,00'], 1800],
  [
    'an invoice',
    ['Totale imponibile|100,00', 'Totale IVA|22,00', 'Totale (IVA inclusa)|122,00'],
    12200,
  ],
])('reads the total of %s', (_layout, lines, expectedCents) => {
  expect(extractTotal(buildRows(lines))).toBe(expectedCents);
});

test.each([
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['12, 50', 1250],
  ['12|,50', 1250],
  ['1O,5O', 1050],
  ['EUR12.50', 1250],
])('parses the amount %s', (text, expectedCents) => {
  expect(extractTotal(buildRows([`TOTALE|${text}`]))).toBe(expectedCents);
});

test('tolerates recognition errors in the label', () => {
  expect(extractTotal(buildRows(['T0TALECOHPLESSTUO|7,20']))).toBe(720);
});

test('identifies a total with an illegible label by the payment below it', () => {
  expect(extractTotal(buildRows(['IUIAIF|18,00', 'CONTANTI|50,00', 'RESTO|32,00']))).toBe(1800);
});

test.each([
  ['the sum of the items', ['Primo|12,00', 'Dolce|6,50', 'Da saldare|18,50'], 1850],
  ['a subtotal and a charge', ['SUBTOTALE|24,00', 'Servizio|2,40', 'Conto|26,40'], 2640],
  ['the taxable amount and its VAT', ['Imponibile|50,00', 'IVA|11,00', 'Lordo|61,00'], 6100],
  ['the included VAT below it', ['Pranzo|9,00', 'Conto|22,00', 'Tassa|2,00'], 2200],
  ['the card payment', ['Pranzo|9,00', 'Conto|22,00', 'Bancomat|22,00'], 2200],
  ['the banknotes less the change', ['Sosta|6,40', 'Banconote|10,00', 'Credito|3,60'], 640],
  ['its currency', ['Litri|20,00', 'EURO|35,18'], 3518],
  ['a discount without a sign', ['Cena|30,00', 'Sconto soci|3,00', 'Conto EUR|27,00'], 2700],
  ['a discount with a trailing sign', ['Cena|30,00', 'Promo|3,00-', 'Conto EUR|27,00'], 2700],
])('identifies a total with an unknown label by %s', (_evidence, lines, expectedCents) => {
  expect(extractTotal(buildRows(lines))).toBe(expectedCents);
});

test('identifies a total without a label by its tall print', () => {
  const tallAmount = buildTextBox('35,10', {center: {x: 0, y: 60}, height: 36});
  const rows = groupRows([...buildTextBoxes(['Contactless', 'VENDITA']), tallAmount]);

  expect(extractTotal(rows)).toBe(3510);
});

test('does not mistake unlabelled cash below the total for the total', () => {
  expect(extractTotal(buildRows(['TOTALE|22,10', '30,00', 'RESTO|7,90']))).toBe(2210);
});

test('does not mistake a time for an amount', () => {
  expect(extractTotal(buildRows(['12/03/2025 18.25', 'EUR 4,20']))).toBe(420);
});

test('prefers the total to the subtotal before a discount', () => {
  expect(extractTotal(buildRows(['SUBTOTALE|80,00', 'SCONTO|-8,00', 'TOTALE|72,00']))).toBe(7200);
});

test.each([
  ['a service charge', ['Servizio 10%|5,00', 'Totale|55,00'], 5500],
  ['a discount', ['Sconto|-5,00', 'Totale|45,00'], 4500],
  ['a discount without a sign', ['Sconto|5,00', 'Totale|45,00'], 4500],
])('takes the second total after %s', (_adjustment, lines, expectedCents) => {
  expect(extractTotal(buildRows(['Cena|50,00', 'Totale|50,00', ...lines]))).toBe(expectedCents);
});

test('selects between two totals by the payment', () => {
  const lines = ['TOTALE|80,00', 'TOTALE EURO|72,00', 'CONTANTI|72,00'];

  expect(extractTotal(buildRows(lines))).toBe(7200);
});

test('keeps the exact total when the cash payment is rounded', () => {
  const lines = ['TOTALE COMPLESSIVO|9,98', 'Pagamento contante|10,00', 'Importo pagato|10,00'];

  expect(extractTotal(buildRows(lines))).toBe(998);
});

test('ignores the total of the discounts', () => {
  expect(extractTotal(buildRows(['TOTALE|4,00', 'TOTALE SCONTO|6,00']))).toBe(400);
});

test('ignores the equivalent in lire', () => {
  expect(extractTotal(buildRows(['TOTALE EURO|10,00', 'TOTALE L.|19.362,70']))).toBe(1000);
});

test('keeps the full total when a meal voucher pays part of it', () => {
  const lines = [
    'TOTALE COMPLESSIVO|15,00',
    'Pagamento contante|7,00',
    'Ticket|8,00',
    'Importo pagato|7,00',
  ];

  expect(extractTotal(buildRows(lines))).toBe(1500);
});

test('keeps the full total when a gift card pays part of it', () => {
  const lines = [
    'TOTALE|90,00',
    'Regalo di Natale|50,00',
    'Bancomat|40,00',
    'Importo pagato|40,00',
  ];

  expect(extractTotal(buildRows(lines))).toBe(9000);
});

test('subtracts the change from the amount that a ticket machine calls paid', () => {
  expect(extractTotal(buildRows(['Tariffa|4,20', 'Pagato|5,00', 'Resto|0,80']))).toBe(420);
});

test('keeps a total in euros that is also converted to another currency', () => {
  expect(extractTotal(buildRows(['TOTALE EURO|20,00', 'Totale CHF|19,10']))).toBe(2000);
});

test('corrects a misread total from the items and the payment', () => {
  const lines = [
    'TONER|36,28',
    'TOTALE COMPLESSIVO|36,23',
    'CONTANTE|40,00',
    'RESTO|3,72',
    'IMPORTO PAGATO|36,28',
  ];

  expect(extractTotal(buildRows(lines))).toBe(3628);
});

test('reads an amount that is printed below its label', () => {
  expect(extractTotal(buildRows(['IMPORTO', 'EUR 15,00']))).toBe(1500);
});

test('finds the total when curled paper shifts the amounts by a row', () => {
  expect(extractTotal(buildRows(['PIZZA', 'ACQUA|9,00', 'TOTALE|2,00', '11,00']))).toBe(1100);
});

test.each([
  ['no amount has a label', ['PANE|2,00', 'LATTE|1,50']],
  ['only a repeated item is legible', ['PIZZA|8,00', 'PIZZA|8,00']],
  ['only items priced in euros are legible', ['PANE|EUR 2,00', 'LATTE|EUR 1,50']],
  ['only an item adjoins the total’s label', ['MENU|16,90', '1,50', 'TOTALE']],
  ['only the cash tendered is legible', ['CONTANTI|50,00']],
  ['only the subtotal is legible', ['SUBTOTALE|64,50']],
  ['the only figure is a percentage', ['TOTALE|10,00%']],
  ['the only figure is a unit price', ['Prezzo E/L|1,80']],
  ['the only label is a column heading', ['DESCRIZIONE|IMPORTO', '3,50']],
  ['items and payment contradict the total', ['CENA|89,00', 'TOTALE|9,00', 'CONTANTI|89,00']],
  ['two readings conflict', ['TOTALE COMPLESSIVO|36,23', 'IMPORTO PAGATO|36,28']],
  ['the currency is not the euro', ['TOTALE|CHF|24,50']],
  ['a foreign currency follows the amount', ['TOTAL|24.50 GBP']],
  ['a foreign currency heads the amounts', ['Artikel|CHF', 'TOTALE|11.70']],
  ['the document refunds a sale', ['emesso per RESO MERCE', 'TOTALE COMPLESSIVO|20,00']],
  ['only the payment names a foreign currency', ['TOTAL|7.05', 'Card GBP|7.05']],
  ['the total is negative', ['TOTALE|-24,50']],
  ['the document cancels a sale', ['emesso per ANNULLAMENTO', 'TOTALE COMPLESSIVO|20,00']],
])('returns null when %s', (_reason, lines) => {
  expect(extractTotal(buildRows(lines))).toBeNull();
});
