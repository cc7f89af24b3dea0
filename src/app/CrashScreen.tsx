import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActionBar, BlankSlate, PushButton, ScreenFrame, ScrollBody } from '../components';
import { useSaveFailure } from '../hooks';

interface CrashScreenProps {
  isSaving: boolean;
  onReset(): void;
}

export function CrashScreen({ isSaving, onReset }: CrashScreenProps): ReactElement {
  const saveFailure = useSaveFailure();
  const resultText =
    saveFailure === undefined
      ? 'Your forms and your latest edits to them are saved.'
      : 'Your latest edits are not saved yet. Keep the app open and tap Retry.';
  return (
    <ScreenFrame>
      <ScrollBody className="pt-16">
        <BlankSlate
          icon={TriangleAlert}
          title="Something went wrong"
          text={isSaving ? 'Saving your edits…' : resultText}
        />
      </ScrollBody>
      <ActionBar>
        <PushButton label="Back to forms" className="grow" onPress={onReset} />
      </ActionBar>
    </ScreenFrame>
  );
}
