import type {Upload} from '../../../domain/imports/contracts';
import type {ParsedFile} from '../../../domain/imports/parsedFile';
import type {ParseOptions} from './files/parseFiles';

/** Loads the parsers on demand, so that other functions do not pay for them at a cold start. */
export async function parseUploads(
  uploads: Upload[],
  options: ParseOptions,
): Promise<ParsedFile[]> {
  const {parseFiles} = await import('./files/parseFiles');
  const files = uploads.map(({name, base64}) => ({name, bytes: Buffer.from(base64, 'base64')}));
  return parseFiles(files, options);
}
