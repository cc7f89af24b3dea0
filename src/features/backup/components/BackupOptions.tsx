import { msg } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import {
  ActionBar,
  Callout,
  IconRow,
  LinkRow,
  PushButton,
  ScrollBody,
  TitledGroup,
  Txt,
} from '../../../components';
import { useLocale } from '../../../hooks';
import {
  describeContents,
  describeLastBackup,
  describeOmissions,
  reminderMessage,
} from '../domain/backupText';
import type { BackupScreenModel } from '../hooks/useBackupScreen';

export function BackupOptions({ model }: { model: BackupScreenModel }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { createdBackup, createBackup, chooseBackup } = model;
  const status = model.status.data;
  const omissions =
    createdBackup &&
    describeOmissions(createdBackup.manifest, locale, createdBackup.unreadableCount);
  return (
    <>
      <ScrollBody>
        <TitledGroup title={t(msg`Back up`)}>
          <IconRow
            icon={DatabaseBackup}
            label={t(msg`Keep a spare copy`)}
            value={status && describeLastBackup(status.lastBackupAt, locale)}
          />
          {status?.isReminderDue && (
            <Callout icon={Clock} tint="caution" text={t(reminderMessage)} />
          )}
          {createdBackup && (
            <Callout
              icon={CircleCheck}
              tint="success"
              text={t(
                msg`Backed up ${{ contents: describeContents(createdBackup.manifest, locale) }}.`,
              )}
            />
          )}
          {omissions ? <Callout icon={TriangleAlert} tint="caution" text={omissions} /> : null}
          <Txt variant="small" tone="muted">
            {t(
              msg`A backup is one zip file of your forms, signatures, photos, sent PDFs and settings. Keep it off this device, in a cloud drive or at the office. Anyone who has the file can read it.`,
            )}
          </Txt>
        </TitledGroup>
        <TitledGroup title={t(msg`Restore`)} bare>
          <LinkRow
            icon={ArchiveRestore}
            label={t(msg`Choose a backup`)}
            value={t(msg`You see what it holds first. Restoring deletes nothing.`)}
            onPress={chooseBackup}
          />
        </TitledGroup>
      </ScrollBody>
      <ActionBar>
        <PushButton
          label={t(msg`Share`)}
          name={t(msg`Share backup`)}
          icon={Share}
          look="tinted"
          className="grow"
          onPress={() => createBackup('share')}
        />
        <PushButton
          label={t(msg`Save backup`)}
          icon={Download}
          className="grow"
          onPress={() => createBackup('save')}
        />
      </ActionBar>
    </>
  );
}
