import type {Upload} from '../../../domain/imports/contracts';
import {assertWithinLimit} from '../../../domain/imports/limits';
import type {PickedDocument} from '../../services/device/DocumentPicker';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Refuses an oversized selection before reading it, or as soon as a file of unknown size shows it. */
export async function readUploads(documents: readonly PickedDocument[]): Promise<Upload[]> {
  let totalByteCount = documents.reduce((sum, {byteCount}) => sum + (byteCount ?? 0), 0);
  assertWithinLimit('fileCount', documents.length);
  assertWithinLimit('uploadBytes', totalByteCount);
  const uploads: Upload[] = [];
  const usedNames = new Set<string>();
  for (const picked of documents) {
    const base64 = await picked.readBase64();
    if (picked.byteCount === null) {
      totalByteCount += base64.length * BYTES_PER_BASE64_CHARACTER;
      assertWithinLimit('uploadBytes', totalByteCount);
    }
    // Answers are keyed by name, and two banks may both export "movimenti.csv".
    const name = usedNames.has(picked.name)
      ? `(${uploads.length + 1}) ${picked.name}`
      : picked.name;
    usedNames.add(name);
    uploads.push({name, base64});
  }
  return uploads;
}
