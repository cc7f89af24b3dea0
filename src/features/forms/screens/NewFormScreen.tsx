import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { DetailHeading, Panel, ScreenFrame, ScrollBody, WhenLoaded } from '../../../components';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { ProjectChooser } from '../../projects';
import { FormTypeGrid } from '../components/FormTypeGrid';
import { useNewForm } from '../hooks/useNewForm';

export function NewFormScreen({ route }: RouteProps<'NewForm'>): ReactElement {
  const { t } = useLocale();
  const model = useNewForm(route.params.projectId);
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`New Form`)} onBack={model.goBack} />
      <WhenLoaded source={model.ready} errorTitle={t(msg`Could not open your projects`)}>
        {() => (
          <ScrollBody>
            <Panel>
              <ProjectChooser choice={model.project} />
            </Panel>
            <FormTypeGrid
              title={t(msg`Choose a form`)}
              types={model.types.filter(type => !type.isSecondary)}
              onSelect={model.start}
            />
            <FormTypeGrid
              title={t(msg`More forms`)}
              types={model.types.filter(type => type.isSecondary)}
              onSelect={model.start}
            />
          </ScrollBody>
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
