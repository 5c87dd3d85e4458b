import {searchCountries} from './countries';

describe('searchCountries', () => {
  it('lists a name that starts with the query first', () => {
    expect(searchCountries('en', 'ger').map(({code}) => code)).toEqual(['DE', 'DZ', 'NE', 'NG']);
  });

  it('finds a country by its name in the other language', () => {
    expect(searchCountries('en', 'svizzera')).toEqual([{code: 'CH', name: 'Switzerland'}]);
  });
});
