// Usage: tsx dev/withBackend.ts COMMAND [ARGUMENT...]
// Runs COMMAND against the backend of a running `npm run dev`, or else against one that it starts.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ADMIN_ENVIRONMENT} from './backend/environment';
import {startBackend} from './backend/startBackend';
import {PORTS} from './config';
import {isPortListening} from './launcher/prerequisites';
import {runLauncher} from './launcher/runLauncher';
import {StartupError} from './launcher/StartupError';

runLauncher(async registerCleanup => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) {
    throw new StartupError('Usage: tsx dev/withBackend.ts COMMAND [ARGUMENT...]');
  }
  if (!(await isPortListening(PORTS.inbox))) {
    await startBackend(registerCleanup);
  }
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: {...process.env, ...ADMIN_ENVIRONMENT},
  });
  registerCleanup(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
});
