import { msg } from '@lingui/core/macro';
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
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { EditorShell } from '../components/EditorShell';
import { useFormEditorScreen } from '../hooks/useFormEditorScreen';

export function FormEditorScreen({ route }: RouteProps<'FormEditor'>): ReactElement {
  const { t } = useLocale();
  const model = useFormEditorScreen(route.params.formId);
  return (
    <ScreenFrame>
      {!model.session.data && <DetailHeading title={t(msg`Form`)} onBack={model.goBack} />}
      {model.isDamaged ? (
        <ScrollBody>
          <BlankSlate
            icon={TriangleAlert}
            title={t(msg`This form is unreadable`)}
            text={t(
              msg`It is damaged, and has been kept as it is. Your other forms are not affected. A backup that holds this form will bring it back.`,
            )}
          >
            <PushButton
              label={t(msg`Restore a backup`)}

              onPress={model.openBackup}
            />
            <PushButton
              label={t(msg`Delete form`)}
              look="danger"

              onPress={model.deleteDamagedForm}
            />
          </BlankSlate>
        </ScrollBody>
      ) : (
        <WhenLoaded source={model.session} errorTitle={t(msg`Could not open this form`)}>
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
