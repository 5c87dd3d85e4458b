import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {phoneSharing} from './phoneSharing';

const {open} = nativeModules.RNShare;

test('shares a file by its encoded absolute URI', async () => {
  await phoneSharing.shareFiles([{path: 'user-1/Fattura #1.pdf', mimeType: 'application/pdf'}]);

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['file:///documents/storage/user-1/Fattura%20%231.pdf'],
      type: 'application/pdf',
    }),
  );
});

test('uses the wildcard MIME type for files of different types', async () => {
  await phoneSharing.shareFiles([
    {path: 'invoice.pdf', mimeType: 'application/pdf'},
    {path: 'invoice.xml', mimeType: 'application/xml'},
  ]);

  expect(open).toHaveBeenCalledWith(expect.objectContaining({type: '*/*'}));
});

test('resolves with cancelled when the user closes the sheet', async () => {
  open.mockResolvedValueOnce({success: false, message: 'CANCELED'});

  expect(await phoneSharing.shareText('IBAN')).toBe('cancelled');
});

test('rejects with an error code when the sheet fails', async () => {
  open.mockRejectedValueOnce(new Error('not_available'));

  await expect(phoneSharing.shareText('IBAN')).rejects.toMatchObject({code: 'shareSheetFailed'});
});
