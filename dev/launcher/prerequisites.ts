import net from 'node:net';
import which from 'which';
import {LOOPBACK_HOST, PORTS} from '../config';
import {StartupError} from './StartupError';

/** Returns the path of `command`, which must be on PATH. */
export function requireCommand(command: string, productName: string): string {
  const commandPath = which.sync(command, {nothrow: true});
  if (!commandPath) {
    throw new StartupError(`"${command}" is not on PATH. Install ${productName} and try again.`);
  }
  return commandPath;
}

export function isPortListening(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = net.connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function requireFreePorts(services: (keyof typeof PORTS)[]): Promise<void> {
  for (const service of services) {
    if (await isPortListening(PORTS[service])) {
      throw new StartupError(
        `Port ${PORTS[service]} (${service}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}
