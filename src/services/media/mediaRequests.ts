import {removeMediaContract, uploadMediaContract} from '../../../domain/receipts/contracts';
import {hasMediaType, MEDIA_TYPES} from '../../../domain/receipts/media';
import {selectRecords} from '../../stores/recordSelectors';
import type {RecordReference} from '../backend/RemoteStore';
import type {OutboxRequest} from '../sync/outbox';
import {buildCall, buildUpload, buildWrite} from '../sync/outboxRequests';
import type {Repository} from '../sync/repository';
import {getMediaPath} from './mediaFiles';

export interface MediaOwner {
  userId: string;
  repository: Repository;
}

export function buildMediaUpload(
  {userId}: MediaOwner,
  key: string,
  record: RecordReference,
): OutboxRequest {
  const contentType = MEDIA_TYPES.find(mediaType => hasMediaType(key, mediaType)) ?? 'image/jpeg';
  const filePath = getMediaPath(userId, key);
  return buildUpload(uploadMediaContract, {key, contentType}, {record, filePath});
}

/** Removes the file from the server after `record` has been sent, with any receipt that shows it. */
export function buildMediaRemoval(
  {repository}: MediaOwner,
  key: string,
  record: RecordReference,
): OutboxRequest[] {
  const deletedAt = new Date().toISOString();
  const receipts = selectRecords(repository.store.getState(), 'receipts').filter(
    receipt => receipt.imageKey === key,
  );
  // A receipt's upload may still be queued, and must not arrive after the removal.
  const dependencies = receipts.map(({id}): RecordReference => ({collection: 'receipts', id}));
  return [
    ...receipts.map(receipt => buildWrite('receipts', {...receipt, deletedAt})),
    buildCall(removeMediaContract, {key}, {record, dependencies}),
  ];
}
