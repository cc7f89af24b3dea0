import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { DetailHeading, ProgressOverlay, ScreenFrame } from '../../../components';
import { useLocale } from '../../../hooks';
import { BackupOptions } from '../components/BackupOptions';
import { RestoreSummary } from '../components/RestoreSummary';
import { useBackupScreen } from '../hooks/useBackupScreen';

export function BackupScreen(): ReactElement {
  const { t } = useLocale();
  const model = useBackupScreen();
  const { stagedBackup, progress, goBack } = model;
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`Backup and restore`)} onBack={goBack} />
      {stagedBackup ? (
        <RestoreSummary backup={stagedBackup} model={model} />
      ) : (
        <BackupOptions model={model} />
      )}
      {progress && <ProgressOverlay label={progress.label} done={progress.percent / 100} />}
    </ScreenFrame>
  );
}
