import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {ATECO_GROUPS} from './atecoGroups';

/** L. 190/2014, annex 4. */
export const COEFFICIENT_GROUPS = [
  {id: 'trade', coefficient: 0.4},
  {id: 'streetTrade', coefficient: 0.54},
  {id: 'agents', coefficient: 0.62},
  {id: 'other', coefficient: 0.67},
  {id: 'professional', coefficient: 0.78},
  {id: 'construction', coefficient: 0.86},
] as const;

const OTHER_ACTIVITIES_COEFFICIENT = 0.67;

/** Turns "62.10.00", "621000", "62 10 00" and "ATECO K 62,10" into dotted digits. */
function normalizeAtecoCode(text: string): string {
  return text
    .replace(/[\s.,:/-]/g, '')
    .replace(/^(?:codice)?(?:ateco)?[a-v]?/i, '')
    .replace(/(\d\d)(?=\d)/g, '$1.');
}

/** Normalizes a typed ATECO code of four to six digits. It does not check that the code exists. */
export const atecoCodeSchema = z
  .string()
  .overwrite(normalizeAtecoCode)
  .regex(/^(?!00)\d\d\.\d\d(?:\.\d\d?)?$/, withErrorCode('atecoCodeInvalid'));

/**
 * Returns the coefficients of an ATECO 2025 code, by its longest listed prefix. With several, the
 * user chooses: the law follows the activity's ATECO 2007 code, and the new code merged several.
 */
export function listAtecoCoefficients(atecoCode: string): readonly number[] {
  const digits = atecoCode.replace(/\D/g, '');
  for (let length = digits.length; length > 0; length--) {
    const prefix = digits.slice(0, length);
    const group = ATECO_GROUPS.find(({prefixes}) => prefixes.split(' ').includes(prefix));
    if (group) {
      return group.coefficients;
    }
  }
  return [OTHER_ACTIVITIES_COEFFICIENT];
}
