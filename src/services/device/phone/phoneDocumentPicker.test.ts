import {nativeFiles} from '../../../../test/jest/nativeFileSystemMock';
import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {phoneDocumentPicker} from './phoneDocumentPicker';

const {pick} = nativeModules.RNDocumentPicker;

function pickImports() {
  return phoneDocumentPicker.pickDocuments({kind: 'import', allowsMultiple: true});
}

test('returns the name, size and type of a file', async () => {
  pick.mockResolvedValueOnce([
    {uri: 'file:///tmp/a.csv', name: 'a.csv', size: 3, type: 'text/csv'},
  ]);

  expect(await pickImports()).toMatchObject([{name: 'a.csv', byteCount: 3, mimeType: 'text/csv'}]);
});

test.each([
  ['file:///tmp/estratto%20conto.csv', '/tmp/estratto conto.csv'],
  ['content://downloads/document/msf%3A12', 'content://downloads/document/msf%3A12'],
])('reads the content of %s', async (uri, nativePath) => {
  nativeFiles.set(nativePath, Buffer.from('abc'));
  pick.mockResolvedValueOnce([{uri, name: 'estratto conto.csv', size: 3, type: 'text/csv'}]);

  const [pickedDocument] = await pickImports();

  expect(await pickedDocument?.readBase64()).toBe('YWJj');
});

test('offers only PDF files for an attachment', async () => {
  pick.mockResolvedValueOnce([]);

  await phoneDocumentPicker.pickDocuments({kind: 'pdf', allowsMultiple: false});

  expect(pick).toHaveBeenCalledWith(expect.objectContaining({type: ['com.adobe.pdf']}));
});

test('returns no files when the user cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await pickImports()).toEqual([]);
});

test('rejects with an error code when the picker fails', async () => {
  pick.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(pickImports()).rejects.toMatchObject({code: 'fileSelectionFailed'});
});
