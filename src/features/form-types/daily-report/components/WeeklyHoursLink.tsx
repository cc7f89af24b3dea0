import { msg } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { LinkRow } from '../../../../components';
import { useFormRows, useLocale } from '../../../../hooks';
import { useStack } from '../../../../navigation';
import { dailyReportTypeKey } from '../domain/DailyReportData';

/** Opens the week that contains `date`, or else the current one. */
export function WeeklyHoursLink({ date }: { date?: string }): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  return (
    <LinkRow
      icon={Clock}
      label={t(msg`Weekly hours`)}
      value={t(msg`By worker and project, as CSV`)}
      onPress={() => stack.navigate('WeeklyHours', { date })}
    />
  );
}

/** The row on the Settings tab. It appears with the first Daily Report. */
export function WeeklyHoursSettingsRow(): ReactNode {
  const hasReports = useFormRows().data?.some(({ type }) => type === dailyReportTypeKey);
  return hasReports && <WeeklyHoursLink />;
}
