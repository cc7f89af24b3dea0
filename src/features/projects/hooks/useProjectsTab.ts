import { useMemo } from 'react';
import type { ProjectListing } from '../../../domain/entities/JobProject';
import { countText, groupDigits, joinParts } from '../../../domain/services/text';
import { useProjectDirectory, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';

export type ProjectsTabItem = ProjectListing | { id: string; heading: string };

export interface ProjectsTabModel {
  /** Active projects, then the archived ones under a heading. */
  items: Loadable<ProjectsTabItem[]>;
  subtitle: string;
  addProject(): void;
  openProject(projectId: string): void;
}

function buildItems(projects: ProjectListing[]): ProjectsTabItem[] {
  const active = projects.filter(project => !project.archived);
  const archived = projects.filter(project => project.archived);
  return archived.length > 0
    ? [...active, { id: 'archived-heading', heading: 'Archived' }, ...archived]
    : active;
}

function buildSubtitle(projects: ProjectListing[]): string {
  if (projects.length === 0) {
    return 'Jobs and their contacts';
  }
  const archivedCount = projects.filter(project => project.archived).length;
  return joinParts([
    countText(projects.length, 'project'),
    archivedCount > 0 && `${groupDigits(archivedCount)} archived`,
  ]);
}

export function useProjectsTab(): ProjectsTabModel {
  const stack = useStack();
  const { data: projects, error, refetch } = useProjectDirectory();
  const items = useMemo(() => projects && buildItems(projects), [projects]);
  return {
    items: { data: items, error, refetch },
    subtitle: buildSubtitle(projects ?? []),
    addProject: () => stack.navigate('ProjectEditor', {}),
    openProject: projectId => stack.navigate('ProjectForms', { projectId }),
  };
}
