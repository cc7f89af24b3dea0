import type { ReactElement } from 'react';
import { MoreMenu } from '../../../components';
import type { JobProject } from '../../../domain/entities/JobProject';
import { useProjectMenu } from '../hooks/useProjectMenu';

export function ProjectMenu({ project }: { project: JobProject }): ReactElement {
  return <MoreMenu title={project.name} choices={useProjectMenu(project)} />;
}
