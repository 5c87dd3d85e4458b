import {createInstance} from 'i18next';
import type {Locale} from '../../domain/locale';
import {en} from './en';
import {it} from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(locale: Locale) {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    resources: {en: {translation: en}, it: {translation: it}},
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
