import type {Notifications, ReminderData} from '../../../src/services/device/Notifications';
import {selectSchedulableReminders} from '../../../src/services/device/selectSchedulableReminders';
import {createPreviewPermission} from './createPreviewPermission';
import {NOTIFICATION_TAP_EVENT, STORAGE_KEYS} from './storageKeys';

export const previewNotifications: Notifications = {
  ...createPreviewPermission(STORAGE_KEYS.notificationPermission),

  async replaceReminders(reminders) {
    const schedule = selectSchedulableReminders(reminders, Date.now());
    localStorage.setItem(STORAGE_KEYS.reminders, JSON.stringify(schedule));
  },

  cancelAllReminders: async () => localStorage.setItem(STORAGE_KEYS.reminders, '[]'),

  subscribeToTaps(listener) {
    const handleTap = (event: Event) => listener((event as CustomEvent<ReminderData>).detail);
    window.addEventListener(NOTIFICATION_TAP_EVENT, handleTap);
    return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, handleTap);
  },
};
