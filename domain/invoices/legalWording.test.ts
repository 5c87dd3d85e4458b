import {
  buildForeignDetails,
  buildIssuedInvoice,
  buildPersonDetails,
} from '../../test/factories/invoices';
import {getLegalReference, listRegimeStatements} from './legalWording';

test('cites L. 190/2014 alone until 2026', () => {
  expect(getLegalReference(buildIssuedInvoice({date: '2026-12-31'}), 'N2.2')).toBe(
    'Regime forfetario, art. 1, commi 54-89, L. 190/2014',
  );
});

test('cites the consolidated code from 2027', () => {
  expect(getLegalReference(buildIssuedInvoice({date: '2027-01-01'}), 'N2.2')).toContain(
    'D.Lgs. 117/2026',
  );
});

test.each([
  ['DE', /^Inversione contabile/],
  ['US', /^Operazione non soggetta/],
])('annotates a service to a business in %s', (country, expectedText) => {
  expect(
    getLegalReference(buildIssuedInvoice({client: buildForeignDetails({country})}), 'N2.1'),
  ).toMatch(expectedText);
});

test.each([
  ['N1', 'DE'],
  ['N2.1', 'DE'],
  ['N2.1', 'US'],
  ['N2.2', 'DE'],
  ['N4', 'DE'],
])('keeps the reference for %s in %s within 100 characters', (natura, country) => {
  const invoice = buildIssuedInvoice({date: '2027-01-01', client: buildForeignDetails({country})});
  expect(getLegalReference(invoice, natura)?.length).toBeLessThanOrEqual(100);
});

test('mentions no ritenuta to a private person', () => {
  expect(
    listRegimeStatements(buildIssuedInvoice({client: buildPersonDetails()})).join(),
  ).not.toContain('ritenuta');
});
