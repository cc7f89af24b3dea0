import { msg } from '@lingui/core/macro';
import { useCallback, useMemo, useState } from 'react';
import { useAttempt } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { JobProject } from '../../../domain/entities/JobProject';
import {
  together,
  useFormRows,
  useLocale,
  useService,
  useStoredProject,
  type Loadable,
} from '../../../hooks';
import { useStack } from '../../../navigation';
import { shareRegisterToken } from '../../projects';
import {
  insertDayHeaders,
  splitIntoSubsets,
  type DayHeader,
  type FormSubset,
} from '../domain/projectOverview';
import { useCurrentDay } from './useCurrentDay';
import { useFormSelection, type FormSelection } from './useFormSelection';

export interface ProjectFormsModel {
  page: Loadable<{ project: JobProject; subsets: Record<FormSubset, FormRow[]> }>;
  /** The selected subset, grouped by day. */
  items: (DayHeader | FormRow)[];
  subset: FormSubset;
  today: string;
  isSharing: boolean;
  selection: FormSelection;
  selectSubset(subset: FormSubset): void;
  shareRegister(): void;
  startForm(): void;
  openForm(formId: string): void;
  openExport(): void;
  goBack(): void;
}

export function useProjectForms(projectId: string): ProjectFormsModel {
  const { t } = useLocale();
  const stack = useStack();
  const shareRegister = useService(shareRegisterToken);
  const { attempt, busy } = useAttempt();
  const [subset, selectSubset] = useState<FormSubset>('all');
  const stored = useFormRows();
  const allRows = stored.complete ? stored.data : undefined;
  const subsets = useMemo(
    () => allRows && splitIntoSubsets(allRows.filter(row => row.projectId === projectId)),
    [allRows, projectId],
  );
  return {
    page: together({ project: useStoredProject(projectId), subsets: { ...stored, data: subsets } }),
    items: useMemo(() => insertDayHeaders(subsets?.[subset] ?? []), [subset, subsets]),
    subset,
    today: useCurrentDay(),
    isSharing: busy,
    selection: useFormSelection(subsets?.all, subsets?.[subset]),
    selectSubset,
    shareRegister: () =>
      attempt(t(msg`Could not share the register`), () => shareRegister.execute(projectId)),
    startForm: () => {
      // The new form must be visible on return.
      selectSubset('all');
      stack.navigate('NewForm', { projectId });
    },
    openForm: useCallback(formId => stack.navigate('FormEditor', { formId }), [stack]),
    openExport: () => stack.navigate('ExportRecords', { projectId }),
    goBack: stack.goBack,
  };
}
