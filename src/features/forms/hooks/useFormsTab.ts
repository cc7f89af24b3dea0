import { msg } from '@lingui/core/macro';
import { useCallback, useMemo, useState } from 'react';
import { catalogToken } from '../../../application/sharedTokens';
import type { Choice } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import { formatProjectName } from '../../../domain/services/listing';
import { formatFormCount } from '../../../domain/services/recordCounts';
import {
  together,
  useFormRows,
  useLocale,
  useProjectDirectory,
  useService,
  type Loadable,
} from '../../../hooks';
import { useStack } from '../../../navigation';
import { everyForm, matchingForms, type FormQuery } from '../domain/formSearch';
import { useCurrentDay } from './useCurrentDay';
import { useFormRemoval } from './useFormRemoval';

export interface FormsTabModel {
  matches: Loadable<FormRow[]>;
  /** `undefined` until every row has been read. */
  allRows: FormRow[] | undefined;
  subtitle: string;
  hasForms: boolean;
  /** True during a search while the index of older forms is still being rebuilt. */
  isSearchIncomplete: boolean;
  today: string;
  projectNames: Map<string, string>;
  query: FormQuery;
  types: Choice[];
  filter(change: Partial<FormQuery>): void;
  startForm(): void;
  openForm(formId: string): void;
  deleteForm(formId: string): void;
}

export function useFormsTab(): FormsTabModel {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const catalog = useService(catalogToken);
  const stored = useFormRows();
  const both = together({ rows: stored, projects: useProjectDirectory() });
  const { rows, projects } = both.data ?? {};
  const [query, setQuery] = useState(everyForm);
  const today = useCurrentDay();
  const matches = useMemo(
    () =>
      rows &&
      projects &&
      matchingForms(
        query.extraFilter?.selectRows(rows, today) ?? rows,
        projects,
        query,
        catalog,
        locale,
      ),
    [catalog, projects, query, rows, locale, today],
  );
  const stillLooking = !stored.complete && matches?.length === 0;

  return {
    matches: { ...both, data: stillLooking ? undefined : matches },
    subtitle:
      stored.complete && rows?.length
        ? formatFormCount(rows.length, locale)
        : t(msg`Fill in, sign and send`),
    hasForms: Boolean(rows?.length),
    isSearchIncomplete:
      useMemo(() => rows?.some(row => row.isStale), [rows]) === true && query.text !== '',
    today,
    allRows: stored.complete ? rows : undefined,
    projectNames: useMemo(
      () => new Map(projects?.map(project => [project.id, formatProjectName(project, locale)])),
      [projects, locale],
    ),
    query,
    types: useMemo(
      () => [
        { value: '', label: t(msg`All types`) },
        ...catalog.all.map(({ type, name }) => ({ value: type, label: t(name) })),
      ],
      [catalog, t],
    ),
    filter: useCallback(change => setQuery(current => ({ ...current, ...change })), []),
    startForm: () => {
      // The new form must show in the list on the way back.
      setQuery(everyForm);
      stack.navigate('NewForm', {});
    },
    openForm: useCallback(formId => stack.navigate('FormEditor', { formId }), [stack]),
    deleteForm: useFormRemoval(),
  };
}
