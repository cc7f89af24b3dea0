import { msg } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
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
} from '../../../components';
import { useLocale } from '../../../hooks';
import {
  describeContents,
  describeLastBackup,
  describeOmissions,
  reminderMessage,
} from '../domain/backupText';
import type { BackupScreenModel } from '../hooks/useBackupScreen';
import { BackupScopeFields } from './BackupScopeFields';

export function BackupOptions({ model }: { model: BackupScreenModel }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { createdBackup, createBackup, chooseBackup } = model;
  const { status } = model;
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
          <BackupScopeFields model={model.scope} />
        </TitledGroup>
        <TitledGroup title={t(msg`Restore`)} bare>
          <LinkRow
            icon={ArchiveRestore}
            label={t(msg`Choose a backup`)}
            value={t(msg`You see what it holds first. Restoring deletes nothing.`)}
            onPress={chooseBackup}
          />
        </TitledGroup>
        <TitledGroup title={t(msg`Several phones`)} bare>
          <LinkRow
            icon={FileInput}
            label={t(msg`Import a setup file`)}
            value={t(msg`Get your company’s details and projects on this phone.`)}
            onPress={chooseBackup}
          />
          <LinkRow
            icon={UserPlus}
            label={t(msg`Set up another phone`)}
            value={t(msg`Make a setup file for your crew.`)}
            onPress={model.openSetupFile}
          />
          <LinkRow
            icon={Smartphone}
            label={t(msg`This phone`)}
            value={model.phoneDescription}
            onPress={model.openThisPhone}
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
