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

/**
 * Applies `settings` to `settings.fromYear` and every later year, and leaves earlier years as they
 * were. It also confirms the regime of that year after the revenue limit was exceeded.
 */
export function applyYearSettings(profile: TaxProfile, settings: YearSettings): TaxProfile {
  const earlierEntries = profile.yearSettings.filter(entry => entry.fromYear < settings.fromYear);
  return {...profile, yearSettings: [...sortByYear(earlierEntries), settings]};
}
