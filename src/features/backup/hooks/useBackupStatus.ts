import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { cacheKeys, useService, type Loadable } from '../../../hooks';
import type { BackupStatus } from '../application/BackupStatusTracker';
import { backupStatusToken } from '../application/backupTokens';

/** Refetches whenever the screen gains focus, since the status depends on the current date. */
export function useBackupStatus(): Loadable<BackupStatus> {
  const status = useService(backupStatusToken);
  return useQuery({
    queryKey: cacheKeys.visit(useId()),
    queryFn: () => status.getStatus(),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}
