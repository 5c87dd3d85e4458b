import {basename, extname} from 'node:path';
import {logger} from 'firebase-functions';
import {onRequest} from 'firebase-functions/https';
import {FUNCTIONS_REGION} from '../../../domain/callableContract';
import type {PackageDependencies} from './packageFile';
import {readPackageFile} from './readPackageFile';
import {buildZip, type ZipPart} from './zipParts';

/** Each request holds a ZIP part, or all of a user's records, in memory. */
export const PACKAGE_RUNTIME_OPTIONS = {memory: '512MiB', cpu: 1, concurrency: 1} as const;

/** The URL is the credential, so it must not reach a cache, a search index or another site. */
const COMMON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Cache-Control': 'private, no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

/** Any other format is a download. An imported XML file could run script if it were displayed. */
const DISPLAYED_CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.pdf': 'application/pdf',
  '.png': 'image/png',
};

/** The two parts of the URL path `/<token>/<filePath>`. */
export interface DownloadRequest {
  token: string;
  filePath: string;
}

export interface DownloadResponse {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

function buildFileResponse(filePath: string, body: Buffer): DownloadResponse {
  const contentType = DISPLAYED_CONTENT_TYPES[extname(filePath)];
  const disposition = contentType ? 'inline' : 'attachment';
  const headers = {
    'Content-Type': contentType ?? 'application/octet-stream',
    'Content-Disposition': `${disposition}; filename="${basename(filePath)}"`,
  };
  return {status: 200, headers, body};
}

/** Returns the ZIP part or the single file that `filePath` names, or null if there is none. */
export async function findDownload(
  dependencies: PackageDependencies,
  userId: string,
  parts: readonly ZipPart[],
  filePath: string,
): Promise<DownloadResponse | null> {
  const part = parts.find(({fileName}) => fileName === filePath);
  if (part) {
    const archive = await buildZip(part, file => readPackageFile(dependencies, userId, file));
    return buildFileResponse(filePath, archive);
  }
  const file = parts.flatMap(({files}) => files).find(({path}) => path === filePath);
  const content = file && (await readPackageFile(dependencies, userId, file));
  return content ? buildFileResponse(filePath, content) : null;
}

/** Creates an HTTP function whose only credential is the token in its URL. */
export function createDownloadFunction(
  serveDownload: (request: DownloadRequest) => Promise<DownloadResponse>,
  buildFailureResponse: () => DownloadResponse = () => ({status: 500}),
) {
  const options = {region: FUNCTIONS_REGION, timeoutSeconds: 300, ...PACKAGE_RUNTIME_OPTIONS};
  return onRequest(options, async (request, response) => {
    response.set(COMMON_HEADERS);
    if (request.method !== 'GET') {
      response.status(405).set('Allow', 'GET').end();
      return;
    }
    const [token = '', ...segments] = request.path.split('/').filter(Boolean);
    const {
      status,
      headers = {},
      body,
    } = await serveDownload({token, filePath: segments.join('/')}).catch(error => {
      logger.error(error);
      return buildFailureResponse();
    });
    response.status(status).set(headers).send(body);
  });
}
