export interface ImagePicker {
  /** Opens the gallery. Resolves with the URI of a temporary file, or null if the user cancels. */
  pickImage(): Promise<string | null>;
}
