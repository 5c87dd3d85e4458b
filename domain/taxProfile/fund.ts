import type {YearSettings} from './taxProfile';

/** The user chooses among three funds; the record stores the choice in two fields. */
export const FUNDS = ['separata', 'artigiano', 'commerciante'] as const;

export type Fund = (typeof FUNDS)[number];

export function getFund({inpsFund, artcomCategory}: YearSettings): Fund {
  return inpsFund === 'separata' ? inpsFund : artcomCategory;
}

export function toFundSettings(fund: Fund): Partial<YearSettings> {
  return fund === 'separata' ? {inpsFund: fund} : {inpsFund: 'artcom', artcomCategory: fund};
}
