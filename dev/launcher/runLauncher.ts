import {StartupError} from './StartupError';

export type RegisterCleanup = (cleanup: () => unknown) => void;

/**
 * Runs `launch`, then its cleanups in reverse order, and exits with the code that it returns. The
 * cleanups also run after an error or a termination signal.
 */
export function runLauncher(launch: (registerCleanup: RegisterCleanup) => Promise<number>): void {
  const cleanups: (() => unknown)[] = [];
  let isStopping = false;

  async function stopAndExit(exitCode: number) {
    if (isStopping) {
      return;
    }
    isStopping = true;
    while (cleanups.length > 0) {
      await Promise.resolve(cleanups.pop()?.()).catch(console.error);
    }
    process.exit(exitCode);
  }

  function handleError(error: unknown) {
    if (!isStopping) {
      console.error(error instanceof StartupError ? error.message : error);
    }
    return stopAndExit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAndExit(130));
  }
  process.on('uncaughtException', handleError);
  launch(cleanup => cleanups.push(cleanup)).then(stopAndExit, handleError);
}
