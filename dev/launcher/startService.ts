import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import {OUTPUT_DIRECTORY} from '../paths';
import type {RegisterCleanup} from './runLauncher';
import {StartupError} from './StartupError';

interface ServiceOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: NodeJS.ProcessEnv;
  /** Matches the output line that says the service is ready. */
  readyPattern: RegExp;
}

/** Spawns a long-running process that logs to `.dev/<name>.log`, and waits until it is ready. */
export function startService(
  {name, command, args, cwd, env, readyPattern}: ServiceOptions,
  registerCleanup: RegisterCleanup,
): Promise<void> {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const logPath = path.join(OUTPUT_DIRECTORY, `${name}.log`);
  const log = fs.createWriteStream(logPath);
  // A separate process group receives one SIGINT, from the cleanup. A second one, from the
  // terminal, would make the Firebase CLI exit without stopping the Firestore emulator.
  const child = spawn(command, args, {cwd, env: {...process.env, ...env}, detached: true});
  child.stdout.pipe(log, {end: false});
  child.stderr.pipe(log, {end: false});
  const exit = once(child, 'exit');
  registerCleanup(() => {
    child.kill('SIGINT');
    return exit;
  });

  return new Promise((resolve, reject) => {
    readline.createInterface(child.stdout).on('line', line => {
      if (readyPattern.test(line)) {
        resolve();
      }
    });
    exit.then(([exitCode]) => {
      reject(new StartupError(`${name} exited with code ${exitCode}. See ${logPath}.`));
    }, reject);
  });
}
