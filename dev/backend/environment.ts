import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '../config';

/** Stops Google's libraries from probing the cloud metadata address. Workers ignore the first. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9198`,
};

/** Points the Admin SDK at the emulators. */
export const ADMIN_ENVIRONMENT = {
  ...NO_METADATA_ENVIRONMENT,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
};
