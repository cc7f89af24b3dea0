import { useState } from 'react';
import type { EditPlan } from '../../../components';
import { useService, useStoredProject, type Loadable } from '../../../hooks';
import { projectEntrySchema, type ProjectEntry } from '../domain/projectEntry';

const blankEntry: ProjectEntry = { name: '', jobNumber: '', siteAddress: '', contacts: [] };

export function useProjectEditor(
  projectId: string | undefined,
): Loadable<EditPlan<ProjectEntry, ProjectEntry>> {
  const { save } = useService('projects');
  // Chosen once, so that a second tap on Save adds no second project.
  const [freshId] = useState(useService('core').newId);
  const { data, error, refetch } = useStoredProject(projectId);
  const initial = projectId ? data : blankEntry;
  return {
    error,
    refetch,
    data: initial && {
      initial,
      schema: projectEntrySchema,
      save: entry => (projectId ? save.change(projectId, entry) : save.add(entry, freshId)),
    },
  };
}
