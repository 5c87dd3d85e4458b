import {searchCountries} from './countries';

describe('searchCountries', () => {
  test('lists a name that starts with the query first', () => {
    expect(searchCountries('en', 'ger').map(({code}) => code)).toEqual(['DE', 'DZ', 'NE', 'NG']);
  });

  test.each([
    ['UK', 'GB'],
    ['usa', 'US'],
    ['United States', 'US'],
  ])('lists the country known as %s first', (query, expectedCode) => {
    expect(searchCountries('en', query)[0]?.code).toBe(expectedCode);
  });

  test('finds a country by its name in the other language', () => {
    expect(searchCountries('en', 'svizzera')).toEqual([{code: 'CH', name: 'Switzerland'}]);
  });
});
