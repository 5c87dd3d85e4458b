import {createHmac} from 'node:crypto';

/** Without the key, a reader of the database could try all million codes against a hash. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
