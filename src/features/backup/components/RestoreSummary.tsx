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
import { dayText } from '../../../domain/services/calendar';
import { groupDigits } from '../../../domain/services/text';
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
  const { isRestored, confirmRestore, cancelRestore, showForms } = model;
  const { manifest } = backup.reader;
  const warnings = [describeDuplicates(backup.plan.duplicateNumbers), describeOmissions(manifest)];
  return (
    <>
      <ScrollBody>
        <Panel>
          <View aria-live="polite">
            <IconRow
              icon={isRestored ? CircleCheck : FileArchive}
              label={isRestored ? 'Backup restored' : `Backup of ${dayText(manifest.createdAt)}`}
              value={describeContents(manifest)}
            />
          </View>
          {warnings.filter(Boolean).map(warning => (
            <Callout key={warning} icon={TriangleAlert} tint="caution" text={warning} />
          ))}
        </Panel>
        <TitledGroup title={isRestored ? 'What changed' : 'What will change'}>
          {listPlanLines(backup.plan).map(({ label, count }) => (
            <View key={label} accessible className="flex-row gap-4">
              <Txt className="flex-1">{label}</Txt>
              <Txt variant="strong">{groupDigits(count)}</Txt>
            </View>
          ))}
          <Txt variant="small" tone="muted">
            Nothing is deleted. Where a form differs, the newer edit is current and the other stays
            in its History.
          </Txt>
        </TitledGroup>
      </ScrollBody>
      <ActionBar>
        {isRestored ? (
          <PushButton label="Show forms" className="grow" onPress={showForms} />
        ) : (
          <>
            <PushButton label="Cancel" look="outline" className="grow" onPress={cancelRestore} />
            <PushButton label="Restore" className="grow" onPress={() => confirmRestore(backup)} />
          </>
        )}
      </ActionBar>
    </>
  );
}
