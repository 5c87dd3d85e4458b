/** The `localStorage` keys of the stand-ins. End-to-end tests preset and read them. */
export const STORAGE_KEYS = {
  /** `granted` or `denied`. While it is missing, a request is granted. */
  cameraPermission: 'dev.camera.permission',
  /** `missing` shows the state for a phone without a camera. */
  cameraDevice: 'dev.camera.device',
  /** `granted` or `denied`. While it is missing, a request is granted. */
  notificationPermission: 'dev.notifications.permission',
  /** The scheduled reminders as a JSON array. */
  reminders: 'dev.notifications.reminders',
  secureStoragePrefix: 'dev.secureStorage.',
};

/** A `CustomEvent` on `window` that simulates a tap. Its `detail` is the reminder's `data`. */
export const NOTIFICATION_TAP_EVENT = 'dev.notifications.tap';
