import type {TFunction} from 'i18next';
import type {Period} from '../../../domain/accountant/period';
import {getQuarter, getYear} from '../../../domain/dates/isoDate';

export function formatQuarter(t: TFunction, {periodFrom}: Period): string {
  return t('accountant.quarter', {quarter: getQuarter(periodFrom), year: getYear(periodFrom)});
}
