import {AppError} from '../../../domain/errors/AppError';
import {decodeUpload, type Upload} from './decodeUpload';
import type {MediaDependencies} from './mediaDependencies';
import type {MediaUrl} from './MediaStore';

type Dependencies = Pick<MediaDependencies, 'mediaStore'>;

export async function uploadMedia(
  {mediaStore}: Dependencies,
  userId: string,
  upload: Upload,
): Promise<null> {
  await mediaStore.put({userId, key: upload.key}, await decodeUpload(upload));
  return null;
}

export async function getMediaUrl(
  {mediaStore}: Dependencies,
  userId: string,
  {key}: {key: string},
): Promise<MediaUrl> {
  const mediaUrl = await mediaStore.getUrl({userId, key});
  if (!mediaUrl) {
    throw new AppError('mediaNotFound', `media key ${key} does not exist`);
  }
  return mediaUrl;
}

export async function removeMedia(
  {mediaStore}: Dependencies,
  userId: string,
  {key}: {key: string},
): Promise<null> {
  await mediaStore.remove({userId, key});
  return null;
}
