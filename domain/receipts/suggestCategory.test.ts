import {createCategorySuggester} from './suggestCategory';

test.each([
  ['Caffè Centrale S.n.c.', 'meals'],
  ['UBER EATS', 'meals'],
  ['UBER *TRIP', 'travel'],
  ['PAGAMENTO POS TRENITALIA 12/03', 'travel'],
  ['Q8 Easy', 'vehicle'],
  ['Stazione di Servizio Nord', 'vehicle'],
  ['Adobe Systems', 'software'],
  ['Farmacia Comunale', 'nonDeductible'],
])('suggests for %s the category %s', (supplier, expectedCategory) => {
  expect(createCategorySuggester([])(supplier)).toBe(expectedCategory);
});

test('does not match a keyword inside another word', () => {
  expect(createCategorySuggester([])('Barbieri Timbri')).toBeNull();
});

test('prefers an earlier choice to a keyword', () => {
  const suggestCategory = createCategorySuggester([
    {date: '2026-03-01', counterparty: 'Bar Sport', category: 'entertainment'},
  ]);

  expect(suggestCategory('Bar Sport')).toBe('entertainment');
});

test('takes the latest of several earlier choices', () => {
  const suggestCategory = createCategorySuggester([
    {date: '2026-05-01', counterparty: 'Rossi', category: 'materials'},
    {date: '2026-03-01', counterparty: 'Rossi', category: 'equipment'},
  ]);

  expect(suggestCategory('Rossi')).toBe('materials');
});

test('recognizes a supplier whatever its case, spacing and legal form', () => {
  const suggestCategory = createCategorySuggester([
    {date: '2026-03-01', counterparty: 'Alfa Forniture S.r.l.', category: 'materials'},
  ]);

  expect(suggestCategory('ALFAFORNITURE SRL')).toBe('materials');
});

test('ignores income from the same counterparty', () => {
  const suggestCategory = createCategorySuggester([
    {date: '2026-03-01', counterparty: 'Rossi', category: 'services'},
  ]);

  expect(suggestCategory('Rossi')).toBeNull();
});

test('suggests nothing for an empty supplier', () => {
  const suggestCategory = createCategorySuggester([
    {date: '2026-03-01', counterparty: '', category: 'travel'},
  ]);

  expect(suggestCategory('')).toBeNull();
});
