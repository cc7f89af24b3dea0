import { msg } from '@lingui/core/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  Callout,
  FocusContext,
  HookFormProvider,
  IconRow,
  Panel,
  PushButton,
  ScrollBody,
  Txt,
} from '../../../components';
import { useLocale } from '../../../hooks';
import type { StagedBackup } from '../application/InspectBackupUseCase';
import {
  describeContents,
  describeOmissions,
  describeScope,
  describeSource,
} from '../domain/backupText';
import { describeSharedInitials } from '../domain/restoreText';
import type { BackupScreenModel } from '../hooks/useBackupScreen';
import { useRestoreChoices } from '../hooks/useRestoreChoices';
import { IdentityQuestion } from './IdentityQuestion';
import { RestoreDecisions } from './RestoreDecisions';
import { RestoreEffects } from './RestoreEffects';

interface RestoreSummaryProps {
  backup: StagedBackup;
  model: BackupScreenModel;
}

/** A staged backup's contents and effects: the confirmation before a restore, and its result. */
export function RestoreSummary({ backup, model }: RestoreSummaryProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { isRestored, confirmRestore, closeSummary, showForms } = model;
  const {
    plan,
    reader: { manifest },
  } = backup;
  const answers = useRestoreChoices(backup, choices => confirmRestore(backup, choices));
  const isSetup = manifest.scope === 'setup';
  const resultTitle = t(isSetup ? msg`This phone is set up` : msg`Backup restored`);
  const warnings = [
    plan.sharedInitials === null ? '' : describeSharedInitials(plan.sharedInitials, locale),
    describeOmissions(manifest, locale),
  ];
  return (
    <HookFormProvider {...answers.fields}>
      {/* The key scrolls the result to its top. */}
      <ScrollBody key={String(isRestored)}>
        <Panel>
          <View aria-live="polite">
            <IconRow
              icon={isRestored ? CircleCheck : FileArchive}
              label={isRestored ? resultTitle : describeScope(manifest, locale)}
              value={describeSource(manifest, locale)}
            >
              <Txt variant="small" tone="muted">
                {describeContents(manifest, locale)}
              </Txt>
            </IconRow>
          </View>
          {warnings.filter(Boolean).map(warning => (
            <Callout key={warning} icon={TriangleAlert} tint="caution" text={warning} />
          ))}
        </Panel>
        {!isRestored && (
          <FocusContext.Provider value={answers.focus}>
            {plan.identityQuestion && <IdentityQuestion plan={plan} />}
            <RestoreDecisions plan={plan} model={answers} />
          </FocusContext.Provider>
        )}
        <RestoreEffects plan={plan} choices={answers.choices} isRestored={isRestored} />
      </ScrollBody>
      <ActionBar>
        <PushButton
          label={isRestored ? t(msg`Done`) : t(msg`Cancel`)}
          look="outline"
          className="grow"
          onPress={closeSummary}
        />
        {isRestored ? (
          <PushButton label={t(msg`Show forms`)} className="grow" onPress={showForms} />
        ) : (
          <PushButton
            label={t(isSetup ? msg`Set up` : msg`Restore`)}
            className="grow"
            onPress={answers.submitChoices}
          />
        )}
      </ActionBar>
    </HookFormProvider>
  );
}
