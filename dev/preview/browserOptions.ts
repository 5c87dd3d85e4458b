import {getLocalUrl, LOOPBACK_HOST, PORTS} from '../config';
import {requireCommand} from '../launcher/prerequisites';
import {ROOT_DIRECTORY} from '../paths';

const VITE_CONFIG = '--config dev/preview/vite.config.mts --logLevel error';
const VITE_ADDRESS = `--host ${LOOPBACK_HOST} --port ${PORTS.preview} --strictPort`;

/** Builds and serves the preview for Playwright, unless `npm run dev` already serves it. */
export const PREVIEW_SERVER = {
  command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} ${VITE_ADDRESS}`,
  cwd: ROOT_DIRECTORY,
  url: getLocalUrl('preview'),
  reuseExistingServer: true,
  timeout: 180_000,
};

export const BROWSER_OPTIONS = {
  baseURL: getLocalUrl('preview'),
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  actionTimeout: 20_000,
  permissions: ['clipboard-read', 'clipboard-write'],
  contextOptions: {reducedMotion: 'reduce' as const},
  launchOptions: {
    executablePath:
      process.env.CHROMIUM_PATH ?? requireCommand('chromium', 'Chromium, or set CHROMIUM_PATH,'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-gpu',
      '--disable-quic',
    ],
  },
};
