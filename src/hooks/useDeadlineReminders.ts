import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {planReminders, type DeadlineReminder} from '../../domain/calendar/reminders';
import {useServices} from '../contexts/ServicesContext';
import {useRepository} from '../contexts/SessionContext';
import {useToday} from '../contexts/TodayContext';
import type {Reminder} from '../services/device/Notifications';
import {selectTax} from '../stores/taxSelectors';
import {useDeadlineNames} from './useDeadlineNames';
import {useFormatters} from './useFormatters';
import {useReminderPermission, useReminderPermissionRefresh} from './useReminderPermission';

/** Lets the screen respond to a change first, and merges a burst of changes. */
const RESCHEDULE_DELAY_MS = 600;

function useReminderFormatter() {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const {getEntryTitle} = useDeadlineNames();
  return useCallback(
    ({id, entry, daysBefore, triggerAtMs}: DeadlineReminder): Reminder => {
      const amountKind = entry.isEstimate ? 'estimate' : 'amount';
      return {
        id,
        epochMs: triggerAtMs,
        title: t('calendar.reminders.notification', {
          title: getEntryTitle(entry),
          count: daysBefore,
        }),
        body: t(`calendar.reminders.body.${entry.rows.length > 0 ? amountKind : 'noAmount'}`, {
          amount: formatAmount(entry.total.amountCents),
          date: formatDate(entry.date, 'weekdayDayMonth'),
        }),
        data: {entryId: entry.id},
      };
    },
    [t, formatAmount, formatDate, getEntryTitle],
  );
}

/** Subscribes to the store outside React, so that no render waits for the tax position. */
function useReminderSchedule(): void {
  const {notifications, crashReporter} = useServices();
  const {store} = useRepository();
  const today = useToday();
  const channelName = useTranslation().t('calendar.reminders.title');
  const formatReminder = useReminderFormatter();
  const isGranted = useReminderPermission().status === 'granted';

  useEffect(() => {
    if (!isGranted) {
      return undefined;
    }
    let scheduledJson: string | null = null;
    async function rescheduleReminders() {
      try {
        const {calendar} = selectTax(store.getState(), today).position;
        const reminders = planReminders(calendar, Date.now()).map(formatReminder);
        const json = JSON.stringify(reminders);
        if (json !== scheduledJson) {
          scheduledJson = json;
          await notifications.replaceReminders(reminders, channelName);
        }
      } catch (error) {
        scheduledJson = null;
        crashReporter.reportError(error);
      }
    }
    let timer = setTimeout(rescheduleReminders, RESCHEDULE_DELAY_MS);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(rescheduleReminders, RESCHEDULE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isGranted, store, today, formatReminder, channelName, notifications, crashReporter]);
}

/** Keeps the phone's reminders in step with the calendar, and opens the deadline of a tapped one. */
export function useDeadlineReminders(): void {
  const {notifications} = useServices();
  const navigation = useNavigation();
  useReminderPermissionRefresh();
  useReminderSchedule();
  useEffect(
    () =>
      notifications.subscribeToTaps(({entryId}) => {
        if (entryId) {
          navigation.navigate('Deadline', {entryId});
        }
      }),
    [notifications, navigation],
  );
}
