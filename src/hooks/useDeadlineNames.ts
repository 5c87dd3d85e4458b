import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {findInstalmentNumber, type CalendarEntry} from '../../domain/calendar/calendarEntry';
import type {RowKey} from '../../domain/calendar/rowKey';
import {countDaysBetween, type IsoDate} from '../../domain/dates/isoDate';
import {toWholePercent} from '../utils/toWholePercent';

function listTopicNames(t: TFunction, entry: CalendarEntry): string[] {
  if (entry.custom?.title) {
    return [entry.custom.title];
  }
  const number = findInstalmentNumber(entry);
  const total = entry.instalmentPlan?.instalmentCount ?? number;
  return entry.topics.map(topic => t(`calendar.topics.${topic}`, {number, total}));
}

function getRowName(t: TFunction, key: RowKey): string {
  const {levy, paymentKind, taxYear, instalmentNumber, isInterest} = key;
  const isOnlyAcconto = paymentKind === 'acconto1' && (levy === 'vat' || levy === 'municipalTax');
  const row = t(`calendar.rowNames.${isOnlyAcconto ? 'acconto' : paymentKind}`, {
    levy: t(`calendar.levies.${levy}`),
    year: taxYear,
  });
  if (instalmentNumber === null) {
    return levy === 'custom' ? t('calendar.levies.custom') : row;
  }
  const part = isInterest ? 'interest' : 'instalment';
  return t(`calendar.rowNames.${part}`, {row, number: instalmentNumber});
}

function describeDistance(t: TFunction, today: IsoDate, dueDate: IsoDate): string {
  const count = countDaysBetween(today, dueDate);
  if (count < 0) {
    return t('calendar.distance.late', {count: -count});
  }
  if (count > 1) {
    return t('calendar.distance.inDays', {count});
  }
  return t(count === 0 ? 'calendar.distance.today' : 'calendar.distance.tomorrow');
}

/** Names calendar entries and F24 rows in the interface language. */
export function useDeadlineNames() {
  const {t} = useTranslation();
  return useMemo(
    () => ({
      /** Returns, for example, "Second acconto". */
      getEntryTitle: (entry: CalendarEntry) => listTopicNames(t, entry)[0] ?? 'F24',
      /** Returns what else is due on the entry's date. */
      listOtherTopics: (entry: CalendarEntry) => listTopicNames(t, entry).slice(1),
      /** Returns, for example, "21% covered". */
      getStateLabel: ({state, coveredShare}: CalendarEntry) =>
        t(`calendar.states.${state}`, {percent: toWholePercent(coveredShare)}),
      /** Returns, for example, "INPS, second acconto 2026". */
      getRowName: (key: RowKey) => getRowName(t, key),
      /** Returns, for example, "in 46 days" or "3 days late". */
      describeDistance: (today: IsoDate, dueDate: IsoDate) => describeDistance(t, today, dueDate),
    }),
    [t],
  );
}
