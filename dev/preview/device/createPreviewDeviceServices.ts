import {BackHandler} from 'react-native';
import type {DeviceServices} from '../../../src/services/device/DeviceServices';
import {createFakePurchaseStore} from '../../fakePurchaseStore';
import {chooseImageUri} from './browserFiles';
import {createPreviewPermission} from './createPreviewPermission';
import {PreviewCameraView} from './PreviewCameraView';
import {PreviewDatePicker} from './PreviewDatePicker';
import {previewDocumentPicker} from './previewDocumentPicker';
import {previewFiles} from './previewFiles';
import {PreviewHtmlView} from './PreviewHtmlView';
import {previewImageCompressor} from './previewImageCompressor';
import {previewNotifications} from './previewNotifications';
import {previewSecureStorage} from './previewSecureStorage';
import {previewSharing} from './previewSharing';
import {STORAGE_KEYS} from './storageKeys';

export function createPreviewDeviceServices(): DeviceServices {
  // As on iOS, there is no back button. react-native-web would log an error for each listener.
  BackHandler.addEventListener = () => ({remove: () => {}});
  return {
    secureStorage: previewSecureStorage,
    crashReporter: {setUserId: () => {}, reportError: error => console.error(error)},
    DatePicker: PreviewDatePicker,
    datePickerPresentation: 'inline',
    clipboard: {copyText: text => navigator.clipboard.writeText(text).catch(console.warn)},
    statusBar: {setStyle: () => {}},
    sharing: previewSharing,
    links: {
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
      openSystemSettings: async () => console.info('System settings requested'),
    },
    HtmlView: PreviewHtmlView,
    files: previewFiles,
    camera: {
      ...createPreviewPermission(STORAGE_KEYS.cameraPermission),
      CameraView: PreviewCameraView,
    },
    imagePicker: {pickImage: chooseImageUri},
    documentPicker: previewDocumentPicker,
    imageCompressor: previewImageCompressor,
    notifications: previewNotifications,
    purchases: createFakePurchaseStore(localStorage),
  };
}
