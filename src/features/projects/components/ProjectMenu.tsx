import type { ReactElement } from 'react';
import { MoreMenu, type MenuChoice } from '../../../components';
import type { JobProject } from '../../../domain/entities/JobProject';
import { useProjectMenu } from '../hooks/useProjectMenu';

interface ProjectMenuProps {
  project: JobProject;
  /** The screen's own choices, listed before those about the project. */
  leadingChoices: MenuChoice[];
}

export function ProjectMenu({ project, leadingChoices }: ProjectMenuProps): ReactElement {
  return (
    <MoreMenu title={project.name} choices={[...leadingChoices, ...useProjectMenu(project)]} />
  );
}
