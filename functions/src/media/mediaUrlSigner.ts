import {createHmac, timingSafeEqual} from 'node:crypto';
import * as z from 'zod';
import {MINUTE_MS} from '../../../domain/dates/romeTime';
import type {MediaReference, MediaUrl} from './MediaStore';

const URL_LIFETIME_MS = 15 * MINUTE_MS;

const querySchema = z.object({
  userId: z.string(),
  key: z.string(),
  expiresAt: z.string(),
  signature: z.hash('sha256'),
});

export interface MediaUrlSettings {
  /** The public URL of the `serveMedia` function. */
  baseUrl: string;
  signingKey: string;
}

export interface MediaUrlSigner {
  signUrl(reference: MediaReference): MediaUrl;
  /** Returns null if the query of a signed URL is malformed, altered or expired. */
  verifyQuery(query: unknown): MediaReference | null;
}

export function createMediaUrlSigner(
  {baseUrl, signingKey}: MediaUrlSettings,
  getNowMs: () => number,
): MediaUrlSigner {
  function computeSignature({userId, key}: MediaReference, expiresAt: string): Buffer {
    return createHmac('sha256', signingKey)
      .update(JSON.stringify([userId, key, expiresAt]))
      .digest();
  }

  return {
    signUrl(reference) {
      const expiresAt = new Date(getNowMs() + URL_LIFETIME_MS).toISOString();
      const signature = computeSignature(reference, expiresAt).toString('hex');
      const query = new URLSearchParams({...reference, expiresAt, signature});
      return {url: `${baseUrl}?${query}`, expiresAt};
    },

    verifyQuery(query) {
      const result = querySchema.safeParse(query);
      if (!result.success) {
        return null;
      }
      const {expiresAt, signature, ...reference} = result.data;
      const expectedSignature = computeSignature(reference, expiresAt);
      const isAuthentic = timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature);
      return isAuthentic && getNowMs() < Date.parse(expiresAt) ? reference : null;
    },
  };
}
