import { msg } from '@lingui/core/macro';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout, PushButton } from '../../../components';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';
import { reminderMessage } from '../domain/backupText';
import { useBackupStatus } from '../hooks/useBackupStatus';
import { MissingRecordsNotice } from './MissingRecordsNotice';

/** What the Forms tab says about backups, which is usually nothing. */
export function BackupNotices(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const { data: status } = useBackupStatus();
  return (
    <View className="gap-3">
      <MissingRecordsNotice />
      {status?.isReminderDue && (
        <Callout icon={DatabaseBackup} tint="caution" text={t(reminderMessage)}>
          <PushButton
            label={t(msg`Back up now`)}
            look="outline"
            className="grow"
            onPress={() => stack.navigate('Backup')}
          />
        </Callout>
      )}
    </View>
  );
}
