import notifee, {TriggerType} from '@notifee/react-native';
import type {Notifications, Reminder} from '../Notifications';
import {selectSchedulableReminders} from '../selectSchedulableReminders';
import {createTapSubscriber} from './createTapSubscriber';
import {phoneNotificationPermission} from './phoneNotificationPermission';

const CHANNEL_ID = 'reminders';

async function scheduleReminder({id, epochMs, title, body, data}: Reminder): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data,
      // Without `pressAction`, a tap does not open the app.
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default'},
    },
    // Android uses WorkManager, which can be late in Doze but needs no exact-alarm permission.
    {type: TriggerType.TIMESTAMP, timestamp: epochMs},
  );
}

async function replaceReminders(reminders: Reminder[], channelName: string): Promise<void> {
  await notifee.createChannel({id: CHANNEL_ID, name: channelName, sound: 'default'});
  await notifee.cancelTriggerNotifications();
  for (const reminder of selectSchedulableReminders(reminders, Date.now())) {
    await scheduleReminder(reminder);
  }
}

export function createPhoneNotifications(): Notifications {
  let lastOperation = Promise.resolve();

  /** Serializes schedule changes, so that an earlier one cannot add reminders after a later one. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    ...phoneNotificationPermission,
    replaceReminders: (reminders, channelName) =>
      enqueueOperation(() => replaceReminders(reminders, channelName)),
    cancelAllReminders: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToTaps: createTapSubscriber(),
  };
}
