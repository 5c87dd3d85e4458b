import type {MediaDependencies} from '../media/mediaDependencies';

export type PackageDependencies = Omit<MediaDependencies, 'mediaUrlSigner'>;

/** Large content is named here and read only when it is downloaded. */
type FileSource =
  | {kind: 'inline'; content: string; encoding: 'utf8' | 'base64'}
  | {kind: 'media'; key: string}
  | {kind: 'invoice'; invoiceId: string; format: 'pdf' | 'xml'};

/** One file of a share or an export. */
export interface PackageFile {
  /** Its path in the ZIP, unique within the package and safe in a URL. */
  path: string;
  /** An estimate for an invoice's PDF, which is rendered on demand. */
  byteCount: number;
  source: FileSource;
}

export function createInlineFile(path: string, content: string | Buffer): PackageFile {
  const source: FileSource =
    typeof content === 'string'
      ? {kind: 'inline', content, encoding: 'utf8'}
      : {kind: 'inline', content: content.toString('base64'), encoding: 'base64'};
  return {path, byteCount: Buffer.byteLength(content), source};
}
