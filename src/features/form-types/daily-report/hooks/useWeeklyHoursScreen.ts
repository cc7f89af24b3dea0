import { msg } from '@lingui/core/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { clockToken } from '../../../../application/sharedTokens';
import { useAttempt } from '../../../../components';
import { dayOf, daysAfter } from '../../../../domain/services/calendar';
import { cacheKeys, useLocale, useService, type Loadable } from '../../../../hooks';
import { useStack } from '../../../../navigation';
import { weeklyHoursToken } from '../application/WeeklyHoursUseCase';
import { daysPerWeek, type WeeklyHours } from '../domain/weeklyHours';

export interface WeeklyHoursModel {
  week: Loadable<WeeklyHours>;
  isSharing: boolean;
  moveByWeeks(weekCount: number): void;
  changeWeekStart(date: string): void;
  shareWeek(): void;
  goBack(): void;
}

/** Starts on the week that contains `initialDate`, or else today. */
export function useWeeklyHoursScreen(initialDate: string | undefined): WeeklyHoursModel {
  const { t } = useLocale();
  const now = useService(clockToken);
  const weeklyHours = useService(weeklyHoursToken);
  const { attempt, busy } = useAttempt();
  const [date, setDate] = useState(() => initialDate ?? dayOf(now()));
  const week = useQuery({
    queryKey: [...cacheKeys.visit(useId()), date],
    queryFn: () => weeklyHours.readWeek(date),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    week,
    isSharing: busy,
    moveByWeeks: weekCount => setDate(current => daysAfter(current, weekCount * daysPerWeek)),
    changeWeekStart: startDate =>
      attempt(t(msg`Could not save`), async () => {
        await weeklyHours.saveWeekStart(startDate);
        setDate(startDate);
        // `date` may be unchanged while its week is not.
        await week.refetch();
      }),
    shareWeek: () => attempt(t(msg`Could not share`), () => weeklyHours.shareWeek(date)),
    goBack: useStack().goBack,
  };
}
