import {
  buildImportContext,
  buildInvoiceFile,
  buildIssuedDocument,
  buildRow,
  buildStatementFile,
} from '../../../test/factories/imports';
import {buildTaxProfile} from '../../../test/factories/tax';
import type {ParsedFile} from '../parsedFile';
import {buildImportPlan} from './buildImportPlan';
import {setAction, setCategory, setPaidDate, setRates} from './itemActions';
import {buildImportChanges, previewImport} from './previewImport';

const STATEMENT = buildStatementFile([buildRow('2026-04-20', 10_000_00)]);

function startReview(file: ParsedFile, profile = buildTaxProfile()) {
  const context = buildImportContext({profile});
  const {items} = buildImportPlan([file], context);
  return {context, items, ids: new Set(items.map(({id}) => id))};
}

describe('the target', () => {
  test('grows by the €390 of tax and €2,033 of INPS on €10,000 of income', () => {
    const {items, context} = startReview(STATEMENT);

    expect(previewImport(items, context)).toMatchObject({
      targetBeforeCents: 0,
      targetAfterCents: 2423_00,
    });
  });

  test('stays the same when the income itemises the opening figure', () => {
    const openingFigures = {cutoffDate: '2026-10-01', currentYear: {revenueCents: 10_000_00}};
    const {items, context} = startReview(STATEMENT, buildTaxProfile({openingFigures}));

    expect(previewImport(items, context).targetChangeCents).toBe(0);
  });

  test('reports how much of the opening figure the income replaces', () => {
    const openingFigures = {cutoffDate: '2026-10-01', currentYear: {revenueCents: 12_000_00}};
    const {items, context} = startReview(STATEMENT, buildTaxProfile({openingFigures}));

    expect(previewImport(items, context).replacedOpeningCents).toBe(10_000_00);
  });

  test('ignores an excluded row', () => {
    const {items, ids, context} = startReview(STATEMENT);

    expect(previewImport(setAction(items, ids, 'exclude'), context).targetAfterCents).toBe(0);
  });
});

describe('a credit under regime ordinario', () => {
  const {items, ids, context} = startReview(
    buildStatementFile([buildRow('2026-04-20', 1020_00)]),
    buildTaxProfile({regime: 'ordinario'}),
  );

  test('cannot be confirmed without rates', () => {
    expect(() => buildImportChanges(items, context)).toThrow('1 credits have no rates');
  });

  test('is grossed up by its VAT and ritenuta rates', () => {
    const ratedItems = setRates(items, ids, {vatRate: 0.22, withholdingRate: 0.2});

    expect(buildImportChanges(ratedItems, context).transactions).toMatchObject([
      {amountCents: 1220_00, vatCents: 220_00, withholdingCents: 200_00},
    ]);
  });

  test('refuses a ritenuta of 100%', () => {
    expect(() => setRates(items, ids, {vatRate: 0, withholdingRate: 1})).toThrow(
      'withholdingRate must be below 1',
    );
  });
});

test('applies an expense category to the expenses of a mixed selection only', () => {
  const {items, ids} = startReview(
    buildStatementFile([buildRow('2026-04-21', 50_00), buildRow('2026-04-20', -9_00)]),
  );

  expect(setCategory(items, ids, 'software')).toMatchObject([
    {category: 'services'},
    {category: 'software'},
  ]);
});

test('records no income for an invoice that is marked unpaid', () => {
  const {items, ids, context} = startReview(buildInvoiceFile(buildIssuedDocument()));

  expect(
    previewImport(
      setPaidDate(items, ids, () => null),
      context,
    ),
  ).toMatchObject({
    invoiceCount: 1,
    transactionCount: 0,
  });
});

test('shows an invoice as unpaid once the row that pays it is excluded', () => {
  const files = [
    buildInvoiceFile(buildIssuedDocument()),
    buildStatementFile([buildRow('2026-04-20', 1000_00)]),
  ];
  const {items} = buildImportPlan(files, buildImportContext());

  expect(setAction(items, new Set([items[0]!.id]), 'exclude')).toMatchObject([
    {kind: 'row', action: 'exclude'},
    {kind: 'issued', action: 'add', paidDate: null},
  ]);
});
