import type { ReactElement } from 'react';
import { DetailHeading, ProgressOverlay, ScreenFrame } from '../../../components';
import { BackupOptions } from '../components/BackupOptions';
import { RestoreSummary } from '../components/RestoreSummary';
import { useBackupScreen } from '../hooks/useBackupScreen';

export function BackupScreen(): ReactElement {
  const model = useBackupScreen();
  const { stagedBackup, progress, goBack } = model;
  return (
    <ScreenFrame>
      <DetailHeading title="Backup and restore" onBack={goBack} />
      {stagedBackup ? (
        <RestoreSummary backup={stagedBackup} model={model} />
      ) : (
        <BackupOptions model={model} />
      )}
      {progress && <ProgressOverlay label={progress.label} done={progress.percent / 100} />}
    </ScreenFrame>
  );
}
