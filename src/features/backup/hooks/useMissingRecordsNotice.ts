import { msg } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useAttempt } from '../../../components';
import { cacheKeys, useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { missingRecordsToken } from '../application/backupTokens';

interface MissingRecordsNoticeModel {
  isVisible: boolean;
  openBackupScreen(): void;
  dismissNotice(): void;
}

/** Refetches whenever the screen gains focus, since a restore ends the notice. */
export function useMissingRecordsNotice(): MissingRecordsNoticeModel {
  const { t } = useLocale();
  const stack = useStack();
  const missingRecords = useService(missingRecordsToken);
  const { attempt } = useAttempt();
  const { data: isVisible, refetch } = useQuery({
    queryKey: cacheKeys.visit(useId()),
    queryFn: () => missingRecords.isNoticeDue(),
    initialData: false,
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  return {
    isVisible,
    openBackupScreen: () => stack.navigate('Backup'),
    dismissNotice: () =>
      attempt(t(msg`Could not save`), async () => {
        await missingRecords.dismissNotice();
        await refetch();
      }),
  };
}
