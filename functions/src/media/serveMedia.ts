import {getMediaFileName} from '../../../domain/receipts/media';
import type {MediaDependencies} from './mediaDependencies';

interface MediaResponse {
  status: number;
  headers: Record<string, string>;
  body?: Buffer;
}

/** The signature is the only credential, so any origin may load the file, but none may run it. */
const COMMON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Cross-Origin-Resource-Policy': 'cross-origin',
  'Content-Security-Policy': "script-src 'none'",
  'X-Content-Type-Options': 'nosniff',
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'private, no-store',
};

/** Answers a request for a signed media URL. */
export async function serveMedia(
  {mediaStore, mediaUrlSigner}: Pick<MediaDependencies, 'mediaStore' | 'mediaUrlSigner'>,
  request: {method: string; query: unknown},
): Promise<MediaResponse> {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    return {status: 405, headers: {...COMMON_HEADERS, Allow: 'GET, HEAD'}};
  }
  const reference = mediaUrlSigner.verifyQuery(request.query);
  if (!reference) {
    return {status: 403, headers: COMMON_HEADERS};
  }
  const file = await mediaStore.read(reference);
  if (!file) {
    return {status: 404, headers: COMMON_HEADERS};
  }
  const headers = {
    ...COMMON_HEADERS,
    'Cache-Control': 'private, max-age=300',
    'Content-Type': file.contentType,
    'Content-Disposition': `inline; filename="${getMediaFileName(reference.key)}"`,
  };
  return {status: 200, headers, body: file.bytes};
}
