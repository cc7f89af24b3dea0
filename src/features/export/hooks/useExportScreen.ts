import { msg } from '@lingui/core/macro';
import { useCallback, useMemo, useState } from 'react';
import { catalogToken, clockToken } from '../../../application/sharedTokens';
import { useAttempt, useCancellableTask, type Choice } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { dayOf } from '../../../domain/services/calendar';
import { formatProjectName } from '../../../domain/services/listing';
import {
  together,
  useFormRows,
  useLocale,
  useProjectDirectory,
  useService,
  type Loadable,
} from '../../../hooks';
import { useStack } from '../../../navigation';
import { defaultExportScope, selectExportRows, type ExportScope } from '../domain/exportScope';
import { useExportForms } from './useExportForms';

/** What the user can choose from. */
export interface ExportOptions {
  /** The types of which the phone has a form. */
  definitions: FormDefinition[];
  /** The projects that are ticked, or have a form of the chosen dates and types. */
  projects: Choice[];
}

interface ExportScreenModel {
  page: Loadable<ExportOptions & { rows: FormRow[] }>;
  scope: ExportScope;
  /** From 0 to 1 during an export. */
  progress: number | undefined;
  changeScope(change: Partial<ExportScope>): void;
  exportRows(rows: FormRow[]): void;
  cancelExport(): void;
  goBack(): void;
}

/** With `projectId`, that project starts as the only one ticked. */
export function useExportScreen(projectId: string | undefined): ExportScreenModel {
  const locale = useLocale();
  const stack = useStack();
  const catalog = useService(catalogToken);
  const today = dayOf(useService(clockToken)());
  const exportForms = useExportForms();
  const { attempt } = useAttempt();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [scope, setScope] = useState<ExportScope>({
    ...defaultExportScope,
    projectIds: projectId ? [projectId] : 'all',
  });
  const stored = useFormRows();
  const sources = together({
    allRows: { ...stored, data: stored.complete ? stored.data : undefined },
    projects: useProjectDirectory(),
  });
  const { allRows, projects } = sources.data ?? {};

  const data = useMemo(() => {
    if (!allRows || !projects) {
      return undefined;
    }
    const rowsOfAnyProject = selectExportRows(
      allRows,
      { ...scope, projectIds: 'all' },
      catalog,
      today,
    );
    const offeredProjectIds = new Set([
      ...rowsOfAnyProject.map(row => row.projectId),
      ...(scope.projectIds === 'all' ? [] : scope.projectIds),
    ]);
    return {
      rows: selectExportRows(rowsOfAnyProject, scope, catalog, today),
      definitions: catalog.all.filter(({ type }) => allRows.some(row => row.type === type)),
      projects: projects
        .filter(({ id }) => offeredProjectIds.has(id))
        .map(project => ({
          value: project.id,
          label: formatProjectName(project, locale),
          detail: project.jobNumber,
        })),
    };
  }, [allRows, catalog, locale, projects, scope, today]);

  return {
    page: { ...sources, data },
    scope,
    progress,
    changeScope: useCallback(change => setScope(current => ({ ...current, ...change })), []),
    exportRows: rows =>
      attempt(locale.t(msg`Could not export`), () => runTask(task => exportForms(rows, task))),
    cancelExport: cancelTask,
    goBack: stack.goBack,
  };
}
