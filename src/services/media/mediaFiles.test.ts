import {AppError} from '../../../domain/errors/AppError';
import {createFakeServices} from '../../../test/fakes/services';
import {openMediaFiles} from './mediaFiles';

const SIGNED_URL = 'https://example.com/media';

function setUpMediaFiles() {
  const services = createFakeServices();
  const callFunction = jest
    .spyOn(services.functions, 'callFunction')
    .mockResolvedValue({url: SIGNED_URL, expiresAt: '2026-03-01T10:00:00.000Z'});
  return {...services, callFunction, mediaFiles: openMediaFiles('user-1', services)};
}

test.each([
  ['mediaTooLarge', 'over 8 MB', 9_000_000, '%PDF-1.7'],
  ['mediaTypeUnsupported', 'that is not a PDF', 5, 'hello'],
])('reports %s for a picked file %s', async (code, _description, byteCount, content) => {
  const {mediaFiles, documentPicker} = setUpMediaFiles();
  const readBase64 = async () => Buffer.from(content).toString('base64');
  jest
    .spyOn(documentPicker, 'pickDocuments')
    .mockResolvedValue([{name: 'a.pdf', mimeType: null, byteCount, readBase64}]);
  await expect(mediaFiles.pickPdf()).rejects.toMatchObject({code});
});

test('downloads an image only the first time it is shown', async () => {
  const {mediaFiles, callFunction} = setUpMediaFiles();
  await mediaFiles.loadImageUri('photo-jpg');
  await mediaFiles.loadImageUri('photo-jpg');
  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('opens an uploaded PDF by its signed URL', async () => {
  const {mediaFiles, links} = setUpMediaFiles();
  const openUrl = jest.spyOn(links, 'openUrl');
  await mediaFiles.openPdf('invoice-pdf');
  expect(openUrl).toHaveBeenCalledWith(SIGNED_URL);
});

test('shares the local PDF while offline', async () => {
  const {mediaFiles, callFunction, files, sharing} = setUpMediaFiles();
  const path = 'user-1/media/invoice.pdf';
  const shareFiles = jest.spyOn(sharing, 'shareFiles');
  callFunction.mockRejectedValue(new AppError('networkUnavailable', 'offline'));
  await files.write(path, '%PDF-1.7', 'utf8');
  await mediaFiles.openPdf('invoice-pdf');
  expect(shareFiles).toHaveBeenCalledWith([{path, mimeType: 'application/pdf'}]);
});
