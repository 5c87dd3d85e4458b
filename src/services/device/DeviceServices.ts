import type {ComponentType} from 'react';
import type {Camera} from './Camera';
import type {Clipboard} from './Clipboard';
import type {CrashReporter} from './CrashReporter';
import type {DatePickerPresentation, DatePickerProps} from './DatePicker';
import type {DocumentPicker} from './DocumentPicker';
import type {Files} from './Files';
import type {HtmlViewProps} from './HtmlView';
import type {ImageCompressor} from './ImageCompressor';
import type {ImagePicker} from './ImagePicker';
import type {Links} from './Links';
import type {Notifications} from './Notifications';
import type {Purchases} from './Purchases';
import type {SecureStorage} from './SecureStorage';
import type {Sharing} from './Sharing';
import type {StatusBar} from './StatusBar';

/** Everything that the app needs from the phone. An entry point chooses the implementation. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  datePickerPresentation: DatePickerPresentation;
  clipboard: Clipboard;
  statusBar: StatusBar;
  sharing: Sharing;
  links: Links;
  HtmlView: ComponentType<HtmlViewProps>;
  files: Files;
  camera: Camera;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  imageCompressor: ImageCompressor;
  notifications: Notifications;
  purchases: Purchases;
}
