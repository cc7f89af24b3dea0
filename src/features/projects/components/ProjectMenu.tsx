import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { MoreMenu, useAskUser, useAttempt } from '../../../components';
import type { JobProject } from '../../../domain/entities/JobProject';
import { useService } from '../../../hooks';
import { useStack } from '../../../navigation';

export function ProjectMenu({ project }: { project: JobProject }): ReactElement {
  const stack = useStack();
  const { remove } = useService('projects');
  const ask = useAskUser();
  const { attempt } = useAttempt();

  const deleteProject = (): unknown =>
    attempt('Could not delete', async () => {
      await remove.check(project.id);
      if (
        await ask({
          title: 'Delete this project?',
          message: `${project.name} and its contacts will be deleted.`,
          yes: 'Delete',
          destructive: true,
        })
      ) {
        await remove.execute(project.id);
        stack.goBack();
      }
    });

  return (
    <MoreMenu
      title={project.name}
      choices={[
        {
          label: 'Edit project',
          icon: Pencil,
          run: () => stack.navigate('ProjectEditor', { projectId: project.id }),
        },
        { label: 'Delete', icon: Trash2, destructive: true, run: deleteProject },
      ]}
    />
  );
}
