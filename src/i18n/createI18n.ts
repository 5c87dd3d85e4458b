import {createInstance, type FormatterModule} from 'i18next';
import type {Locale} from '../../domain/locale';
import {formatCount} from '../../domain/money/formatAmount';
import {en} from './en';
import {it} from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Groups the digits of every `count`. It replaces i18next's formatter, which depends on Intl. */
const countFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, locale, options) =>
    options?.interpolationkey === 'count' ? formatCount(value, locale as Locale) : value,
};

export function createI18n(locale: Locale) {
  const i18n = createInstance().use(countFormatter);
  void i18n.init({
    lng: locale,
    resources: {en: {translation: en}, it: {translation: it}},
    initAsync: false,
    interpolation: {
      alwaysFormat: true,
      // React Native renders text, never markup.
      escapeValue: false,
    },
  });
  return i18n;
}
