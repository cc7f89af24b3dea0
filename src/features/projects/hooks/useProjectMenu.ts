import { msg } from '@lingui/core/macro';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useAskUser, useAttempt, type MenuChoice } from '../../../components';
import type { JobProject } from '../../../domain/entities/JobProject';
import { useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import { removeProjectToken } from '../application/RemoveProjectUseCase';
import { saveProjectToken } from '../application/SaveProjectUseCase';

export function useProjectMenu(project: JobProject): MenuChoice[] {
  const { t } = useLocale();
  const stack = useStack();
  const save = useService(saveProjectToken);
  const remove = useService(removeProjectToken);
  const ask = useAskUser();
  const { attempt } = useAttempt();

  const editProject = (): void => stack.navigate('ProjectEditor', { projectId: project.id });

  const setArchived = (archived: boolean): unknown =>
    attempt(t(msg`Could not save`), () => save.change(project.id, { archived }));

  const deleteProject = (): unknown =>
    attempt(t(msg`Could not delete`), async () => {
      await remove.check(project.id);
      const isConfirmed = await ask({
        title: t(msg`Delete this project?`),
        message: t(msg`${{ name: project.name }} and its contacts will be deleted.`),
        yes: t(msg`Delete`),
        destructive: true,
      });
      if (isConfirmed) {
        await remove.execute(project.id);
        stack.goBack();
      }
    });

  return [
    { label: t(msg`Edit project`), icon: Pencil, run: editProject },
    project.archived
      ? { label: t(msg`Unarchive`), icon: ArchiveRestore, run: () => setArchived(false) }
      : { label: t(msg`Archive`), icon: Archive, run: () => setArchived(true) },
    { label: t(msg`Delete`), icon: Trash2, destructive: true, run: deleteProject },
  ];
}
