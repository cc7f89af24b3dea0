import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { AppPorts } from '../AppPorts';
import { androidMailComposer } from './androidMailComposer';
import { androidDayPicker, iosDayPicker } from './dayPickers';
import { deviceArchiver } from './deviceArchiver';
import { deviceFatalErrors } from './deviceFatalErrors';
import { deviceFileChooser } from './deviceFileChooser';
import { deviceFileVault } from './deviceFileVault';
import { deviceFileViewer } from './deviceFileViewer';
import { deviceLocalePreferences } from './deviceLocalePreferences';
import { devicePdfPageImages } from './devicePdfPageImages';
import { devicePhotoSource } from './devicePhotoSource';
import { deviceShareSheet } from './deviceShareSheet';
import { deviceViewCapture } from './deviceViewCapture';
import { iosMailComposer } from './iosMailComposer';

export function createDevicePorts(): AppPorts {
  const isIos = Platform.OS === 'ios';
  return {
    keyValue: createAsyncStorage('triplicate'),
    files: deviceFileVault,
    mail: isIos ? iosMailComposer : androidMailComposer,
    shareSheet: deviceShareSheet,
    photoSource: devicePhotoSource,
    viewCapture: deviceViewCapture,
    pdfPageImages: devicePdfPageImages,
    archiver: deviceArchiver,
    fileChooser: deviceFileChooser,
    fileViewer: deviceFileViewer,
    fatalErrors: deviceFatalErrors,
    localePreferences: deviceLocalePreferences,
    dayPicker: isIos ? iosDayPicker : androidDayPicker,
    now: () => new Date(),
    newId: () => uuid(),
  };
}
