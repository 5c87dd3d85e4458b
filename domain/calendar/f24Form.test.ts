import {
  buildExpense,
  buildPosition,
  buildSecondYearInput,
  getEntry,
} from '../../test/factories/tax';
import {buildCreditInput} from '../../test/factories/calendar';
import {computeRavvedimento} from '../tax/ravvedimento';
import type {TaxInput} from '../tax/taxContext';
import {buildF24Form, listF24Values, type F24Form} from './f24Form';

function buildForm(input: Partial<TaxInput>, entryId = '2027-06-30'): F24Form {
  const position = buildPosition(input);
  const entry = getEntry(position, entryId);
  return buildF24Form(entry, computeRavvedimento(position, entry));
}

function listSectionTexts({sections}: F24Form, name: string) {
  return sections
    .find(section => section.name === name)
    ?.lines.map(line => listF24Values(line).map(value => value.text));
}

test('gives an Erario line its code, rateazione, year and amount', () => {
  expect(listSectionTexts(buildForm(buildSecondYearInput()), 'erario')).toEqual([
    ['1792', '0101', '2026', '1560,00'],
    ['1790', '0101', '2027', '780,00'],
  ]);
});

test('gives an INPS line its causale, period and amount', () => {
  expect(listSectionTexts(buildForm(buildSecondYearInput()), 'inps')).toEqual([
    ['PXX', '01/2026', '12/2026', '8134,00'],
    ['PXX', '01/2027', '12/2027', '3253,54'],
  ]);
});

test('names a field that INPS supplies once for its section', () => {
  expect(buildForm(buildSecondYearInput()).sections[1]?.externalFields).toEqual(['inpsOfficeCode']);
});

test('puts a credit in its own column, without a sign', () => {
  const lines = buildForm(buildCreditInput()).sections.flatMap(section => section.lines);

  expect(lines.flatMap(listF24Values)).toContainEqual({field: 'credit', text: '500,00'});
});

test('follows a late tax row with its penalty and its interest', () => {
  // 30 days late: a penalty of 1.25%, and interest of 3.4% × 30 ÷ 365.
  const form = buildForm(buildSecondYearInput({today: '2027-07-30'}));

  expect(listSectionTexts(form, 'erario')?.slice(0, 3)).toEqual([
    ['1792', '0101', '2026', '1560,00'],
    ['8944', '2026', '19,50'],
    ['1944', '2026', '4,36'],
  ]);
});

test('keeps reverse-charge VAT out of the sections', () => {
  const transactions = [buildExpense('2026-08-03', 100_00, {isForeignService: true})];

  expect(buildForm({transactions}, '2026-11-16')).toMatchObject({
    sections: [],
    reverseChargeRows: [{amount: {amountCents: 22_00}}],
  });
});
