import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getBaseLanguage } from '../../domain/locale';
import { dayOf, noonOf } from '../../domain/services/calendar';
import type { DayPicker, DayPickerProps } from '../AppPorts';

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

function IosCalendar({ label, day, locale, onPick, onDismiss }: DayPickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      locale={`${getBaseLanguage(locale.language)}-${locale.region.country}`}
      value={noonOf(day)}
      onValueChange={(_event, date) => onPick(dayOf(date))}
      onDismiss={onDismiss}
      style={styles.calendar}
    />
  );
}

/** Opens the system's dialog once on mount. Opening it again would reset the selection. */
function AndroidCalendar({ day, onPick, onDismiss }: DayPickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOf(day),
      onValueChange: (_event, date) => onPick(dayOf(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

export const iosDayPicker: DayPicker = { presentation: 'inline', Calendar: IosCalendar };
export const androidDayPicker: DayPicker = { presentation: 'dialog', Calendar: AndroidCalendar };
