import type {Locale} from '../locale';
import {toSearchText} from '../text/toSearchText';
import type {Fund} from './fund';
import {
  ARTIGIANO_OCCUPATIONS,
  COMMERCIANTE_OCCUPATIONS,
  HEALTH_SERVICE_IDS,
  IDS_WITHOUT_ISA,
  SEPARATA_OCCUPATIONS,
  type OccupationRow,
} from './occupationTable';

export interface Occupation {
  id: string;
  name: Record<Locale, string>;
  /** ATECO 2025. */
  atecoCode: string;
  coefficient: number;
  hasIsa: boolean;
  usualFund: Fund;
  /** Health services to private persons must not be invoiced through the SdI. */
  isHealthService: boolean;
}

function toOccupations(rows: OccupationRow[], usualFund: Fund): Occupation[] {
  return rows.map(([id, en, it, atecoCode, coefficient]) => ({
    id,
    name: {en, it},
    atecoCode,
    coefficient,
    hasIsa: !IDS_WITHOUT_ISA.includes(id),
    usualFund,
    isHealthService: HEALTH_SERVICE_IDS.includes(id),
  }));
}

/** Professions with a cassa of their own are absent, because their contributions are not covered. */
const OCCUPATIONS = [
  ...toOccupations(SEPARATA_OCCUPATIONS, 'separata'),
  ...toOccupations(ARTIGIANO_OCCUPATIONS, 'artigiano'),
  ...toOccupations(COMMERCIANTE_OCCUPATIONS, 'commerciante'),
];

export function findOccupation(id: string | null): Occupation | null {
  return OCCUPATIONS.find(occupation => occupation.id === id) ?? null;
}

/** Searches both names and the ATECO code. A blank `query` returns every occupation. */
export function searchOccupations(query: string): Occupation[] {
  return OCCUPATIONS.filter(({name, atecoCode}) =>
    toSearchText(`${name.en} ${name.it} ${atecoCode}`).includes(toSearchText(query)),
  );
}
