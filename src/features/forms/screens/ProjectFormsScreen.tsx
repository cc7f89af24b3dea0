import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  ActionBar,
  BlankSlate,
  DetailHeading,
  PushButton,
  ScreenFrame,
  TileList,
  WhenLoaded,
} from '../../../components';
import type { RouteProps } from '../../../navigation';
import { ProjectMenu } from '../../projects';
import { FormTile } from '../components/FormTile';
import { useProjectForms } from '../hooks/useProjectForms';

export function ProjectFormsScreen({ route }: RouteProps<'ProjectForms'>): ReactElement {
  const model = useProjectForms(route.params.projectId);
  const project = model.page.data?.project;
  return (
    <ScreenFrame>
      <DetailHeading
        title={project?.name ?? 'Project'}
        onBack={model.goBack}
        trailing={project && <ProjectMenu project={project} />}
      />
      <WhenLoaded source={model.page} what="this project">
        {({ rows }) => (
          <>
            <TileList
              items={rows}
              keyOf={row => row.id}
              render={row => (
                <FormTile row={row} onOpen={model.openForm} onDelete={model.deleteForm} />
              )}
              empty={<BlankSlate icon={Files} text="No forms on this project yet." />}
            />
            <ActionBar>
              <PushButton label="New form" icon={Plus} className="grow" onPress={model.startForm} />
            </ActionBar>
          </>
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
