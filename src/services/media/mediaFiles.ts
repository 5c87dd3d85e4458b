import {AppError} from '../../../domain/errors/AppError';
import {getMediaUrlContract} from '../../../domain/receipts/contracts';
import {buildMediaKey, getMediaFileName, MAX_MEDIA_BYTES} from '../../../domain/receipts/media';
import {createId} from '../../utils/createId';
import {callContract} from '../backend/callContract';
import type {PickedDocument} from '../device/DocumentPicker';
import type {Services} from '../Services';

/** The Base64 form of the signature `%PDF-`, up to its last complete character. */
const PDF_BASE64_PREFIX = 'JVBERi';

export function getMediaDirectory(userId: string): string {
  return `${userId}/media`;
}

export function getMediaPath(userId: string, key: string): string {
  return `${getMediaDirectory(userId)}/${getMediaFileName(key)}`;
}

function assertSupportedSize(byteCount: number): void {
  if (byteCount > MAX_MEDIA_BYTES) {
    throw new AppError('mediaTooLarge', `byteCount ${byteCount} exceeds ${MAX_MEDIA_BYTES}`);
  }
}

/** Repeats the server's checks, so that the user sees a refusal before saving. */
async function readPdf(pdf: PickedDocument): Promise<string> {
  assertSupportedSize(pdf.byteCount ?? 0);
  const contentBase64 = await pdf.readBase64();
  assertSupportedSize(pdf.byteCount ?? (contentBase64.length / 4) * 3);
  if (!contentBase64.startsWith(PDF_BASE64_PREFIX)) {
    throw new AppError('mediaTypeUnsupported', 'picked document has no PDF signature');
  }
  return contentBase64;
}

/** One user's images and PDFs on this device, each addressed by its media key. */
export function openMediaFiles(userId: string, services: Services) {
  const {documentPicker, files, functions, imageCompressor, imagePicker, links, sharing} = services;

  async function fetchSignedUrl(key: string): Promise<string> {
    return (await callContract(functions, getMediaUrlContract, {key})).url;
  }

  /** Compresses the image into durable storage, and returns its key. */
  async function importImage(sourceUri: string): Promise<string> {
    const {uri} = await imageCompressor.compressImage(sourceUri);
    const key = buildMediaKey(createId(), 'image/jpeg');
    await files.importFile(uri, getMediaPath(userId, key));
    return key;
  }

  /** Resolves with null if the user cancels. */
  async function pickImage(): Promise<string | null> {
    const uri = await imagePicker.pickImage();
    return uri === null ? null : importImage(uri);
  }

  /** Resolves with null if the user cancels. */
  async function pickPdf(): Promise<string | null> {
    const [pdf] = await documentPicker.pickDocuments({kind: 'pdf', allowsMultiple: false});
    if (!pdf) {
      return null;
    }
    const key = buildMediaKey(createId(), 'application/pdf');
    await files.write(getMediaPath(userId, key), await readPdf(pdf), 'base64');
    return key;
  }

  /** Downloads the image unless this device has it. */
  async function loadImageUri(key: string): Promise<string> {
    const path = getMediaPath(userId, key);
    if (!(await files.exists(path))) {
      await files.download(await fetchSignedUrl(key), path);
    }
    return files.getUri(path);
  }

  /**
   * Hands the PDF to another app, because Android's WebView cannot display one. Offline or before
   * the upload there is no URL, so the local file goes to the share sheet.
   */
  async function openPdf(key: string): Promise<void> {
    const path = getMediaPath(userId, key);
    try {
      await links.openUrl(await fetchSignedUrl(key));
    } catch (error) {
      if (!(await files.exists(path))) {
        throw error;
      }
      await sharing.shareFiles([{path, mimeType: 'application/pdf'}]);
    }
  }

  return {importImage, pickImage, pickPdf, loadImageUri, openPdf};
}
