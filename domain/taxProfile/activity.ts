import {atecoCodeSchema, listAtecoCoefficients} from './ateco';
import {findOccupation, searchOccupations, type Occupation} from './occupations';
import type {YearSettings} from './taxProfile';

/** A listed occupation, a typed ATECO code, or neither. */
export type Activity = Pick<YearSettings, 'occupationId' | 'atecoCode'>;

export const UNLISTED_ACTIVITY: Activity = {occupationId: null, atecoCode: null};

/** `atecoCode` is the normalized `query` if that has the form of a code, otherwise null. */
export function searchActivities(query: string): {
  atecoCode: string | null;
  occupations: Occupation[];
} {
  const atecoCode = atecoCodeSchema.safeParse(query).data ?? null;
  return {atecoCode, occupations: searchOccupations(atecoCode ?? query)};
}

/** Returns no coefficient for an unlisted activity, and several for an ambiguous ATECO code. */
export function listActivityCoefficients({occupationId, atecoCode}: Activity): readonly number[] {
  const occupation = findOccupation(occupationId);
  if (occupation) {
    return [occupation.coefficient];
  }
  return atecoCode ? listAtecoCoefficients(atecoCode) : [];
}

/** Returns the answers that `activity` suggests. A null coefficient is the user's to choose. */
export function getActivityPresets(activity: Activity) {
  const [coefficient = null, ...otherCoefficients] = listActivityCoefficients(activity);
  const occupationsOfCode = activity.atecoCode ? searchOccupations(activity.atecoCode) : [];
  const occupation = findOccupation(activity.occupationId) ?? occupationsOfCode[0];
  return {
    coefficient: otherCoefficients.length === 0 ? coefficient : null,
    hasIsa: occupation?.hasIsa ?? false,
    fund: occupation?.usualFund ?? null,
  };
}
