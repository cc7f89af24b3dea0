import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../../components';
import { daysAfter, dayText } from '../../../domain/services/calendar';
import { countText } from '../../../domain/services/text';
import type { DayHeader } from '../domain/projectOverview';

function getDayName(day: string, today: string): string {
  if (day === today) {
    return 'Today';
  }
  return day === daysAfter(today, -1) ? 'Yesterday' : dayjs(day).format('ddd');
}

export function DayHeading({ day, formCount, today }: DayHeader & { today: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-1 pt-2">
      <View className="h-2.5 w-2.5 rounded-full bg-primary" />
      <Txt role="heading" aria-level={2} variant="label" className="shrink">
        {`${getDayName(day, today)}, ${dayText(day)}`}
      </Txt>
      <View className="h-px grow bg-border" />
      <Txt variant="small" tone="muted">
        {countText(formCount, 'form')}
      </Txt>
    </View>
  );
}
