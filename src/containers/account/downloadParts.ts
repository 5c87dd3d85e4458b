import type {ExportPart} from '../../../domain/account/contracts';
import type {ExportProgress} from '../../components/account/ExportProgressCard';
import type {Files} from '../../services/device/Files';

interface DownloadOptions {
  files: Pick<Files, 'download'>;
  outputDirectory: string;
  /** Aborting skips the parts that have not started. */
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** Downloads `parts` one at a time, and returns their paths and total size. */
export async function downloadParts(
  parts: readonly ExportPart[],
  {files, outputDirectory, signal, onProgress}: DownloadOptions,
) {
  const byteCount = parts.reduce((sum, part) => sum + part.byteCount, 0);
  const paths: string[] = [];
  let completedByteCount = 0;
  for (const part of parts) {
    if (signal.aborted) {
      break;
    }
    const reportProgress = (partFraction: number) =>
      onProgress({
        partNumber: paths.length + 1,
        partCount: parts.length,
        fraction: (completedByteCount + part.byteCount * partFraction) / byteCount,
      });
    const path = `${outputDirectory}/${part.fileName}`;
    reportProgress(0);
    await files.download(part.url, path, reportProgress);
    paths.push(path);
    completedByteCount += part.byteCount;
  }
  return {paths, byteCount};
}
