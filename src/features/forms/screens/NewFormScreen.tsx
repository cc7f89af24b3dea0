import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  Cells,
  DetailHeading,
  GlyphTile,
  Panel,
  PressableCard,
  ScreenFrame,
  ScrollBody,
  TitledGroup,
  Txt,
  WhenLoaded,
} from '../../../components';
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { ProjectChooser } from '../../projects';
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
            <TitledGroup title={t(msg`Choose a form`)} bare>
              <Cells columnGap={12}>
                {model.types.map(({ definition: { type, name, purpose }, icon }) => (
                  <PressableCard
                    key={type}
                    aria-label={t(name)}
                    accessibilityHint={t(purpose)}
                    onPress={() => model.start(type)}
                    className="grow basis-2/5 gap-1"
                  >
                    <GlyphTile icon={icon} />
                    <Txt variant="strong" className="mt-1">
                      {t(name)}
                    </Txt>
                    <Txt variant="small" tone="muted">
                      {t(purpose)}
                    </Txt>
                  </PressableCard>
                ))}
              </Cells>
            </TitledGroup>
          </ScrollBody>
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
