import { msg } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconRow, Panel, PushButton, Txt } from '../../../components';
import { useLocale } from '../../../hooks';
import { useMissingRecordsNotice } from '../hooks/useMissingRecordsNotice';

/** Points to Restore on a phone that has the app's files but none of its records. */
export function MissingRecordsNotice(): ReactNode {
  const { t } = useLocale();
  const { isVisible, openBackupScreen, dismissNotice } = useMissingRecordsNotice();
  return (
    isVisible && (
      <Panel>
        <IconRow icon={ArchiveRestore} label={t(msg`Your forms did not reach this phone`)} />
        <Txt variant="small" tone="muted">
          {t(
            msg`Their photos, signatures and PDFs are here and will be kept. To get the forms back, restore a backup. You can make one in Settings on your old phone.`,
          )}
        </Txt>
        <View className="flex-row flex-wrap gap-2">
          <PushButton
            label={t(msg`Dismiss`)}
            look="outline"
            className="grow"
            onPress={dismissNotice}
          />
          <PushButton
            label={t(msg`Restore a backup`)}
            className="shrink grow"
            onPress={openBackupScreen}
          />
        </View>
      </Panel>
    )
  );
}
