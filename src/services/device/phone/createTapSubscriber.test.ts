import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {EventType} from '@notifee/react-native';
import {DeviceEventEmitter} from 'react-native';
import {createTapSubscriber} from './createTapSubscriber';

const {getInitialNotification} = nativeModules.NotifeeApiModule;
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const notification = {id: 'reminder-1', data: {deadlineId: 'june'}};

function emitEvent(eventName: string, type = EventType.PRESS): void {
  DeviceEventEmitter.emit(eventName, {type, detail: {notification}});
}

function subscribeListener(subscribeToTaps = createTapSubscriber()) {
  const listener = jest.fn();
  return {listener, unsubscribe: subscribeToTaps(listener)};
}

test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])('reports a tap from %s', eventName => {
  const {listener} = subscribeListener();

  emitEvent(eventName);

  expect(listener).toHaveBeenCalledWith({deadlineId: 'june'});
});

test('ignores the delivery of a notification', () => {
  const {listener} = subscribeListener();

  emitEvent(FOREGROUND_EVENT, EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('buffers a tap until a listener subscribes', () => {
  const subscribeToTaps = createTapSubscriber();
  emitEvent(FOREGROUND_EVENT);

  const {listener} = subscribeListener(subscribeToTaps);

  expect(listener).toHaveBeenCalledWith({deadlineId: 'june'});
});

test('reports the tap that launched the app', async () => {
  getInitialNotification.mockResolvedValueOnce({notification});

  const {listener} = subscribeListener();
  await flushPromises();

  expect(listener).toHaveBeenCalledWith({deadlineId: 'june'});
});

test('reports a launch tap once when it also arrives as an event', async () => {
  getInitialNotification.mockResolvedValueOnce({notification});
  const {listener} = subscribeListener();
  await flushPromises();

  emitEvent(FOREGROUND_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports nothing after unsubscribing', () => {
  const {listener, unsubscribe} = subscribeListener();
  unsubscribe();

  emitEvent(FOREGROUND_EVENT);

  expect(listener).not.toHaveBeenCalled();
});
