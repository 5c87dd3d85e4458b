import sharp from 'sharp';
import type {MediaFile} from '../../functions/src/media/MediaStore';

export function buildPdfFile(body = 'content'): MediaFile {
  return {contentType: 'application/pdf', bytes: Buffer.from(`%PDF-1.7\n${body}`)};
}

export function buildBlankImage(format: 'jpeg' | 'png', width = 8, height = 8): Promise<Buffer> {
  return sharp({create: {width, height, channels: 3, background: 'white'}})
    .toFormat(format)
    .toBuffer();
}
