import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {create} from 'zustand';
import {planReminders, type DeadlineReminder} from '../../domain/calendar/reminders';
import {showErrorToast} from '../components/feedback/toasts';
import {useServices} from '../contexts/ServicesContext';
import {useRepository} from '../contexts/SessionContext';
import {useToday} from '../contexts/TodayContext';
import type {Reminder} from '../services/device/Notifications';
import type {PermissionStatus} from '../services/device/Permission';
import {selectTax} from '../stores/taxSelectors';
import {useDeadlineNames} from './useDeadlineNames';
import {useFormatters} from './useFormatters';
import {useOnForeground} from './useOnForeground';

/** Lets the screen respond to a change first, and merges a burst of changes. */
const RESCHEDULE_DELAY_MS = 600;

export interface ReminderPermission {
  status: PermissionStatus;
  /** Shows the system prompt or, once that has been answered, the system settings. */
  onChange: () => void;
}

/** The permission belongs to the device, so every screen and session shares it. */
const usePermissionStore = create<{status: PermissionStatus}>(() => ({status: 'undetermined'}));

function setPermissionStatus(status: PermissionStatus): void {
  usePermissionStore.setState({status});
}

export function useReminderPermission(): ReminderPermission {
  const {notifications, links} = useServices();
  const status = usePermissionStore(state => state.status);
  const changePermission = () =>
    status === 'undetermined'
      ? notifications.requestPermission().then(setPermissionStatus)
      : links.openSystemSettings();
  return {status, onChange: () => changePermission().catch(showErrorToast)};
}

/** Reads the permission at start, and on return from the system settings. */
function usePermissionRefresh(): void {
  const {notifications, crashReporter} = useServices();
  const refreshStatus = useCallback(() => {
    notifications
      .getPermissionStatus()
      .then(setPermissionStatus, error => crashReporter.reportError(error));
  }, [notifications, crashReporter]);
  useEffect(refreshStatus, [refreshStatus]);
  useOnForeground(refreshStatus);
}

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
  const isGranted = usePermissionStore(state => state.status === 'granted');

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
  usePermissionRefresh();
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
