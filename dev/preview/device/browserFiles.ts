/** Resolves with an empty array if the user cancels. */
export function chooseFiles(accept: string, allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept, multiple: allowsMultiple, hidden: true});
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export async function chooseImageUri(): Promise<string | null> {
  const [file] = await chooseFiles('image/*', false);
  return file ? URL.createObjectURL(file) : null;
}

export function readBlobAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function startDownload(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), {href: uri, download: fileName}).click();
}
