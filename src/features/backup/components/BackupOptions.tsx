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
import {
  describeContents,
  describeLastBackup,
  describeOmissions,
  reminderText,
} from '../domain/backupText';
import type { BackupScreenModel } from '../hooks/useBackupScreen';

export function BackupOptions({ model }: { model: BackupScreenModel }): ReactElement {
  const { createdBackup, createBackup, chooseBackup } = model;
  const status = model.status.data;
  const omissions =
    createdBackup && describeOmissions(createdBackup.manifest, createdBackup.unreadableCount);
  return (
    <>
      <ScrollBody>
        <TitledGroup title="Back up">
          <IconRow
            icon={DatabaseBackup}
            label="Keep a spare copy"
            value={status && describeLastBackup(status.lastBackupAt)}
          />
          {status?.isReminderDue && <Callout icon={Clock} tint="caution" text={reminderText} />}
          {createdBackup && (
            <Callout
              icon={CircleCheck}
              tint="success"
              text={`Backed up ${describeContents(createdBackup.manifest)}.`}
            />
          )}
          {omissions ? <Callout icon={TriangleAlert} tint="caution" text={omissions} /> : null}
          <Txt variant="small" tone="muted">
            A backup is one zip file of your forms, signatures, photos, sent PDFs and settings. Keep
            it off this device, in a cloud drive or at the office. Anyone who has the file can read
            it.
          </Txt>
        </TitledGroup>
        <TitledGroup title="Restore" bare>
          <LinkRow
            icon={ArchiveRestore}
            label="Choose a backup"
            value="You see what it holds first. Restoring deletes nothing."
            onPress={chooseBackup}
          />
        </TitledGroup>
      </ScrollBody>
      <ActionBar>
        <PushButton
          label="Share"
          name="Share backup"
          icon={Share}
          look="tinted"
          className="grow"
          onPress={() => createBackup('share')}
        />
        <PushButton
          label="Save backup"
          icon={Download}
          className="grow"
          onPress={() => createBackup('save')}
        />
      </ActionBar>
    </>
  );
}
