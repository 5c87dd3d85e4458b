import {readFile} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {AppError} from '../../../../domain/errors/AppError';
import type {DocumentKind, DocumentPicker, PickedDocument} from '../DocumentPicker';
import {runWithErrorCode} from '../runWithErrorCode';
import {toReadablePath} from './fileUri';

// File providers disagree on the types of CSV and P7M, so a filter would hide valid imports.
const FILE_TYPES: Record<DocumentKind, string> = {pdf: types.pdf, import: types.allFiles};

function toPickedDocument({uri, name, size, type}: DocumentPickerResponse): PickedDocument {
  const path = toReadablePath(uri);
  return {
    name: name ?? path.slice(path.lastIndexOf('/') + 1),
    byteCount: size,
    mimeType: type,
    readBase64: () => runWithErrorCode('fileSelectionFailed', () => readFile(path, 'base64')),
  };
}

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocuments({kind, allowsMultiple}) {
    try {
      const responses = await pick({type: FILE_TYPES[kind], allowMultiSelection: allowsMultiple});
      return responses.map(toPickedDocument);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw new AppError('fileSelectionFailed', String(error));
    }
  },
};
