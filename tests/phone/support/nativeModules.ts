// Stand-ins for the native halves only. Each library's JavaScript, and all of the app's, runs as it does on a phone.
import { createHash, randomFillSync } from 'node:crypto';
import { askFor, device, outside, SAFE_AREA, SCREEN, type Permission } from './device';
import { notificationModules } from './notifications';

type Done = (errors: null, result?: unknown) => void;

const mockDevice = device;
const mockMetrics = { insets: SAFE_AREA, frame: SCREEN };
const unavailable = (permission: Permission) => {
  if (device.denied.has(permission)) throw new Error(`Missing ${permission} permission`);
};

/** An iPhone's photo: large, and HEIC, which the server refuses. */
const pick = (permission: Permission) => async () => {
  unavailable(permission);
  const result = { canceled: false, assets: [{ uri: outside.files.heic, width: 3024, height: 4032, type: 'image' }] };
  if (!device.endsAppBehindPicker) return result;
  device.pendingPick = result;
  return new Promise(() => {});
};

// Hermes has none of these.
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) Reflect.deleteProperty(Intl, name);

Object.assign(globalThis.expo.modules, {
  ...notificationModules,
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => device.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void device.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void device.keychain.delete(key),
  },
  ExpoWebBrowser: {
    // iOS answers with the redirect. Android opens a tab, and the redirect comes back as a link.
    openAuthSessionAsync: async (url: string) => ({ type: 'success', url: await outside.fillSignInPage(url) }),
    openBrowserAsync: async (url: string) => {
      void outside.fillSignInPage(url).then(redirect => device.listeners.url.forEach(listener => listener({ url: redirect })));
      return { type: 'opened' };
    },
  },
  ExpoSharing: { shareAsync: async (url: string) => void device.shared.push(url) },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: askFor('camera'),
    requestMediaLibraryPermissionsAsync: askFor('library'),
    async getPendingResultAsync() {
      const { pendingPick } = device;
      device.pendingPick = null;
      return pendingPick;
    },
    launchCameraAsync: pick('camera'),
    launchImageLibraryAsync: pick('library'),
  },
  ExpoImageManipulator: {
    manipulate: (uri: string) => {
      const saveAsync = async ({ format }: { format: string }) => ({ uri: format === 'jpeg' ? outside.files.jpeg : uri });
      return { resize: jest.fn(), release: jest.fn(), renderAsync: async () => ({ saveAsync, release: jest.fn() }) };
    },
  },
});

const mockCrypto = {
  getRandomValues: randomFillSync,
  digestStringAsync: async (_algorithm: string, text: string, { encoding }: { encoding: 'hex' | 'base64' }) =>
    createHash('sha256').update(text).digest(encoding),
};
jest.mock('expo-crypto/build/ExpoCrypto', () => ({ __esModule: true, default: mockCrypto }));

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false, getExpoGoProjectConfig: () => null }));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'outgrown' } },
}));

jest.mock('@react-native-async-storage/async-storage/lib/commonjs/RCTAsyncStorage', () => {
  const { storage } = mockDevice;
  return {
    multiGet: (keys: string[], done: Done) =>
      done(
        null,
        keys.map(key => [key, storage.get(key) ?? null])
      ),
    multiSet: (pairs: [string, string][], done: Done) =>
      done(
        null,
        pairs.forEach(pair => storage.set(...pair))
      ),
    multiRemove: (keys: string[], done: Done) =>
      done(
        null,
        keys.forEach(key => storage.delete(key))
      ),
    getAllKeys: (done: Done) => done(null, [...storage.keys()]),
  };
});

jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: mockDevice.connected ? 'wifi' : 'none', isConnected: mockDevice.connected }),
}));

jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: {
    getInitialURL: async () => mockDevice.launchUrl,
    addEventListener: (_type: string, listener: (event: { url: string }) => void) => {
      mockDevice.listeners.url.add(listener);
      return { remove: () => mockDevice.listeners.url.delete(listener) };
    },
    openSettings: async () => void mockDevice.settingsOpened++,
  },
}));

jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  __esModule: true,
  default: {
    addEventListener: (_type: string, handler: () => boolean) => {
      mockDevice.listeners.back.unshift(handler);
      return { remove: () => (mockDevice.listeners.back = mockDevice.listeners.back.filter(other => other !== handler)) };
    },
  },
}));

jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: { share: async ({ message }: { message: string }) => ({ action: 'sharedAction', shared: mockDevice.shared.push(message) }) },
}));

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({ __esModule: true, default: require('./networking').networking }));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: mockMetrics,
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(120),
  };
});

require('react-native-gesture-handler/jestSetup');
