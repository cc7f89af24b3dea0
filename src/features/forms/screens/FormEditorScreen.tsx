import type { ReactElement } from 'react';
import { DetailHeading, ScreenFrame, WhenLoaded } from '../../../components';
import { useOpenedForm } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { EditorShell } from '../components/EditorShell';

export function FormEditorScreen({ route, navigation }: RouteProps<'FormEditor'>): ReactElement {
  const opened = useOpenedForm(route.params.formId);
  return (
    <ScreenFrame>
      {!opened.data && <DetailHeading title="Form" onBack={navigation.goBack} />}
      <WhenLoaded source={opened} what="this form">
        {data => <EditorShell key={data.form.id} opened={data} />}
      </WhenLoaded>
    </ScreenFrame>
  );
}
