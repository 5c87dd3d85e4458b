import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import type {DeviceServices} from './DeviceServices';
import {createPhoneCrashReporter} from './phone/createPhoneCrashReporter';
import {createPhoneNotifications} from './phone/createPhoneNotifications';
import {createPhonePurchases} from './phone/createPhonePurchases';
import {phoneCamera} from './phone/phoneCamera';
import {PhoneDatePicker} from './phone/PhoneDatePicker';
import {phoneDocumentPicker} from './phone/phoneDocumentPicker';
import {phoneFiles} from './phone/phoneFiles';
import {PhoneHtmlView} from './phone/PhoneHtmlView';
import {phoneImageCompressor} from './phone/phoneImageCompressor';
import {phoneImagePicker} from './phone/phoneImagePicker';
import {phoneLinks} from './phone/phoneLinks';
import {phoneSecureStorage} from './phone/phoneSecureStorage';
import {phoneSharing} from './phone/phoneSharing';
import {phoneStatusBar} from './phone/phoneStatusBar';

/** Call it once, from the entry point: it installs the crash and notification handlers. */
export function createPhoneDeviceServices(): DeviceServices {
  return {
    crashReporter: createPhoneCrashReporter(),
    secureStorage: phoneSecureStorage,
    DatePicker: PhoneDatePicker,
    datePickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
    clipboard: {copyText: text => Clipboard.setString(text)},
    statusBar: phoneStatusBar,
    sharing: phoneSharing,
    links: phoneLinks,
    HtmlView: PhoneHtmlView,
    files: phoneFiles,
    camera: phoneCamera,
    imagePicker: phoneImagePicker,
    documentPicker: phoneDocumentPicker,
    imageCompressor: phoneImageCompressor,
    notifications: createPhoneNotifications(),
    purchases: createPhonePurchases(),
  };
}
