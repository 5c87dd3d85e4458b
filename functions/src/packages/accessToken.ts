import {createHash, randomBytes} from 'node:crypto';

const TOKEN_BYTE_COUNT = 24;

/** A token has 192 random bits, so an unsalted hash cannot be reversed. */
export function hashAccessToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** `token` goes into a URL. Only `tokenHash` is stored. */
export function createAccessToken(): {token: string; tokenHash: string} {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  return {token, tokenHash: hashAccessToken(token)};
}
