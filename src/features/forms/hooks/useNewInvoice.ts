import { useMemo, useState } from 'react';
import type { Choice } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import { limits } from '../../../domain/limits';
import { formatProjectName } from '../../../domain/services/listing';
import {
  together,
  useFormRows,
  useLocale,
  useProjectDirectory,
  type Loadable,
} from '../../../hooks';
import { useStack } from '../../../navigation';
import { listUnbilledRows } from '../../billing/domain';
import { useSendPrompts } from '../../delivery';
import { useStartInvoice } from './useStartInvoice';

interface NewInvoiceModel {
  /** The chosen project's unbilled forms, oldest first. */
  sources: Loadable<FormRow[]>;
  selectedRows: FormRow[];
  /** The projects that have unbilled forms. */
  projectChoices: Choice[];
  projectId: string | null;
  sender: ReturnType<typeof useSendPrompts>;
  selectProject(projectId: string): void;
  selectSource(formId: string, isSelected: boolean): void;
  startInvoice(): void;
  goBack(): void;
}

/** Only `sourceId` starts selected. Without it all do, if one invoice can hold them. */
export function useNewInvoice(sourceId: string | undefined): NewInvoiceModel {
  const locale = useLocale();
  const storedRows = useFormRows();
  const stored = together({ rows: storedRows, projects: useProjectDirectory() });
  const { rows, projects = [] } = stored.data ?? {};
  const sender = useSendPrompts();
  const startInvoice = useStartInvoice(sender.prompts);
  const [chosenProjectId, selectProject] = useState<string>();
  const [selection, setSelection] = useState<Record<string, boolean>>({});

  const unbilledRows = useMemo(() => listUnbilledRows(rows ?? []), [rows]);
  const initialRow = unbilledRows.find(({ id }) => id === sourceId) ?? unbilledRows[0];
  const projectId = chosenProjectId ?? initialRow?.projectId ?? null;
  const sources = unbilledRows.filter(row => row.projectId === projectId).reverse();
  const isInitiallySelected = (formId: string): boolean =>
    sourceId ? formId === sourceId : sources.length <= limits.attachments;
  const selectedRows = sources.filter(({ id }) => selection[id] ?? isInitiallySelected(id));
  const projectIds = new Set(unbilledRows.map(row => row.projectId));

  return {
    sources: { ...stored, data: rows && storedRows.complete ? sources : undefined },
    selectedRows,
    projectChoices: projects
      .filter(({ id }) => projectIds.has(id))
      .map(project => ({ value: project.id, label: formatProjectName(project, locale) })),
    projectId,
    sender,
    selectProject,
    selectSource: (formId, isSelected) =>
      setSelection(current => ({ ...current, [formId]: isSelected })),
    startInvoice: () => startInvoice(selectedRows.map(({ id }) => id)),
    goBack: useStack().goBack,
  };
}
