import { msg, plural } from '@lingui/core/macro';
import { useMemo } from 'react';
import type { ProjectListing } from '../../../domain/entities/JobProject';
import { formatInteger, type Locale } from '../../../domain/locale';
import { formatProjectCount } from '../../../domain/services/recordCounts';
import { joinParts } from '../../../domain/services/text';
import { useLocale, useProjectDirectory, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';

export type ProjectsTabItem = ProjectListing | { id: string; heading: string };

export interface ProjectsTabModel {
  /** Active projects, then the archived ones under a heading. */
  items: Loadable<ProjectsTabItem[]>;
  subtitle: string;
  addProject(): void;
  openProject(projectId: string): void;
}

function buildItems(projects: ProjectListing[], { t }: Locale): ProjectsTabItem[] {
  const active = projects.filter(project => !project.archived);
  const archived = projects.filter(project => project.archived);
  return archived.length > 0
    ? [...active, { id: 'archived-heading', heading: t(msg`Archived`) }, ...archived]
    : active;
}

function buildSubtitle(projects: ProjectListing[], locale: Locale): string {
  const { t } = locale;
  if (projects.length === 0) {
    return t(msg`Jobs and their contacts`);
  }
  const archivedCount = projects.filter(project => project.archived).length;
  const formattedCount = formatInteger(archivedCount, locale);
  return joinParts([
    formatProjectCount(projects.length, locale),
    archivedCount > 0 &&
      t(
        msg`${plural(archivedCount, { one: `${formattedCount} archived`, other: `${formattedCount} archived` })}`,
      ),
  ]);
}

export function useProjectsTab(): ProjectsTabModel {
  const locale = useLocale();
  const stack = useStack();
  const { data: projects, error, refetch } = useProjectDirectory();
  const items = useMemo(() => projects && buildItems(projects, locale), [projects, locale]);
  return {
    items: { data: items, error, refetch },
    subtitle: buildSubtitle(projects ?? [], locale),
    addProject: () => stack.navigate('ProjectEditor', {}),
    openProject: projectId => stack.navigate('ProjectForms', { projectId }),
  };
}
