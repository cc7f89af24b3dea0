import { msg } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  Callout,
  IconRow,
  Panel,
  PushButton,
  ScrollBody,
  TitledGroup,
  Txt,
} from '../../../components';
import { formatCalendarDate, formatInteger } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import type { StagedBackup } from '../application/InspectBackupUseCase';
import {
  describeContents,
  describeDuplicates,
  describeOmissions,
  listPlanLines,
} from '../domain/backupText';
import type { BackupScreenModel } from '../hooks/useBackupScreen';

interface RestoreSummaryProps {
  backup: StagedBackup;
  model: BackupScreenModel;
}

/** A staged backup's contents and effects: the confirmation before a restore, and its result. */
export function RestoreSummary({ backup, model }: RestoreSummaryProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { isRestored, confirmRestore, cancelRestore, showForms } = model;
  const { manifest } = backup.reader;
  const warnings = [
    describeDuplicates(backup.plan.duplicateNumbers, locale),
    describeOmissions(manifest, locale),
  ];
  return (
    <>
      <ScrollBody>
        <Panel>
          <View aria-live="polite">
            <IconRow
              icon={isRestored ? CircleCheck : FileArchive}
              label={
                isRestored
                  ? t(msg`Backup restored`)
                  : t(msg`Backup of ${{ date: formatCalendarDate(manifest.createdAt, locale) }}`)
              }
              value={describeContents(manifest, locale)}
            />
          </View>
          {warnings.filter(Boolean).map(warning => (
            <Callout key={warning} icon={TriangleAlert} tint="caution" text={warning} />
          ))}
        </Panel>
        <TitledGroup title={isRestored ? t(msg`What changed`) : t(msg`What will change`)}>
          {listPlanLines(backup.plan, locale).map(({ label, count }) => (
            <View key={label} accessible className="flex-row gap-4">
              <Txt className="flex-1">{label}</Txt>
              <Txt variant="strong">{formatInteger(count, locale)}</Txt>
            </View>
          ))}
          <Txt variant="small" tone="muted">
            {t(
              msg`Nothing is deleted. Where a form differs, the newer edit is current and the other stays in its History.`,
            )}
          </Txt>
        </TitledGroup>
      </ScrollBody>
      <ActionBar>
        {isRestored ? (
          <PushButton label={t(msg`Show forms`)} className="grow" onPress={showForms} />
        ) : (
          <>
            <PushButton
              label={t(msg`Cancel`)}
              look="outline"
              className="grow"
              onPress={cancelRestore}
            />
            <PushButton
              label={t(msg`Restore`)}
              className="grow"
              onPress={() => confirmRestore(backup)}
            />
          </>
        )}
      </ActionBar>
    </>
  );
}
