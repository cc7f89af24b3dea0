import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../../components';
import { formatCalendarDate, formatWeekday, type Locale } from '../../../domain/locale';
import { daysAfter } from '../../../domain/services/calendar';
import { formatFormCount } from '../../../domain/services/recordCounts';
import { useLocale } from '../../../hooks';
import type { DayHeader } from '../domain/projectOverview';

function getDayName(day: string, today: string, locale: Locale): string {
  const { t } = locale;
  if (day === today) {
    return t(msg`Today`);
  }
  return day === daysAfter(today, -1) ? t(msg`Yesterday`) : formatWeekday(day, locale, 'short');
}

export function DayHeading({ day, formCount, today }: DayHeader & { today: string }): ReactElement {
  const locale = useLocale();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-1 pt-2">
      <View className="max-w-full flex-row items-center gap-2">
        <View className="h-2.5 w-2.5 rounded-full bg-primary" />
        <Txt role="heading" aria-level={2} variant="label" className="shrink">
          {`${getDayName(day, today, locale)}, ${formatCalendarDate(day, locale)}`}
        </Txt>
      </View>
      <View className="h-px grow bg-border" />
      <Txt variant="small" tone="muted">
        {formatFormCount(formCount, locale)}
      </Txt>
    </View>
  );
}
