import { useState } from 'react';
import { idGeneratorToken } from '../../../application/sharedTokens';
import type { EditPlan } from '../../../components';
import { useLocale, useService, useStoredProject, type Loadable } from '../../../hooks';
import { saveProjectToken } from '../application/SaveProjectUseCase';
import { createProjectEntrySchema, type ProjectEntry } from '../domain/projectEntry';

const blankEntry: ProjectEntry = {
  name: '',
  jobNumber: '',
  siteAddress: '',
  clientCompany: '',
  billingAddress: '',
  po: '',
  language: null,
  contacts: [],
  standingRecipients: {},
};

export function useProjectEditor(
  projectId: string | undefined,
): Loadable<EditPlan<ProjectEntry, ProjectEntry>> {
  const locale = useLocale();
  const save = useService(saveProjectToken);
  // Chosen once, so that a second tap on Save adds no second project.
  const [freshId] = useState(useService(idGeneratorToken));
  const { data, error, refetch } = useStoredProject(projectId);
  const initial = projectId ? data : blankEntry;
  return {
    error,
    refetch,
    data: initial && {
      initial,
      schema: createProjectEntrySchema(locale),
      save: entry => (projectId ? save.change(projectId, entry) : save.add(entry, freshId)),
    },
  };
}
