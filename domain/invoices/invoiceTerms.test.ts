import {
  buildForeignDetails,
  buildInvoice,
  buildInvoiceContext,
  buildIssuedInvoice,
  buildLine,
  buildPersonDetails,
} from '../../test/factories/invoices';
import type {Invoice} from './invoice';
import {getInvoiceTotals} from './invoiceTerms';

const FORFETTARIO = buildInvoiceContext();
const ORDINARIO = buildInvoiceContext({regime: 'ordinario'});

function getTotals(overrides: Partial<Invoice>, context = FORFETTARIO) {
  return getInvoiceTotals(buildInvoice(overrides), context);
}

describe('bollo', () => {
  test('is added to a forfettario invoice of €100', () => {
    expect(getTotals({lines: [buildLine({unitCents: 10_000})]}).totalCents).toBe(10_200);
  });

  test.each([
    [7747, false],
    [7748, true],
  ])('on %i cents is due: %s', (unitCents, isDue) => {
    expect(getTotals({lines: [buildLine({unitCents})]}).hasBollo).toBe(isDue);
  });

  test('stays due when it is not recharged', () => {
    expect(getTotals({isBolloRecharged: false})).toMatchObject({
      hasBollo: true,
      totalCents: 100_000,
    });
  });

  test('counts the rivalsa towards its threshold', () => {
    expect(getTotals({lines: [buildLine({unitCents: 7500})], hasRivalsa: true}).hasBollo).toBe(
      true,
    );
  });

  test('is due on the exempt part of an invoice with VAT', () => {
    const lines = [buildLine(), buildLine({unitCents: 8000, vatRate: 0})];
    expect(getTotals({lines}, ORDINARIO).totalCents).toBe(130_200);
  });
});

describe('rivalsa and ritenuta', () => {
  test('applies VAT and ritenuta to the rivalsa', () => {
    expect(getTotals({hasRivalsa: true, withholdingRate: 0.2}, ORDINARIO)).toMatchObject({
      rivalsaCents: 4000,
      vatCents: 22_880,
      withholdingCents: 20_800,
      payableCents: 106_080,
    });
  });

  test('adds no rivalsa outside gestione separata', () => {
    expect(
      getTotals({hasRivalsa: true}, buildInvoiceContext({inpsFund: 'artcom'})).rivalsaCents,
    ).toBe(0);
  });

  test('withholds nothing under regime forfettario', () => {
    expect(getTotals({withholdingRate: 0.2}).withholdingCents).toBe(0);
  });

  test.each([
    ['private', buildPersonDetails()],
    ['foreign', buildForeignDetails()],
  ])('withholds nothing for a %s client', (_label, client) => {
    expect(getTotals({client, withholdingRate: 0.2}, ORDINARIO).withholdingCents).toBe(0);
  });
});

describe('VAT', () => {
  test('is rounded once for each rate', () => {
    const lines = Array.from({length: 10}, () => buildLine({unitCents: 25}));
    expect(getTotals({lines}, ORDINARIO).vatCents).toBe(55);
  });

  test('is never charged under regime forfettario', () => {
    expect(getTotals({}).vatSummaries).toMatchObject([{vatRate: 0, natura: 'N2.2', vatCents: 0}]);
  });

  test.each([
    ['an EU business', buildForeignDetails(), {vatRate: 0, natura: 'N2.1'}],
    [
      'a US business',
      buildForeignDetails({country: 'US', vatOrCf: ''}),
      {vatRate: 0, natura: 'N2.1'},
    ],
    ['an EU business without a VAT number', buildForeignDetails({vatOrCf: ''}), {vatRate: 0.22}],
    [
      'an EU business with a dash as VAT number',
      buildForeignDetails({vatOrCf: '-'}),
      {vatRate: 0.22},
    ],
    ['an EU consumer', buildPersonDetails({country: 'FR'}), {vatRate: 0.22}],
  ])('follows the place of supply for %s', (_label, client, expectedTreatment) => {
    expect(getTotals({client}, ORDINARIO).lines).toMatchObject([expectedTreatment]);
  });
});

test('rounds a line with a fractional quantity half up', () => {
  expect(getTotals({lines: [buildLine({qty: 1.005, unitCents: 100})]}).subtotalCents).toBe(101);
});

test('counts incomplete and oversized lines as zero', () => {
  const lines = [buildLine(), buildLine({unitCents: null}), buildLine({qty: 1e15})];
  expect(getTotals({lines}).subtotalCents).toBe(100_000);
});

test('keeps the totals of an issued invoice after a change of regime', () => {
  expect(getInvoiceTotals(buildIssuedInvoice(), ORDINARIO).totalCents).toBe(100_200);
});
