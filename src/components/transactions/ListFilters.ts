import type {IsoMonth} from '../../../domain/dates/isoDate';

export const TYPE_FILTERS = ['all', 'income', 'expense'] as const;

export interface ListFilters {
  month: IsoMonth;
  typeFilter: (typeof TYPE_FILTERS)[number];
  /** A search ignores `month`. */
  isSearching: boolean;
}
