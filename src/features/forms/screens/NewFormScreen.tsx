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
import type { RouteProps } from '../../../navigation';
import { ProjectChooser } from '../../projects';
import { useNewForm } from '../hooks/useNewForm';

export function NewFormScreen({ route }: RouteProps<'NewForm'>): ReactElement {
  const model = useNewForm(route.params.projectId);
  return (
    <ScreenFrame>
      <DetailHeading title="New Form" onBack={model.goBack} />
      <WhenLoaded source={model.ready} what="your projects">
        {() => (
          <ScrollBody>
            <Panel>
              <ProjectChooser choice={model.project} />
            </Panel>
            <TitledGroup title="Choose a form" bare>
              <Cells columnGap={12}>
                {model.types.map(({ definition: { type, name, purpose }, icon }) => (
                  <PressableCard
                    key={type}
                    aria-label={name}
                    accessibilityHint={purpose}
                    onPress={() => model.start(type)}
                    className="grow basis-2/5 gap-1"
                  >
                    <GlyphTile icon={icon} />
                    <Txt variant="strong" className="mt-1">
                      {name}
                    </Txt>
                    <Txt variant="small" tone="muted">
                      {purpose}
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
