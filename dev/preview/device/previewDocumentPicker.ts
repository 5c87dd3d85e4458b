import type {DocumentKind, DocumentPicker} from '../../../src/services/device/DocumentPicker';
import {chooseFiles, readBlobAsBase64} from './browserFiles';

const EXTENSIONS: Record<DocumentKind, string> = {pdf: '.pdf', import: '.csv,.xlsx,.xml,.p7m,.zip'};

export const previewDocumentPicker: DocumentPicker = {
  async pickDocuments({kind, allowsMultiple}) {
    const files = await chooseFiles(EXTENSIONS[kind], allowsMultiple);
    return files.map(file => ({
      name: file.name,
      byteCount: file.size,
      mimeType: file.type || null,
      readBase64: () => readBlobAsBase64(file),
    }));
  },
};
