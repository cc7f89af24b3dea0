import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { LinkRow, Txt } from '../../../components';
import { useStack } from '../../../navigation';
import { describeLastBackup, reminderText } from '../domain/backupText';
import { useBackupStatus } from '../hooks/useBackupStatus';

const label = 'Backup and restore';

/** The row on the Settings tab. */
export function BackupRow(): ReactElement {
  const stack = useStack();
  const { data: status } = useBackupStatus();
  return (
    <LinkRow
      icon={DatabaseBackup}
      label={label}
      name={status?.isReminderDue ? `${label}. ${reminderText}` : label}
      value={status && describeLastBackup(status.lastBackupAt)}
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
