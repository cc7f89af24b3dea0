import { msg } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { useAttempt } from '../../../components';
import { joinParts } from '../../../domain/services/text';
import { useCompany, useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { BackupStatus } from '../application/BackupStatusTracker';
import { inspectBackupToken, restoreBackupToken } from '../application/backupTokens';
import type { BackupDestination, CreatedBackup } from '../application/CreateBackupUseCase';
import type { StagedBackup } from '../application/InspectBackupUseCase';
import type { RestoreChoices } from '../domain/RestorePlan';
import { useBackupCreation } from './useBackupCreation';
import { useBackupScope, type BackupScopeModel } from './useBackupScope';
import { useBackupStatus } from './useBackupStatus';
import { useBlockingProgress, type TaskProgress } from './useBlockingProgress';

export interface BackupScreenModel {
  status: BackupStatus | undefined;
  scope: BackupScopeModel;
  phoneDescription: string;
  progress: TaskProgress | undefined;
  createdBackup: CreatedBackup | undefined;
  stagedBackup: StagedBackup | null;
  isRestored: boolean;
  createBackup(destination: BackupDestination): void;
  chooseBackup(): void;
  confirmRestore(stagedBackup: StagedBackup, choices: RestoreChoices): void;
  closeSummary(): void;
  openSetupFile(): void;
  openThisPhone(): void;
  showForms(): void;
  goBack(): void;
}

export function useBackupScreen(): BackupScreenModel {
  const { t } = useLocale();
  const stack = useStack();
  const inspectBackup = useService(inspectBackupToken);
  const restoreBackup = useService(restoreBackupToken);
  const { attempt } = useAttempt();
  const { data: company } = useCompany();
  const status = useBackupStatus();
  const scope = useBackupScope(status.data?.hasFullBackup ?? false);
  const creation = useBackupCreation();
  const { progress, runTask } = useBlockingProgress();
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);
  const [restoredBackup, setRestoredBackup] = useState<StagedBackup>();

  useEffect(
    () => () => {
      if (stagedBackup) {
        inspectBackup.discardStagedBackup(stagedBackup);
      }
    },
    [inspectBackup, stagedBackup],
  );

  return {
    status: status.data,
    scope,
    phoneDescription: joinParts([company?.yourName, company?.initials || t(msg`No initials`)]),
    progress: progress ?? creation.progress,
    createdBackup: creation.createdBackup,
    stagedBackup,
    isRestored: stagedBackup === restoredBackup,
    createBackup: destination =>
      creation.createBackup(destination, scope.request).then(() => status.refetch()),
    chooseBackup: () =>
      attempt(t(msg`Nothing was restored`), async () => {
        setStagedBackup(
          await runTask(t(msg`Checking the backup…`), onProgress =>
            inspectBackup.execute(onProgress),
          ),
        );
      }),
    confirmRestore: (staged, choices) =>
      attempt(t(msg`Could not finish restoring`), async () => {
        await runTask(t(msg`Restoring…`), onProgress =>
          restoreBackup.execute(staged, choices, onProgress),
        );
        setRestoredBackup(staged);
        status.refetch();
      }),
    closeSummary: () => setStagedBackup(null),
    openSetupFile: () => stack.navigate('SetupFile'),
    openThisPhone: () => stack.navigate('ThisPhone'),
    showForms: () => stack.popTo('Tabs', { screen: 'Forms' }),
    goBack: stack.goBack,
  };
}
