// Registers native modules in place of a phone's, so that each library's own JavaScript runs in a
// test. Import this file before any device adapter.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { NativeModules, Platform } from 'react-native';
import { cachesDirectory, nativeFileSystem, removeSandbox } from './nativeFileSystem';

export const nativeModules = {
  ReactNativeFs: nativeFileSystem,
  RNAsyncStorage: {
    getValues: jest.fn(),
    setValues: jest.fn(),
    removeValues: jest.fn(),
    getKeys: jest.fn(),
  },
  RNMail: { mail: jest.fn() },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
  RNDocumentPicker: {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  },
  RNZipArchive: {
    zipFolder: jest.fn(),
    unzip: jest.fn(),
    listContents: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNViewShot: { captureRef: jest.fn(), releaseCapture: jest.fn() },
  PdfThumbnail: { generate: jest.fn() },
};
Object.assign(NativeModules, nativeModules);

// Jest resolves the library's iOS files, which omit the Android permission names.
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

/** Runs each test of the enclosing block as `platform`, with an empty file system. */
export function simulatePlatform(platform: 'ios' | 'android') {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
  });
  afterEach(removeSandbox);
}

export function describeOnBothPlatforms(defineTests: (platform: 'ios' | 'android') => void) {
  describe.each(['ios', 'android'] as const)('on %s', platform => {
    simulatePlatform(platform);
    defineTests(platform);
  });
}

/** Writes a file outside the vault, as a native library does, and returns its `file://` URI. */
export function writeNativeFile(name: string, text: string) {
  const path = join(cachesDirectory, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
  return pathToFileURL(path).href;
}

export function readFileUri(uri: string) {
  return readFileSync(fileURLToPath(uri), 'utf8');
}
