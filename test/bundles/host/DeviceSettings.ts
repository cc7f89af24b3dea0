import type { FakeDevice } from '../../nativeModules';
import type { Insets, Size } from '../layout/geometry';

export interface DeviceSettings {
  platform: 'ios' | 'android';
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** In points. The window is edge-to-edge, so it includes `safeAreaInsets`. */
  windowSize: Size;
  safeAreaInsets: Insets;
  pixelRatio: number;
  /** A BCP 47 tag, which sets the phone's language and region and the default locale of `Intl`. */
  locale: string;
  /** The virtual clock's initial value, in milliseconds since the epoch. */
  startTime: number;
}

/** The smallest supported phone with the largest supported text. */
export const defaultSettings: DeviceSettings = {
  platform: 'android',
  colorScheme: 'light',
  fontScale: 2,
  windowSize: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, right: 0, bottom: 24, left: 0 },
  pixelRatio: 2,
  locale: 'en-CA',
  // The fake file system takes its modification times from the real clock.
  startTime: Date.now(),
};

/** The system settings of a phone that uses the defaults of `languageTag`. */
export function getLocaleSettings(languageTag: string): FakeDevice['locale'] {
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(12345.6);
  const getSeparator = (type: string): string =>
    numberParts.find(part => part.type === type)?.value ?? '';
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTags: [languageTag],
    country: new Intl.Locale(languageTag).maximize().region ?? '',
    decimalSeparator: getSeparator('decimal'),
    groupingSeparator: getSeparator('group'),
    uses24HourClock: !hour12,
  };
}
