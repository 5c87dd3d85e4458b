import type {Permission} from './Permission';

export type ReminderData = Record<string, string>;

export interface Reminder {
  id: string;
  epochMs: number;
  title: string;
  body: string;
  /** Passed to the tap listener. */
  data: ReminderData;
}

export interface Notifications extends Permission {
  /**
   * Replaces every scheduled reminder. Past ones are skipped, and only the earliest 50 are kept.
   * `channelName` labels the reminders in Android's notification settings.
   */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Also removes the reminders that are already displayed. */
  cancelAllReminders(): Promise<void>;
  /** Includes the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: ReminderData) => void): () => void;
}
