import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useAskUser, useAttempt } from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { backupStatusToken, createBackupToken } from '../application/backupTokens';
import type { BackupDestination, CreatedBackup } from '../application/CreateBackupUseCase';
import type { BackupRequest } from '../domain/backupFormat';
import { useBlockingProgress, type TaskProgress } from './useBlockingProgress';

interface BackupCreation {
  progress: TaskProgress | undefined;
  /** The last one that is known to be saved. */
  createdBackup: CreatedBackup | undefined;
  createBackup(destination: BackupDestination, request: BackupRequest): Promise<void>;
}

export function useBackupCreation(): BackupCreation {
  const { t } = useLocale();
  const createBackup = useService(createBackupToken);
  const statusTracker = useService(backupStatusToken);
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const { progress, runTask } = useBlockingProgress();
  const [createdBackup, setCreatedBackup] = useState<CreatedBackup>();

  /** Android's share sheet reports success even when it is dismissed. */
  const confirmDelivery = async (destination: BackupDestination, title: string): Promise<boolean> =>
    destination === 'save' ||
    Platform.OS !== 'android' ||
    ask({ title, yes: t(msg`Yes`), no: t(msg`No`) });

  return {
    progress,
    createdBackup,
    createBackup: (destination, request) => {
      const isSetup = request.scope === 'setup';
      return attempt(
        t(isSetup ? msg`Could not make the setup file` : msg`Could not back up`),
        async () => {
          setCreatedBackup(undefined);
          const result = await runTask(
            t(isSetup ? msg`Making the setup file…` : msg`Making the backup…`),
            onProgress => createBackup.execute(destination, request, onProgress),
          );
          const question = t(
            isSetup ? msg`Did you share the setup file?` : msg`Did you share the backup?`,
          );
          if (result && (await confirmDelivery(destination, question))) {
            await statusTracker.recordBackup(result);
            setCreatedBackup(result);
          }
        },
      );
    },
  };
}
