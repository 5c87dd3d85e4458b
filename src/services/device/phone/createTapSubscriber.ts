import notifee, {type Event, EventType, type Notification} from '@notifee/react-native';
import type {Notifications, ReminderData} from '../Notifications';

function getReminderData({data = {}}: Notification): ReminderData {
  return Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)]));
}

/** Call it at startup: notifee needs its background handler before the first render. */
export function createTapSubscriber(): Notifications['subscribeToTaps'] {
  const listeners = new Set<(data: ReminderData) => void>();
  let undeliveredData: ReminderData | null = null;
  let lastTappedId: string | undefined;

  function deliverTap(): void {
    const data = undeliveredData;
    if (data && listeners.size > 0) {
      undeliveredData = null;
      listeners.forEach(listener => listener(data));
    }
  }

  function handleTap(notification: Notification | undefined): void {
    // The tap that launches the app can arrive both as an event and as the initial notification.
    if (notification && notification.id !== lastTappedId) {
      lastTappedId = notification.id;
      undeliveredData = getReminderData(notification);
      deliverTap();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    deliverTap();
    void notifee.getInitialNotification().then(initial => handleTap(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}
