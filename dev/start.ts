// `npm run dev`: the backend with sample accounts, Metro and the browser preview.
import path from 'node:path';
import {createServer} from 'vite';
import {startBackend} from './backend/startBackend';
import type {ReceivedMail} from './backend/startMailSink';
import {getLocalUrl, LOOPBACK_HOST, PORTS} from './config';
import {requireFreePorts} from './launcher/prerequisites';
import {runLauncher, type RegisterCleanup} from './launcher/runLauncher';
import {startService} from './launcher/startService';
import {ROOT_DIRECTORY} from './paths';
import {seedTestLogins, TEST_LOGINS} from './seed/testLogins';
import {TEST_PASSWORD} from './seed/createAccount';

function printMail({recipients, subject, text}: ReceivedMail) {
  console.log(
    `\nMail to ${recipients.join(', ')}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}`,
  );
}

function startMetro(registerCleanup: RegisterCleanup) {
  return startService(
    {
      name: 'metro',
      command: 'react-native',
      // With --no-interactive, Metro would never print the line that `readyPattern` matches.
      args: ['start', '--host', LOOPBACK_HOST, '--port', String(PORTS.metro)],
      cwd: ROOT_DIRECTORY,
      readyPattern: /Dev server ready/,
    },
    registerCleanup,
  );
}

async function startPreview(registerCleanup: RegisterCleanup) {
  const server = await createServer({
    configFile: path.join(__dirname, 'preview/vite.config.mts'),
    logLevel: 'error',
    server: {host: LOOPBACK_HOST, port: PORTS.preview, strictPort: true},
  });
  registerCleanup(() => server.close());
  await server.listen();
}

runLauncher(async registerCleanup => {
  await requireFreePorts(['metro', 'preview']);
  await startBackend(registerCleanup, printMail);
  console.log('Starting Metro and the preview, and creating the test logins…');
  await Promise.all([seedTestLogins(), startMetro(registerCleanup), startPreview(registerCleanup)]);

  console.log(`\nDaparte is running at ${getLocalUrl('preview')}`);
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
  for (const {email, description} of TEST_LOGINS) {
    console.log(`  ${email.padEnd(28)}${description}`);
  }
  console.log('\nMail appears here and logs are in .dev/. Ctrl-C stops everything.');
  return new Promise(() => {});
});
