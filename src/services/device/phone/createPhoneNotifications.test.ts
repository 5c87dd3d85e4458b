import {buildReminder} from '../../../../test/factories/device';
import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {createPhoneNotifications} from './createPhoneNotifications';

const {cancelAllNotifications, cancelTriggerNotifications, createTriggerNotification} =
  nativeModules.NotifeeApiModule;
const CHANNEL_NAME = 'Deadlines';
const scheduledIds = new Set<string>();

beforeEach(() => {
  scheduledIds.clear();
  createTriggerNotification.mockImplementation(async ({id}) => scheduledIds.add(id));
  cancelTriggerNotifications.mockImplementation(async () => scheduledIds.clear());
  cancelAllNotifications.mockImplementation(async () => scheduledIds.clear());
});

test('schedules a reminder with its text, data and time', async () => {
  const reminder = buildReminder({
    epochMs: 4_000_000_000_000,
    title: 'F24',
    data: {deadlineId: 'june'},
  });

  await createPhoneNotifications().replaceReminders([reminder], CHANNEL_NAME);

  expect(createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({title: 'F24', data: {deadlineId: 'june'}}),
    expect.objectContaining({timestamp: 4_000_000_000_000}),
  );
});

test('keeps only the last of two concurrent schedules', async () => {
  const notifications = createPhoneNotifications();

  await Promise.all([
    notifications.replaceReminders([buildReminder({id: 'old'})], CHANNEL_NAME),
    notifications.replaceReminders([buildReminder({id: 'new'})], CHANNEL_NAME),
  ]);

  expect([...scheduledIds]).toEqual(['new']);
});

test('cancels reminders that are still being scheduled', async () => {
  const notifications = createPhoneNotifications();

  await Promise.all([
    notifications.replaceReminders([buildReminder()], CHANNEL_NAME),
    notifications.cancelAllReminders(),
  ]);

  expect(scheduledIds.size).toBe(0);
});

test('schedules again after a failure', async () => {
  const notifications = createPhoneNotifications();
  createTriggerNotification.mockRejectedValueOnce(new Error('Not authorized'));
  await expect(notifications.replaceReminders([buildReminder()], CHANNEL_NAME)).rejects.toThrow();

  await notifications.replaceReminders([buildReminder({id: 'retry'})], CHANNEL_NAME);

  expect([...scheduledIds]).toEqual(['retry']);
});
