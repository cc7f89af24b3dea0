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
import { useBoundField } from './useBoundField';

interface DateFieldProps extends LabelProps {
  name: string;
  /** The accessible name of a button that sets the value to `null`. Without it there is none. */
  clearLabel?: string;
}

/** Holds a local calendar day. */
export function DateField({ name, clearLabel, ...labels }: DateFieldProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const now = useService(clockToken);
  const { Calendar, presentation } = useService(dayPickerToken);
  const { value, set, error } = useBoundField<string | null>(name);
  const [open, setOpen] = useState(false);
  const [day, setDay] = useState('');
  const confirmed = useRef(false);
  const { label } = labels;
  const shown = value ? formatCalendarDate(value, locale) : t(msg`Not set`);

  const begin = (): void => {
    confirmed.current = false;
    setDay(value ?? dayOf(now()));
    setOpen(true);
  };
  const close = (): void => setOpen(false);

  return (
    <Labelled {...labels} error={error}>
      <View className={boxClasses(error)}>
        <Pressable
          role="button"
          aria-label={label}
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
            onPress={() => set(null)}
          />
        ) : null}
      </View>
      {presentation === 'inline' ? (
        <BottomSheet
          open={open}
          title={label}
          onClose={close}
          onClosed={() => confirmed.current && set(day)}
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
              set(picked);
            }}
            onDismiss={close}
          />
        )
      )}
    </Labelled>
  );
}
