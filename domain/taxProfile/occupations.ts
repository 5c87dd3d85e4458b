import type {Locale} from '../locale';
import {toSearchText} from '../text/toSearchText';
import type {Fund} from './fund';
import {
  ARTIGIANO_OCCUPATIONS,
  COMMERCIANTE_OCCUPATIONS,
  HEALTH_SERVICE_IDS,
  IDS_WITHOUT_ISA,
  KEYWORDS_BY_ID,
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

/** Returns the occupations whose names, keywords or ATECO code contain every word of `query`. */
export function searchOccupations(query: string): Occupation[] {
  const words = toSearchText(query).split(/\s+/);
  return OCCUPATIONS.filter(({id, name, atecoCode}) => {
    const text = toSearchText([name.en, name.it, atecoCode, KEYWORDS_BY_ID[id]].join(' '));
    return words.every(word => text.includes(word));
  });
}
