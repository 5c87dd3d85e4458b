import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_ID} from '../config';
import type {RegisterCleanup} from '../launcher/runLauncher';
import {startService} from '../launcher/startService';
import {OUTPUT_DIRECTORY, ROOT_DIRECTORY} from '../paths';
import {NO_METADATA_ENVIRONMENT} from './environment';

/** Writes a Firebase CLI configuration that sends no analytics and fetches no announcements. */
function writeCliConfig(): string {
  const configDirectory = path.join(OUTPUT_DIRECTORY, 'config');
  const configPath = path.join(configDirectory, 'configstore/firebase-tools.json');
  fs.mkdirSync(path.dirname(configPath), {recursive: true});
  fs.writeFileSync(configPath, JSON.stringify({usage: false, motd: {fetched: Date.now()}}));
  return configDirectory;
}

export function startEmulators(registerCleanup: RegisterCleanup): Promise<void> {
  return startService(
    {
      name: 'emulators',
      command: 'firebase',
      args: [
        'emulators:start',
        '--only=auth,firestore,functions',
        `--project=${PROJECT_ID}`,
        `--config=${path.join(ROOT_DIRECTORY, 'firebase.dev.json')}`,
      ],
      cwd: OUTPUT_DIRECTORY,
      env: {
        ...NO_METADATA_ENVIRONMENT,
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // The default starts up to 50 processes for a burst of Firestore triggers.
        FUNCTIONS_EMULATOR_PARALLEL: '6',
        // Keeps the JVM's compiler and collector threads from competing with the tests.
        JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
        NO_UPDATE_NOTIFIER: '1',
        XDG_CONFIG_HOME: writeCliConfig(),
        npm_config_offline: 'true',
      },
      readyPattern: /All emulators ready/,
    },
    registerCleanup,
  );
}
