import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import {
  BlankSlate,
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
      <WhenLoaded source={model.projects} what="your projects">
        {projects => (
          <TileList
            items={projects}
            keyOf={project => project.id}
            render={({ id, name, jobNumber, siteAddress, contactCount }) => (
              <LinkRow
                icon={Building2}
                label={name}
                value={joinParts([jobNumber, siteAddress, countText(contactCount, 'contact')])}
                onPress={() => model.openProject(id)}
              />
            )}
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
