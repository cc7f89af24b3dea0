import { msg } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useAskUser, useAttempt } from '../../../components';
import { useLocale, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { BackupStatus } from '../application/BackupStatusTracker';
import {
  backupStatusToken,
  createBackupToken,
  inspectBackupToken,
  restoreBackupToken,
} from '../application/backupTokens';
import type { BackupDestination, CreatedBackup } from '../application/CreateBackupUseCase';
import type { StagedBackup } from '../application/InspectBackupUseCase';
import { useBackupStatus } from './useBackupStatus';
import { useBlockingProgress, type TaskProgress } from './useBlockingProgress';

export interface BackupScreenModel {
  status: Loadable<BackupStatus>;
  progress: TaskProgress | undefined;
  createdBackup: CreatedBackup | undefined;
  stagedBackup: StagedBackup | null;
  isRestored: boolean;
  createBackup(destination: BackupDestination): void;
  chooseBackup(): void;
  confirmRestore(stagedBackup: StagedBackup): void;
  cancelRestore(): void;
  showForms(): void;
  goBack(): void;
}

export function useBackupScreen(): BackupScreenModel {
  const { t } = useLocale();
  const stack = useStack();
  const createBackup = useService(createBackupToken);
  const inspectBackup = useService(inspectBackupToken);
  const restoreBackup = useService(restoreBackupToken);
  const statusTracker = useService(backupStatusToken);
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const status = useBackupStatus();
  const { progress, runTask } = useBlockingProgress();
  const [createdBackup, setCreatedBackup] = useState<CreatedBackup>();
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(
    () => () => {
      if (stagedBackup) {
        inspectBackup.discardStagedBackup(stagedBackup);
      }
    },
    [inspectBackup, stagedBackup],
  );

  /** Android's share sheet reports success even when it is dismissed. */
  const confirmDelivery = async (destination: BackupDestination): Promise<boolean> =>
    destination === 'save' ||
    Platform.OS !== 'android' ||
    ask({ title: t(msg`Did you share the backup?`), yes: t(msg`Yes`), no: t(msg`No`) });

  return {
    status,
    progress,
    createdBackup,
    stagedBackup,
    isRestored,
    createBackup: destination =>
      attempt(t(msg`Could not back up`), async () => {
        const result = await runTask(t(msg`Making the backup…`), onProgress =>
          createBackup.execute(destination, onProgress),
        );
        if (result && (await confirmDelivery(destination))) {
          await statusTracker.recordBackup(result.manifest.createdAt);
          setCreatedBackup(result);
          status.refetch();
        }
      }),
    chooseBackup: () =>
      attempt(t(msg`Nothing was restored`), async () => {
        setStagedBackup(
          await runTask(t(msg`Checking the backup…`), onProgress =>
            inspectBackup.execute(onProgress),
          ),
        );
      }),
    confirmRestore: staged =>
      attempt(t(msg`Could not finish restoring`), async () => {
        await runTask(t(msg`Restoring…`), onProgress => restoreBackup.execute(staged, onProgress));
        setIsRestored(true);
      }),
    cancelRestore: () => setStagedBackup(null),
    showForms: () => stack.popTo('Tabs', { screen: 'Forms' }),
    goBack: stack.goBack,
  };
}
