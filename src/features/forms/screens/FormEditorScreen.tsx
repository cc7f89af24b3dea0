import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import {
  BlankSlate,
  DetailHeading,
  PushButton,
  ScreenFrame,
  ScrollBody,
  WhenLoaded,
} from '../../../components';
import type { RouteProps } from '../../../navigation';
import { EditorShell } from '../components/EditorShell';
import { useFormEditorScreen } from '../hooks/useFormEditorScreen';

export function FormEditorScreen({ route }: RouteProps<'FormEditor'>): ReactElement {
  const model = useFormEditorScreen(route.params.formId);
  return (
    <ScreenFrame>
      {!model.session.data && <DetailHeading title="Form" onBack={model.goBack} />}
      {model.isDamaged ? (
        <ScrollBody>
          <BlankSlate
            icon={TriangleAlert}
            title="This form is unreadable"
            text="It is damaged, and has been kept as it is. Your other forms are not affected. A backup that holds this form will bring it back."
          >
            <PushButton
              label="Restore a backup"

              onPress={model.openBackup}
            />
            <PushButton
              label="Delete form"
              look="danger"

              onPress={model.deleteDamagedForm}
            />
          </BlankSlate>
        </ScrollBody>
      ) : (
        <WhenLoaded source={model.session} what="this form">
          {session => (
            <EditorShell
              key={route.params.formId}
              session={session}
              focusRequest={route.params.focusRequest}
            />
          )}
        </WhenLoaded>
      )}
    </ScreenFrame>
  );
}
