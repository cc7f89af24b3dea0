import { selectOwnCounters } from '../domain/services/numberSeries';
import type { Core } from './Core';
import { createServiceToken } from './ServiceToken';

/** The reads and change events that screens use. Every write goes through a use case. */
export interface RecordQueries {
  getCompany: Core['companyStore']['get'];
  /** This phone's own, by series key. */
  getCounters: Core['formStore']['counters'];
  getProject: Core['projectStore']['get'];
  getScreenLanguage: Core['locales']['getScreenLanguage'];
  listProjectRows: Core['projectStore']['allRows'];
  listRecentFormRows: Core['formStore']['recentRows'];
  listFormRows: Core['formStore']['allRows'];
  subscribeToCompany: Core['companyStore']['subscribe'];
  subscribeToProjects: Core['projectStore']['subscribe'];
  subscribeToForms: Core['formStore']['subscribe'];
  subscribeToScreenLanguage: Core['locales']['subscribeToScreenLanguage'];
}

export const recordQueriesToken = createServiceToken<RecordQueries>(
  'recordQueries',
  ({ companyStore, formStore, projectStore, locales }) => ({
    getCompany: () => companyStore.get(),
    getCounters: async () =>
      selectOwnCounters(await formStore.counters(), (await companyStore.get()).initials),
    getProject: id => projectStore.get(id),
    getScreenLanguage: () => locales.getScreenLanguage(),
    listProjectRows: () => projectStore.allRows(),
    listRecentFormRows: () => formStore.recentRows(),
    listFormRows: () => formStore.allRows(),
    subscribeToCompany: companyStore.subscribe,
    subscribeToProjects: projectStore.subscribe,
    subscribeToForms: formStore.subscribe,
    subscribeToScreenLanguage: listener => locales.subscribeToScreenLanguage(listener),
  }),
);
