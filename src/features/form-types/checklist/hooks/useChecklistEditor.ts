import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { idGeneratorToken } from '../../../../application/sharedTokens';
import type { EditPlan } from '../../../../components';
import type { Locale } from '../../../../domain/locale';
import { createTextResolver } from '../../../../domain/services/builtInText';
import { useCompany, useLocale, useService, type Loadable } from '../../../../hooks';
import { customChecklistsToken } from '../application/CustomChecklistsUseCase';
import { builtInChecklists } from '../domain/builtInChecklists';
import { checklistDefinition } from '../domain/checklistDefinition';
import {
  createChecklistEntrySchema,
  formatChecklistText,
  type ChecklistEntry,
} from '../domain/checklistText';

/** A copy of the built-in checklist `templateId`, or else a blank one. */
function createInitialEntry(
  templateId: string | undefined,
  { t, language }: Locale,
): ChecklistEntry {
  const template = builtInChecklists.find(({ id }) => id === templateId);
  const resolveText = createTextResolver(checklistDefinition, language);
  return template
    ? {
        name: t(msg`${{ name: resolveText(template.name) }} (copy)`),
        text: formatChecklistText(template.items, resolveText),
      }
    : { name: '', text: '' };
}

export function useChecklistEditor(
  templateId: string | undefined,
): Loadable<EditPlan<ChecklistEntry, ChecklistEntry>> {
  const locale = useLocale();
  const customChecklists = useService(customChecklistsToken);
  // Chosen once, so that saving twice adds one checklist.
  const [newChecklistId] = useState(useService(idGeneratorToken));
  const { data: company, error, refetch } = useCompany();
  const stored = company?.checklists.find(({ id }) => id === templateId);
  const checklistId = stored?.id ?? newChecklistId;

  return {
    error,
    refetch,
    data: company && {
      initial: stored ?? createInitialEntry(templateId, locale),
      schema: createChecklistEntrySchema(
        company.checklists.filter(({ id }) => id !== checklistId).map(({ name }) => name),
        locale,
      ),
      save: entry => customChecklists.saveChecklist({ ...entry, id: checklistId }),
    },
  };
}
