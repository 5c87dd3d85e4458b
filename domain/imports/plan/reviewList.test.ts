import {buildImportContext, buildRow, buildStatementFile} from '../../../test/factories/imports';
import {buildImportPlan} from './buildImportPlan';
import {createItemFilter, listSimilarItems} from './reviewList';

const plan = buildImportPlan(
  [
    buildStatementFile([
      buildRow('2026-04-23', -3_00, {description: 'POS 23/04 Caffè Centrale'}),
      buildRow('2026-04-22', -4_00, {description: 'POS 22/04 CAFFE CENTRALE'}),
      buildRow('2026-04-21', -500_00, {description: 'Giroconto'}),
    ]),
  ],
  buildImportContext(),
);

test('finds items by words in any order, without accents', () => {
  expect(createItemFilter()(plan.items, 'all', 'centrale caffe')).toHaveLength(2);
});

test('filters the items that have a suggestion', () => {
  expect(createItemFilter()(plan.items, 'suggested', '')).toMatchObject([{cashCents: -500_00}]);
});

test('treats rows that differ only in their date as similar', () => {
  expect(listSimilarItems(plan.items, plan.items[0]!)).toHaveLength(2);
});
