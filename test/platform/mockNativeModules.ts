// Replaces the native half of every library that the iOS adapters use. Import this module before
// an adapter or index.js. Except for op-sqlite and AsyncStorage, each library's JavaScript runs.

import { NativeModules } from 'react-native';
import { nativeFileSystem } from './nativeFileSystem';

jest.mock('@op-engineering/op-sqlite', () => require('./opSqliteMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

export const nativeBilling = {
  getProduct: jest.fn(async () => null),
  purchase: jest.fn(),
  syncTransactions: jest.fn(),
  getCurrentEntitlements: jest.fn(async () => []),
};

export const nativeSyncStore = {
  getAccount: jest.fn(async () => ({ value: { status: 'noAccount', accountId: null } })),
  createZone: jest.fn(),
  fetchChanges: jest.fn(),
  saveRecords: jest.fn(),
};

export const nativeNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const nativeLocalize = {
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getNumberFormatSettings: jest.fn(() => ({ decimalSeparator: '.', groupingSeparator: ',' })),
};

export const nativeDocumentPicker = { pick: jest.fn() };

export const nativeShare = { getConstants: () => ({}), open: jest.fn() };

/** `NATIVE_FIREBASE_APPS` is empty in a build without GoogleService-Info.plist. */
export const nativeFirebaseApp = {
  NATIVE_FIREBASE_APPS: [],
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const nativeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  logPromise: jest.fn(),
  setAttribute: jest.fn(),
  recordErrorPromise: jest.fn(),
};

Object.assign(NativeModules, {
  NativeBilling: nativeBilling,
  NativeSyncStore: nativeSyncStore,
  NativeRNFBTurboApp: nativeFirebaseApp,
  NativeRNFBTurboCrashlytics: nativeCrashlytics,
  RNCNetInfo: nativeNetInfo,
  RNDocumentPicker: nativeDocumentPicker,
  RNFSManager: nativeFileSystem,
  RNLocalize: nativeLocalize,
  RNShare: nativeShare,
});
