import * as z from 'zod';

export const MAX_MEDIA_MEGABYTES = 8;
export const MAX_MEDIA_BYTES = MAX_MEDIA_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 50;

export const MEDIA_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;

export type MediaType = (typeof MEDIA_TYPES)[number];

const FILE_EXTENSIONS: Record<MediaType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

/** `<id>-<extension>`. A key names one immutable file among its owner's files. */
export const mediaKeySchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}-(jpg|png|pdf)$/);

export function isMediaType(contentType: string): contentType is MediaType {
  return MEDIA_TYPES.some(mediaType => mediaType === contentType);
}

export function buildMediaKey(id: string, mediaType: MediaType): string {
  return `${id}-${FILE_EXTENSIONS[mediaType]}`;
}

export function hasMediaType(key: string, mediaType: MediaType): boolean {
  return key.endsWith(`-${FILE_EXTENSIONS[mediaType]}`);
}

export function getMediaKind(key: string): 'image' | 'pdf' {
  return hasMediaType(key, 'application/pdf') ? 'pdf' : 'image';
}

/** Returns `abc.jpg` for the key `abc-jpg`. */
export function getMediaFileName(key: string): string {
  return key.replace(/-(\w+)$/, '.$1');
}
