import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import type {CrashReporter} from '../CrashReporter';

const {configure, dispatchAsync, getPayloadInfoAsync} = nativeModules.BugsnagReactNative;

/** Bugsnag starts once per module registry. */
function createReporter(): CrashReporter {
  jest.resetModules();
  Object.assign(require('react-native').NativeModules, nativeModules);
  return require('./createPhoneCrashReporter').createPhoneCrashReporter();
}

function capturePayload(reporter: CrashReporter, error: unknown): Promise<Record<string, unknown>> {
  getPayloadInfoAsync.mockResolvedValueOnce({
    app: {version: '1.0.0', duration: 5000},
    device: {id: 'device-1', model: 'iPhone17,1', locale: 'it_IT'},
    breadcrumbs: [{message: 'Bugsnag loaded'}],
    threads: [{name: 'main'}],
    appMetadata: {name: 'Daparte'},
    deviceMetadata: {batteryLevel: 0.5},
  });
  return new Promise(resolve => {
    dispatchAsync.mockImplementationOnce(async payload => resolve(payload));
    reporter.reportError(error);
  });
}

test('sends the error with the user id', async () => {
  const reporter = createReporter();
  reporter.setUserId('user-1');

  expect(await capturePayload(reporter, new TypeError('Invalid record'))).toMatchObject({
    errors: [{errorClass: 'TypeError', errorMessage: 'Invalid record'}],
    user: {id: 'user-1'},
  });
});

test('sends no user id after it is cleared', async () => {
  const reporter = createReporter();
  reporter.setUserId('user-1');
  reporter.setUserId(null);

  const {user} = await capturePayload(reporter, new Error('Invalid record'));

  expect(user).toEqual({});
});

test('removes everything about the device and the session', async () => {
  const payload = await capturePayload(createReporter(), new Error('Invalid record'));

  expect(payload).toEqual(
    expect.objectContaining({device: {}, breadcrumbs: [], threads: [], metadata: {}}),
  );
  expect(payload.app).not.toHaveProperty('duration');
});

test('reports a thrown value that is not an Error', async () => {
  expect(await capturePayload(createReporter(), 'timeout')).toMatchObject({
    errors: [{errorMessage: 'timeout'}],
  });
});

test('starts in a build without an API key', () => {
  jest.spyOn(console, 'info').mockImplementation();
  configure.mockImplementationOnce(() => {
    throw new Error('Failed to initialise the Bugsnag Cocoa client');
  });

  expect(() => createReporter().setUserId('user-1')).not.toThrow();
});
