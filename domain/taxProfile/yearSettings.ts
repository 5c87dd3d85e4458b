import type {TaxProfile, YearSettings} from './taxProfile';

function sortByYear(entries: readonly YearSettings[]): YearSettings[] {
  return [...entries].sort((left, right) => left.fromYear - right.fromYear);
}

/** Returns the stored settings of `taxYear`. A year before the first entry uses that entry. */
export function getYearSettings(
  profile: Pick<TaxProfile, 'yearSettings'>,
  taxYear: number,
): YearSettings {
  return sortByYear(profile.yearSettings).reduce((selected, entry) =>
    entry.fromYear <= taxYear ? entry : selected,
  );
}

/** Applies `settings` from `settings.fromYear` on, and leaves earlier years as they were. */
export function applyYearSettings(profile: TaxProfile, settings: YearSettings): TaxProfile {
  const earlierEntries = profile.yearSettings.filter(entry => entry.fromYear < settings.fromYear);
  return {...profile, yearSettings: [...sortByYear(earlierEntries), settings]};
}

export interface Period {
  fromYear: number;
  /** Null for the last period, which has no end. */
  toYear: number | null;
  description: string;
}

/** Returns the runs of consecutive years whose settings have the same description. */
export function listPeriods(
  profile: TaxProfile,
  describeSettings: (settings: YearSettings) => string,
): Period[] {
  const changes = sortByYear(profile.yearSettings)
    .map(settings => ({fromYear: settings.fromYear, description: describeSettings(settings)}))
    .filter(({description}, index, entries) => description !== entries[index - 1]?.description);
  return changes.map((change, index) => {
    const nextChange = changes[index + 1];
    return {...change, toYear: nextChange ? nextChange.fromYear - 1 : null};
  });
}
