import type { Insets, Size } from '../layout/geometry';

export interface DeviceSettings {
  platform: 'ios' | 'android';
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** In points. The window is edge-to-edge, so it includes `safeAreaInsets`. */
  windowSize: Size;
  safeAreaInsets: Insets;
  pixelRatio: number;
  /** A BCP 47 tag: the default locale of `Intl`, and the one that the core modules report. */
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
