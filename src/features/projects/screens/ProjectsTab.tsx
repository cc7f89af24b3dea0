import Archive from 'lucide-react-native/icons/archive';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import {
  BlankSlate,
  LinkRow,
  ScreenFrame,
  TabHeading,
  TileList,
  Txt,
  WhenLoaded,
} from '../../../components';
import { countText, joinParts } from '../../../domain/services/text';
import { useProjectsTab } from '../hooks/useProjectsTab';

export function ProjectsTab(): ReactElement {
  const model = useProjectsTab();
  return (
    <ScreenFrame tab>
      <TabHeading
        title="Projects"
        subtitle={model.subtitle}
        add={{ name: 'New project', onPress: model.addProject }}
      />
      <WhenLoaded source={model.items} what="your projects">
        {items => (
          <TileList
            items={items}
            keyOf={item => item.id}
            kindOf={item => ('heading' in item ? 'heading' : 'project')}
            render={item =>
              'heading' in item ? (
                <Txt
                  role="heading"
                  aria-level={2}
                  variant="overline"
                  tone="muted"
                  className="px-1 pt-3"
                >
                  {item.heading}
                </Txt>
              ) : (
                <LinkRow
                  icon={item.archived ? Archive : Building2}
                  label={item.name}
                  value={joinParts([
                    item.jobNumber,
                    item.siteAddress,
                    item.contactCount > 0 && countText(item.contactCount, 'contact'),
                  ])}
                  onPress={() => model.openProject(item.id)}
                />
              )
            }
            empty={
              <BlankSlate
                icon={Building2}
                text="Tap + to add your first project and the people who get its forms."
              />
            }
          />
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
