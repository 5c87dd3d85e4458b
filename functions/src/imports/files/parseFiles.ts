import path from 'node:path';
import {AppError} from '../../../../domain/errors/AppError';
import {IMPORT_ERROR_CODES} from '../../../../domain/imports/errorCodes';
import type {InvoiceDocument} from '../../../../domain/imports/invoiceDocument';
import {isLimitError} from '../../../../domain/imports/limits';
import type {FileContent, ParsedFile} from '../../../../domain/imports/parsedFile';
import type {StatementAnswers} from '../../../../domain/imports/statement';
import {extractSignedContent} from '../fatturaPa/extractSignedContent';
import {readFatturaPa} from '../fatturaPa/readFatturaPa';
import {readCsvGrid} from '../statements/readCsvGrid';
import {readStatement} from '../statements/readStatement';
import {readXlsxGrids} from '../statements/readXlsxGrids';
import {openArchive} from './archive';
import {createUsageMeter, type AddUsage} from './usageMeter';

export interface InputFile {
  name: string;
  bytes: Buffer;
}

export interface ParseOptions {
  answersByFileName?: Record<string, StatementAnswers>;
  /** Receives each FatturaPA file that was read, without its CMS envelope. */
  onInvoiceFile?: (xmlFile: InputFile, documents: InvoiceDocument[]) => void;
}

interface ParseContext extends ParseOptions {
  addUsage: AddUsage;
}

/** Directories, hidden files, and the metadata that the Agenzia's portal adds to each invoice. */
const IGNORED_ENTRY_PATTERN = /\/$|(^|\/)\.[^/]+$|_(metadato|mt_\w+)\.xml$/i;

/** The first bytes of an XLS file, and of an XLSX file with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

const CORRUPT_FILE: FileContent = {kind: 'failure', error: {code: 'importFileCorrupt', params: {}}};

/** An exceeded limit refuses the whole import. Any other error concerns one file only. */
function describeFailure(error: unknown): FileContent {
  // The ZIP, XLSX, XML and CMS libraries throw plain errors on malformed input.
  if (!(error instanceof AppError)) {
    return CORRUPT_FILE;
  }
  const code = IMPORT_ERROR_CODES.find(importCode => importCode === error.code);
  if (!code || isLimitError(error)) {
    throw error;
  }
  return {kind: 'failure', error: {code, params: error.params}};
}

function getExtension(fileName: string): string {
  return path.extname(fileName).toLowerCase();
}

function readInvoices(xmlFile: InputFile, {addUsage, onInvoiceFile}: ParseContext): FileContent {
  const documents = readFatturaPa(xmlFile.bytes);
  addUsage('rowCount', documents.length);
  onInvoiceFile?.(xmlFile, documents);
  return {kind: 'invoices', documents};
}

async function readContent({name, bytes}: InputFile, context: ParseContext): Promise<FileContent> {
  if (bytes.length === 0) {
    throw new AppError('importFileEmpty', `${name} has 0 bytes`);
  }
  if (bytes.toString('hex', 0, 4) === COMPOUND_FILE_SIGNATURE) {
    throw new AppError('importLegacySpreadsheet', `${name} is an OLE compound file`);
  }
  const {answersByFileName, addUsage} = context;
  const answers = answersByFileName?.[name] ?? {};
  switch (getExtension(name)) {
    case '.csv':
    case '.tsv':
    case '.txt':
      return readStatement([readCsvGrid(bytes)], answers, addUsage);
    case '.xlsx':
      return readStatement(await readXlsxGrids(bytes, addUsage), answers, addUsage);
    case '.xml':
      return readInvoices({name, bytes}, context);
    case '.p7m':
      return readInvoices(
        {name: path.parse(name).name, bytes: extractSignedContent(bytes)},
        context,
      );
    default:
      throw new AppError('importFormatUnsupported', `${name} has an unsupported extension`);
  }
}

async function parseFile(file: InputFile, context: ParseContext): Promise<ParsedFile> {
  return {fileName: file.name, content: await readContent(file, context).catch(describeFailure)};
}

async function parseArchive(archive: InputFile, context: ParseContext): Promise<ParsedFile[]> {
  const {entryNames, readEntries} = openArchive(archive.bytes, context.addUsage);
  const names = entryNames.filter(name => !IGNORED_ENTRY_PATTERN.test(name));
  if (names.length === 0) {
    throw new AppError('importFileEmpty', `${archive.name} has no entries`);
  }
  context.addUsage('fileCount', names.length);
  const parsedFiles: ParsedFile[] = [];
  for (const {name: entryName, bytes} of readEntries(names)) {
    const name = `${archive.name}/${entryName}`;
    parsedFiles.push(
      bytes ? await parseFile({name, bytes}, context) : {fileName: name, content: CORRUPT_FILE},
    );
  }
  return parsedFiles;
}

async function parseUpload(file: InputFile, context: ParseContext): Promise<ParsedFile[]> {
  if (getExtension(file.name) === '.zip') {
    return parseArchive(file, context).catch(error => [
      {fileName: file.name, content: describeFailure(error)},
    ]);
  }
  context.addUsage('fileCount', 1);
  return [await parseFile(file, context)];
}

/** Returns one result per file or archive entry. Throws only when a limit is exceeded. */
export async function parseFiles(
  files: InputFile[],
  options: ParseOptions = {},
): Promise<ParsedFile[]> {
  const addUsage = createUsageMeter();
  files.forEach(({bytes}) => addUsage('uploadBytes', bytes.length));
  const parsedFiles: ParsedFile[] = [];
  for (const file of files) {
    parsedFiles.push(...(await parseUpload(file, {...options, addUsage})));
  }
  return parsedFiles;
}
