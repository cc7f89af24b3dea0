import { msg } from '@lingui/core/macro';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { LinkRow, Txt } from '../../../components';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';
import { describeLastBackup, reminderMessage } from '../domain/backupText';
import { useBackupStatus } from '../hooks/useBackupStatus';

/** The row on the Settings tab. */
export function BackupRow(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const { data: status } = useBackupStatus();
  const label = t(msg`Backup and restore`);
  const reminderText = t(reminderMessage);
  return (
    <LinkRow
      icon={DatabaseBackup}
      label={label}
      name={status?.isReminderDue ? `${label}. ${reminderText}` : label}
      value={status && describeLastBackup(status.lastBackupAt, locale)}
      onPress={() => stack.navigate('Backup')}
    >
      {status?.isReminderDue && (
        <Txt variant="small" tone="caution">
          {reminderText}
        </Txt>
      )}
    </LinkRow>
  );
}
