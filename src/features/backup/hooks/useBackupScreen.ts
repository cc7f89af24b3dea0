import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useAskUser, useAttempt } from '../../../components';
import { useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { BackupStatus } from '../application/BackupStatusTracker';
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
  const stack = useStack();
  const backup = useService('backup');
  const { drafts } = useService('forms');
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
        backup.inspect.discardStagedBackup(stagedBackup);
      }
    },
    [backup, stagedBackup],
  );

  /** Android's share sheet reports success even when it is dismissed. */
  const confirmDelivery = async (destination: BackupDestination): Promise<boolean> =>
    destination === 'save' ||
    Platform.OS !== 'android' ||
    ask({ title: 'Did you share the backup?', yes: 'Yes', no: 'No' });

  return {
    status,
    progress,
    createdBackup,
    stagedBackup,
    isRestored,
    createBackup: destination =>
      attempt('Could not back up', async () => {
        await drafts.flush();
        const result = await runTask('Making the backup…', onProgress =>
          backup.create.execute(destination, onProgress),
        );
        if (result && (await confirmDelivery(destination))) {
          await backup.status.recordBackup(result.manifest.createdAt);
          setCreatedBackup(result);
          status.refetch();
        }
      }),
    chooseBackup: () =>
      attempt('Nothing was restored', async () => {
        await drafts.flush();
        setStagedBackup(
          await runTask('Checking the backup…', onProgress => backup.inspect.execute(onProgress)),
        );
      }),
    confirmRestore: staged =>
      attempt('Could not finish restoring', async () => {
        await drafts.flush();
        // A pending draft that is saved after the restore would overwrite the restored form.
        if (drafts.failure() !== undefined) {
          throw new Error('Your latest edits must be saved first. Free some space, then retry.');
        }
        await runTask('Restoring…', onProgress => backup.restore.execute(staged, onProgress));
        setIsRestored(true);
      }),
    cancelRestore: () => setStagedBackup(null),
    showForms: () => stack.popTo('Tabs', { screen: 'Forms' }),
    goBack: stack.goBack,
  };
}
