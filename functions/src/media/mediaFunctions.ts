import {onRequest} from 'firebase-functions/https';
import {FUNCTIONS_REGION} from '../../../domain/callableContract';
import {
  getMediaUrlContract,
  removeMediaContract,
  uploadMediaContract,
} from '../../../domain/receipts/contracts';
import {createCallable} from '../core/callable';
import type {MediaDependencies} from './mediaDependencies';
import {getMediaUrl, removeMedia, uploadMedia} from './mediaHandlers';
import {serveMedia} from './serveMedia';

/** Each request holds several copies of a file of up to 8 MB in memory. */
const TRANSFER_OPTIONS = {memory: '1GiB', concurrency: 10} as const;

export function createMediaFunctions(getDependencies: () => MediaDependencies) {
  return {
    uploadMedia: createCallable(
      getDependencies,
      uploadMediaContract,
      uploadMedia,
      TRANSFER_OPTIONS,
    ),
    getMediaUrl: createCallable(getDependencies, getMediaUrlContract, getMediaUrl),
    removeMedia: createCallable(getDependencies, removeMediaContract, removeMedia),
    serveMedia: onRequest(
      {region: FUNCTIONS_REGION, ...TRANSFER_OPTIONS},
      async (request, response) => {
        const {status, headers, body} = await serveMedia(getDependencies(), request);
        response.status(status).set(headers).send(body);
      },
    ),
  };
}
