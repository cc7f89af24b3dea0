import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../../../components';
import { useLocale } from '../../../../hooks';
import type { WorkerHours } from '../domain/DailyReportData';
import { listHourFacts } from '../domain/workerHours';

export function HourTotalsPanel({ workers }: { workers: WorkerHours[] }): ReactElement {
  const facts = listHourFacts(workers, useLocale());
  return (
    <View className="gap-2 rounded-xl border border-border bg-card p-4">
      {facts.map(({ label, value }, index) => {
        const isTotal = index === facts.length - 1;
        const variant = isTotal ? 'title' : 'small';
        return (
          <View
            key={label}
            accessible
            className={`flex-row flex-wrap justify-between gap-x-3 ${isTotal ? 'border-t border-border pt-2' : ''}`}
          >
            <Txt variant={variant} tone={isTotal ? 'foreground' : 'muted'} className="max-w-full">
              {label}
            </Txt>
            <Txt variant={variant} testID={isTotal ? 'total-hours' : undefined}>
              {value}
            </Txt>
          </View>
        );
      })}
    </View>
  );
}
