import { msg } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { clockToken } from '../../application/sharedTokens';
import { formatCalendarDate } from '../../domain/locale';
import { dayOf } from '../../domain/services/calendar';
import { useLocale, useService } from '../../hooks';
import { GlyphButton, PushButton } from '../buttons';
import { Glyph } from '../Glyph';
import { BottomSheet } from '../overlays/sheets';
import { dayPickerToken } from '../serviceTokens';
import { Txt } from '../Txt';
import { boxClasses, Labelled, type LabelProps } from './Labelled';

export interface DateBoxProps extends LabelProps {
  /** A local `YYYY-MM-DD` date. */
  value: string | null;
  onChange(value: string | null): void;
  /** The accessible name of a button that sets the value to `null`. Without it there is none. */
  clearLabel?: string;
}

/** Shows a date, and opens the system's picker. */
export function DateBox({ value, onChange, clearLabel, ...labels }: DateBoxProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const now = useService(clockToken);
  const { Calendar, presentation } = useService(dayPickerToken);
  const [open, setOpen] = useState(false);
  const [day, setDay] = useState('');
  const confirmed = useRef(false);
  const { label, error } = labels;
  const shown = value ? formatCalendarDate(value, locale) : t(msg`Not set`);

  const begin = (): void => {
    confirmed.current = false;
    setDay(value ?? dayOf(now()));
    setOpen(true);
  };
  const close = (): void => setOpen(false);

  return (
    <Labelled {...labels}>
      <View className={boxClasses(error)}>
        <Pressable
          role="button"
          aria-label={labels.spoken ?? label}
          accessibilityHint={shown}
          onPress={begin}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3 py-2.5 active:opacity-60"
        >
          <Glyph icon={CalendarDays} colour="muted-foreground" />
          <Txt tone={value ? 'foreground' : 'muted'} className="flex-1">
            {shown}
          </Txt>
        </Pressable>
        {clearLabel && value ? (
          <GlyphButton
            name={clearLabel}
            icon={X}
            size={20}
            look="quiet"
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {presentation === 'inline' ? (
        <BottomSheet
          open={open}
          title={label}
          onClose={close}
          onClosed={() => confirmed.current && onChange(day)}
        >
          <Calendar label={label} day={day} locale={locale} onPick={setDay} onDismiss={close} />
          <PushButton
            label={t(msg`Done`)}
            onPress={() => {
              confirmed.current = true;
              close();
            }}
          />
        </BottomSheet>
      ) : (
        open && (
          <Calendar
            label={label}
            day={day}
            locale={locale}
            onPick={picked => {
              close();
              onChange(picked);
            }}
            onDismiss={close}
          />
        )
      )}
    </Labelled>
  );
}
