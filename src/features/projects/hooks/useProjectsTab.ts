import type { ProjectListing } from '../../../domain/entities/JobProject';
import { countText } from '../../../domain/services/text';
import { useProjectDirectory, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';

export interface ProjectsTabModel {
  projects: Loadable<ProjectListing[]>;
  subtitle: string;
  addProject(): void;
  openProject(projectId: string): void;
}

export function useProjectsTab(): ProjectsTabModel {
  const stack = useStack();
  const projects = useProjectDirectory();
  return {
    projects,
    subtitle: projects.data?.length
      ? countText(projects.data.length, 'project')
      : 'Jobs and their contacts',
    addProject: () => stack.navigate('ProjectEditor', {}),
    openProject: projectId => stack.navigate('ProjectForms', { projectId }),
  };
}
