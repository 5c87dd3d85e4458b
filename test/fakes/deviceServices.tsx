import {useImperativeHandle} from 'react';
import {Text, TextInput, View} from 'react-native';
import {createFakePurchaseStore} from '../../dev/fakePurchaseStore';
import {AppError} from '../../domain/errors/AppError';
import type {CameraViewProps} from '../../src/services/device/Camera';
import type {DatePickerProps} from '../../src/services/device/DatePicker';
import type {DeviceServices} from '../../src/services/device/DeviceServices';
import type {Files} from '../../src/services/device/Files';
import type {HtmlViewProps} from '../../src/services/device/HtmlView';
import type {Permission} from '../../src/services/device/Permission';
import {createMemoryStorage} from './memoryStorage';

const GRANTED_PERMISSION: Permission = {
  getPermissionStatus: async () => 'granted',
  requestPermission: async () => 'granted',
};

/** The content of an imported or downloaded file is its source URI. */
function createMemoryFiles(): Files {
  const contents = new Map<string, Buffer>();

  async function writeBytes(path: string, bytes: Buffer) {
    contents.set(path, bytes);
  }

  return {
    importFile: (sourceUri, path) => writeBytes(path, Buffer.from(sourceUri)),
    download: (url, path) => writeBytes(path, Buffer.from(url)),
    write: (path, content, encoding) => writeBytes(path, Buffer.from(content, encoding)),
    async readBase64(path) {
      const bytes = contents.get(path);
      if (!bytes) {
        throw new AppError('storageUnreadable', `No file at path ${path}`);
      }
      return bytes.toString('base64');
    },
    exists: async path => contents.has(path),
    getUri: async path => `file:///files/${path}`,
    async remove(path) {
      contents.delete(path);
    },
    removeDirectory: async directory =>
      [...contents.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .forEach(path => contents.delete(path)),
    removeTemporaryFiles: async () => {},
  };
}

function FakeDatePicker({value, onChange}: DatePickerProps) {
  return <TextInput accessibilityLabel="Date picker" value={value} onChangeText={onChange} />;
}

function FakeHtmlView({html, title}: HtmlViewProps) {
  return <Text accessibilityLabel={title}>{html}</Text>;
}

function FakeCameraView({ref}: CameraViewProps) {
  useImperativeHandle(ref, () => ({takePhoto: async () => 'file:///tmp/captured.jpg'}), []);
  return <View testID="camera-view" />;
}

/** Everything succeeds. Use `jest.spyOn` on a service to observe a call or change its result. */
export function createFakeDeviceServices(): DeviceServices {
  return {
    secureStorage: createMemoryStorage(),
    crashReporter: {setUserId: () => {}, reportError: () => {}},
    DatePicker: FakeDatePicker,
    datePickerPresentation: 'inline',
    clipboard: {copyText: () => {}},
    statusBar: {setStyle: () => {}},
    sharing: {shareText: async () => 'shared', shareFiles: async () => 'shared'},
    links: {openUrl: async () => {}, openSystemSettings: async () => {}},
    HtmlView: FakeHtmlView,
    files: createMemoryFiles(),
    camera: {...GRANTED_PERMISSION, CameraView: FakeCameraView},
    imagePicker: {pickImage: async () => 'file:///tmp/picked.jpg'},
    documentPicker: {pickDocuments: async () => []},
    imageCompressor: {compressImage: async uri => ({uri, byteCount: uri.length})},
    notifications: {
      ...GRANTED_PERMISSION,
      replaceReminders: async () => {},
      cancelAllReminders: async () => {},
      subscribeToTaps: () => () => {},
    },
    purchases: createFakePurchaseStore(createMemoryStorage()),
  };
}
