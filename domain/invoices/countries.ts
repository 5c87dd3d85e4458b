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

export function getCountryName(code: string, locale: Locale): string {
  const names = COUNTRY_NAMES[locale][code];
  return (Array.isArray(names) ? names[0] : names) ?? code;
}

/** Matches the name in either language. Sorted by the name in `locale`. */
export function searchCountries(locale: Locale, query: string): {code: string; name: string}[] {
  const matches = filterByQuery(
    Object.keys(COUNTRY_NAMES[locale]),
    code => `${getCountryName(code, 'en')} ${getCountryName(code, 'it')}`,
    query,
  ).map(code => ({code, name: getCountryName(code, locale)}));
  return sortByName(matches, country => country.name, query);
}
