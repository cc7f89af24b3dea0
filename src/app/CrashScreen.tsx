import { msg } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActionBar, BlankSlate, PushButton, ScreenFrame, ScrollBody } from '../components';
import { useLocale, useSaveFailure } from '../hooks';

interface CrashScreenProps {
  isSaving: boolean;
  onReset(): void;
}

export function CrashScreen({ isSaving, onReset }: CrashScreenProps): ReactElement {
  const { t } = useLocale();
  const saveFailure = useSaveFailure();
  const resultText =
    saveFailure === undefined
      ? t(msg`Your forms and your latest edits to them are saved.`)
      : t(msg`Your latest edits are not saved yet. Keep the app open and tap Retry.`);
  return (
    <ScreenFrame>
      <ScrollBody className="pt-16">
        <BlankSlate
          icon={TriangleAlert}
          title={t(msg`Something went wrong`)}
          text={isSaving ? t(msg`Saving your edits…`) : resultText}
        />
      </ScrollBody>
      <ActionBar>
        <PushButton label={t(msg`Back to forms`)} className="grow" onPress={onReset} />
      </ActionBar>
    </ScreenFrame>
  );
}
