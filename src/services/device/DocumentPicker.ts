/** `import` covers CSV, XLSX, XML, P7M and ZIP. The caller still validates the content. */
export type DocumentKind = 'pdf' | 'import';

export interface DocumentPickerOptions {
  kind: DocumentKind;
  allowsMultiple: boolean;
}

export interface PickedDocument {
  name: string;
  /** Null when the file's provider does not report it. */
  byteCount: number | null;
  mimeType: string | null;
  readBase64(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with an empty array if the user cancels. */
  pickDocuments(options: DocumentPickerOptions): Promise<PickedDocument[]>;
}
