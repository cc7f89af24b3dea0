import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { clockToken } from '../../../application/sharedTokens';
import { useAttempt } from '../../../components';
import { dayOf } from '../../../domain/services/calendar';
import {
  resolveDateRange,
  type DateRange,
  type DateSelection,
} from '../../../domain/services/dateRange';
import { useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { shareBookkeepingToken } from '../application/ShareBookkeepingUseCase';

interface BookkeepingModel {
  dates: DateSelection;
  isBusy: boolean;
  setDates(dates: DateSelection): void;
  shareInvoices(): void;
  sharePayments(): void;
  goBack(): void;
}

export function useBookkeepingScreen(): BookkeepingModel {
  const { t } = useLocale();
  const bookkeeping = useService(shareBookkeepingToken);
  const now = useService(clockToken);
  const { attempt, busy: isBusy } = useAttempt();
  const [dates, setDates] = useState<DateSelection>('thisMonth');
  const getRange = (): DateRange => resolveDateRange(dates, dayOf(now()));

  return {
    dates,
    isBusy,
    setDates,
    shareInvoices: () =>
      attempt(t(msg`Could not share`), () => bookkeeping.shareInvoices(getRange())),
    sharePayments: () =>
      attempt(t(msg`Could not share`), () => bookkeeping.sharePayments(getRange())),
    goBack: useStack().goBack,
  };
}
