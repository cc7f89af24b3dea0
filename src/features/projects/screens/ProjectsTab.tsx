import Archive from 'lucide-react-native/icons/archive';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import {
  BlankSlate,
  GroupHeading,
  LinkRow,
  ScreenFrame,
  TabHeading,
  TileList,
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
                <GroupHeading title={item.heading} className="pt-3" />
              ) : (
                <LinkRow
                  icon={item.archived ? Archive : Building2}
                  label={item.name}
                  value={joinParts(
                    [
                      item.siteAddress,
                      joinParts([
                        item.jobNumber && `Job ${item.jobNumber}`,
                        item.contactCount > 0 && countText(item.contactCount, 'contact'),
                      ]),
                    ],
                    '\n',
                  )}
                  onPress={() => model.openProject(item.id)}
                />
              )
            }
            empty={
              <BlankSlate
                icon={Building2}
                text="No projects yet. Tap + to add your first project and the people who get its forms."
              />
            }
          />
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
