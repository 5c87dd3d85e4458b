/**
 * Replaces the native half of each device library, so that its real JavaScript runs in Jest.
 * Import this file before any module that imports one of those libraries.
 */
import {NativeModules} from 'react-native';
import {nativeFileSystem} from './nativeFileSystemMock';

function mockAsyncMethod(result?: unknown): jest.Mock {
  return jest.fn().mockResolvedValue(result);
}

const createSubscription = () => ({remove: () => {}});
const eventEmitterMethods = {addListener: () => {}, removeListeners: () => {}};

export const nativeModules = {
  BugsnagReactNative: {
    configure: jest.fn().mockReturnValue({
      apiKey: '0123456789abcdef0123456789abcdef',
      // Bugsnag's global handlers would replace those of Jest.
      autoDetectErrors: false,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
    }),
    getPayloadInfoAsync: mockAsyncMethod({}),
    dispatchAsync: mockAsyncMethod(true),
    updateUser: jest.fn(),
  },
  BugsnagReactNativeEmitter: eventEmitterMethods,
  ImagePicker: {launchImageLibrary: jest.fn()},
  NotifeeApiModule: {
    ...eventEmitterMethods,
    getNotificationSettings: mockAsyncMethod({authorizationStatus: 1}),
    requestPermission: mockAsyncMethod({authorizationStatus: 1}),
    getInitialNotification: mockAsyncMethod(null),
    createTriggerNotification: mockAsyncMethod(),
    cancelTriggerNotifications: mockAsyncMethod(),
    cancelAllNotifications: mockAsyncMethod(),
  },
  ReactNativeFs: nativeFileSystem,
  RNCClipboard: {...eventEmitterMethods, setString: jest.fn()},
  RNCWebViewModule: {shouldStartLoadWithLockIdentifier: jest.fn()},
  RNDocumentPicker: {pick: jest.fn()},
  RNEncryptedStorage: {
    getItem: mockAsyncMethod(),
    setItem: mockAsyncMethod(),
    removeItem: mockAsyncMethod(),
    clear: mockAsyncMethod(),
  },
  RNGetRandomValues: {getRandomBase64: jest.fn()},
  RNShare: {getConstants: () => ({}), open: mockAsyncMethod({success: true})},
  SettingsManager: {getConstants: () => ({settings: {}}), setValues: jest.fn()},
};

export const nativePhotoOutput = {capturePhotoToFile: jest.fn()};

export const nativeCameraController = {
  configure: mockAsyncMethod(),
  setTorchMode: mockAsyncMethod(),
};

export const nativeCameraDevices = {
  cameraDevices: [],
  getDefaultCamera: jest.fn(),
  addOnCameraDevicesChangedListener: createSubscription,
};

const nativeCameraSession = {
  configure: mockAsyncMethod([nativeCameraController]),
  start: mockAsyncMethod(),
  stop: mockAsyncMethod(),
  addOnErrorListener: createSubscription,
};

/** Nitro's native objects. A `jest.mock` factory can read only names that start with `mock`. */
export const mockHybridObjects = {
  CameraFactory: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: mockAsyncMethod(true),
    createDeviceFactory: async () => nativeCameraDevices,
    createCameraSession: async () => nativeCameraSession,
    createPhotoOutput: () => nativePhotoOutput,
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates: () => {},
      stopOrientationUpdates: () => {},
    }),
  },
  ImageFactory: {loadFromFileAsync: jest.fn()},
  RnIap: {
    initConnection: mockAsyncMethod(true),
    addPurchaseUpdatedListener: jest.fn(),
    addPurchaseErrorListener: jest.fn(),
    fetchProducts: mockAsyncMethod([]),
    requestPurchase: mockAsyncMethod([]),
    getAvailablePurchases: mockAsyncMethod([]),
    finishTransaction: mockAsyncMethod(true),
    syncIOS: mockAsyncMethod(true),
  },
};

Object.assign(NativeModules, nativeModules);
// Without synchronous native calls, Bugsnag assumes that it runs in a remote debugger.
Object.assign(globalThis, {nativeCallSyncHook: () => {}});

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: (name: keyof typeof mockHybridObjects) => mockHybridObjects[name] ?? {},
  },
  getHostComponent: (name: string) => name,
  callback: (listener: unknown) => listener,
}));
// Jest cannot load the CommonJS build of nitro-image, whose `Images` is the native object itself.
jest.mock('react-native-nitro-image', () => ({Images: mockHybridObjects.ImageFactory}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
});
