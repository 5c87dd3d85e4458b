import englishNames from 'i18n-iso-countries/langs/en.json';
import italianNames from 'i18n-iso-countries/langs/it.json';
import type {Locale} from '../locale';
import {filterByQuery, sortByName} from './search';

const COUNTRY_NAMES: Record<Locale, Record<string, string | string[]>> = {
  en: englishNames.countries,
  it: italianNames.countries,
};

const EU_COUNTRY_CODES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');

export function isCountryCode(code: string): boolean {
  return code in COUNTRY_NAMES.en;
}

export function isEuCountry(code: string): boolean {
  return EU_COUNTRY_CODES.includes(code);
}

/** The main name comes first, then aliases such as "UK". */
function listCountryNames(code: string, locale: Locale): string[] {
  return [COUNTRY_NAMES[locale][code] ?? []].flat();
}

export function getCountryName(code: string, locale: Locale): string {
  return listCountryNames(code, locale)[0] ?? code;
}

/** Matches every name in either language. Sorted by the name in `locale`, an exact alias first. */
export function searchCountries(locale: Locale, query: string): {code: string; name: string}[] {
  const matches = filterByQuery(
    Object.keys(COUNTRY_NAMES[locale]),
    code => [...listCountryNames(code, 'en'), ...listCountryNames(code, 'it')].join(' '),
    query,
  ).map(code => ({code, name: getCountryName(code, locale)}));
  const isQuery = (alias: string) => alias.toLowerCase() === query.toLowerCase();
  return sortByName(
    matches,
    ({code, name}) => listCountryNames(code, 'en').find(isQuery) ?? name,
    query,
  );
}
