import {requireCommand, requireFreePorts} from '../launcher/prerequisites';
import type {RegisterCleanup} from '../launcher/runLauncher';
import {bundleFunctions} from './bundleFunctions';
import {startEmulators} from './startEmulators';
import {startMailSink, type ReceivedMail} from './startMailSink';

/** Starts the emulators, then the mail sink: an open inbox port means that all of it is ready. */
export async function startBackend(
  registerCleanup: RegisterCleanup,
  onMail: (mail: ReceivedMail) => void = () => {},
): Promise<void> {
  requireCommand('firebase', 'the Firebase CLI 14');
  requireCommand('java', 'Java 17 or later');
  await requireFreePorts(['auth', 'firestore', 'functions', 'hub', 'smtp', 'inbox']);
  console.log('Starting the Firebase emulators…');
  await bundleFunctions(registerCleanup);
  await startEmulators(registerCleanup);
  await startMailSink(onMail, registerCleanup);
}
