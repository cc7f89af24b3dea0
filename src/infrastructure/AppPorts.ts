import type { ComponentType } from 'react';
import type { SystemPorts } from '../application/ports/SystemPorts';
import type { Locale } from '../domain/locale';

export interface DayPickerProps {
  /** The accessible name of the day being chosen. */
  label: string;
  /** A local calendar day, `YYYY-MM-DD`. */
  day: string;
  locale: Locale;
  onPick(day: string): void;
  onDismiss(): void;
}

/** The system's calendar. It is mounted only while a day is being chosen. */
export interface DayPicker {
  /** An `inline` calendar is put in one of the app's sheets; a `dialog` opens by itself. */
  presentation: 'inline' | 'dialog';
  Calendar: ComponentType<DayPickerProps>;
}

/** All that an entry point hands to the app. Nothing is optional, so each entry supplies it all. */
export interface AppPorts extends SystemPorts {
  dayPicker: DayPicker;
}
