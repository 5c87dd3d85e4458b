import type {Reminder} from './Notifications';

/** iOS keeps 64 pending notifications per app, and notifee documents a limit of 50 on Android. */
const MAX_REMINDER_COUNT = 50;
/** notifee rejects a timestamp that has passed by the time it is scheduled. */
const MIN_LEAD_TIME_MS = 5_000;

export function selectSchedulableReminders(reminders: Reminder[], nowMs: number): Reminder[] {
  return reminders
    .filter(reminder => reminder.epochMs >= nowMs + MIN_LEAD_TIME_MS)
    .sort((left, right) => left.epochMs - right.epochMs)
    .slice(0, MAX_REMINDER_COUNT);
}
