import { useQuery } from '@tanstack/react-query';
import { projectFormsReaderToken } from '../../../../application/readProjectForms';
import { useEditorScope, useFieldValue } from '../../../../components';
import { cacheKeys, useOpenedForm, useService } from '../../../../hooks';
import type { DailyReportData, FormReference } from '../domain/DailyReportData';
import { listOtherForms, readCrewSigners } from '../domain/sameDayForms';

interface SameDayForms {
  date: string;
  /** What the next PDF lists. */
  otherForms: FormReference[];
  signerNames: string[];
}

/** The project's other forms on the date of the report that is open in the editor. */
export function useSameDayForms(): SameDayForms {
  const readProjectForms = useService(projectFormsReaderToken);
  const { id, projectId, status, data } = useOpenedForm(useEditorScope().session).form;
  const date: string = useFieldValue('date');
  const { data: current } = useQuery({
    queryKey: [...cacheKeys.rows('forms'), 'sameDay', id, projectId, date],
    queryFn: async () => {
      const projectForms = await readProjectForms({ id, projectId, date });
      return {
        otherForms: listOtherForms(projectForms),
        signerNames: await readCrewSigners(projectForms),
      };
    },
    gcTime: 0,
  });
  const storedForms = (data as DailyReportData).otherForms;

  return status === 'draft' && current
    ? { date, ...current }
    : { date, otherForms: storedForms, signerNames: [] };
}
