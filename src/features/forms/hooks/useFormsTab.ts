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
import { rankMatches, useBacklogIndexing, useFormSearch } from '../../search';
import { filterRows, noFilters, type FormFilterState } from '../domain/formFilters';
import { useCurrentDay } from './useCurrentDay';
import { useFormSelection, type FormSelection } from './useFormSelection';

export interface FormsTabModel {
  matches: Loadable<FormRow[]>;
  /** `undefined` until every row has been read. */
  allRows: FormRow[] | undefined;
  subtitle: string;
  hasForms: boolean;
  /** False until the first rows are drawn, since a notice may read every row. */
  showsNotice: boolean;
  /** True during a search while the index of older forms is still being rebuilt. */
  isSearchIncomplete: boolean;
  today: string;
  projectNames: Map<string, string>;
  searchText: string;
  filters: FormFilterState;
  /** Changes with the search text and with each filter. */
  queryKey: unknown;
  types: Choice[];
  selection: FormSelection;
  setSearchText(text: string): void;
  changeFilters(change: Partial<FormFilterState>): void;
  showAllForms(): void;
  handleFirstDraw(): void;
  startForm(): void;
  openForm(formId: string): void;
  openExport(): void;
}

export function useFormsTab(): FormsTabModel {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const catalog = useService(catalogToken);
  const today = useCurrentDay();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(noFilters);
  const [hasDrawnRows, setHasDrawnRows] = useState(false);
  const isUnfiltered = searchText === '' && filters === noFilters;
  const stored = useFormRows({ defersOlderRows: isUnfiltered && !hasDrawnRows });
  const search = useFormSearch(searchText);
  const sources = together({
    rows: stored,
    projects: useProjectDirectory(),
    // The list stays as it is until the first results arrive.
    results: { ...search, data: search.error ? undefined : (search.data ?? null) },
  });
  const { rows, projects, results } = sources.data ?? {};
  useBacklogIndexing(stored.data);

  const matches = useMemo(
    () => rows && filterRows(results ? rankMatches(rows, results) : rows, filters, today),
    [filters, results, rows, today],
  );
  const mayFindMore = !stored.complete || results?.state === 'searching';
  const showAllForms = (): void => {
    setSearchText('');
    setFilters(noFilters);
  };

  return {
    matches: { ...sources, data: mayFindMore && matches?.length === 0 ? undefined : matches },
    allRows: stored.complete ? rows : undefined,
    subtitle:
      stored.complete && rows?.length
        ? formatFormCount(rows.length, locale)
        : t(msg`Fill in, sign and send`),
    hasForms: Boolean(stored.data?.length),
    showsNotice: searchText === '' && (hasDrawnRows || stored.complete),
    isSearchIncomplete: results?.state === 'indexing',
    today,
    projectNames: useMemo(
      () => new Map(projects?.map(project => [project.id, formatProjectName(project, locale)])),
      [projects, locale],
    ),
    searchText,
    filters,
    queryKey: useMemo(() => [searchText, filters], [searchText, filters]),
    types: useMemo(
      () => [
        { value: '', label: t(msg`All types`) },
        ...catalog.all.map(({ type, name }) => ({ value: type, label: t(name) })),
      ],
      [catalog, t],
    ),
    selection: useFormSelection(stored.data, matches),
    setSearchText,
    changeFilters: useCallback(change => setFilters(current => ({ ...current, ...change })), []),
    showAllForms,
    handleFirstDraw: () => setHasDrawnRows(true),
    startForm: () => {
      // The new form must show in the list on the way back.
      showAllForms();
      stack.navigate('NewForm', {});
    },
    openForm: useCallback(formId => stack.navigate('FormEditor', { formId }), [stack]),
    openExport: () => stack.navigate('ExportRecords', {}),
  };
}
