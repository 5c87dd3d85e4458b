import Bugsnag, {type Event} from '@bugsnag/react-native';
import type {CrashReporter} from '../CrashReporter';

/** Keeps the error, the user id, and the app version that selects the source map. */
function redactEvent(event: Event): void {
  const {version, versionCode, bundleVersion, releaseStage, type} = event.app;
  event.app = {version, versionCode, bundleVersion, releaseStage, type};
  event.device = {};
  event.breadcrumbs = [];
  event.threads = [];
  event.context = undefined;
  event.clearMetadata('app');
  event.clearMetadata('device');
}

export function createPhoneCrashReporter(): CrashReporter {
  try {
    Bugsnag.start({onError: redactEvent});
  } catch (error) {
    // `start` throws unless the native client is running, which it is not without an API key.
    console.info(`Crash reporting is disabled: ${String(error)}`);
    return {setUserId: () => {}, reportError: console.error};
  }
  return {
    setUserId: userId => Bugsnag.setUser(userId ?? undefined),
    reportError: error => Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
