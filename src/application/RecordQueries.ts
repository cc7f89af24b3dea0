import type { Core } from './Core';
import { createServiceToken } from './ServiceToken';

/** The reads and change events that screens use. Every write goes through a use case. */
export interface RecordQueries {
  getCompany: Core['companyStore']['get'];
  getCounters: Core['formStore']['counters'];
  getProject: Core['projectStore']['get'];
  listProjectRows: Core['projectStore']['allRows'];
  listRecentFormRows: Core['formStore']['recentRows'];
  listFormRows: Core['formStore']['allRows'];
  subscribeToCompany: Core['companyStore']['subscribe'];
  subscribeToProjects: Core['projectStore']['subscribe'];
  subscribeToForms: Core['formStore']['subscribe'];
}

export const recordQueriesToken = createServiceToken<RecordQueries>(
  'recordQueries',
  ({ companyStore, formStore, projectStore }) => ({
    getCompany: () => companyStore.get(),
    getCounters: () => formStore.counters(),
    getProject: id => projectStore.get(id),
    listProjectRows: () => projectStore.allRows(),
    listRecentFormRows: () => formStore.recentRows(),
    listFormRows: () => formStore.allRows(),
    subscribeToCompany: companyStore.subscribe,
    subscribeToProjects: projectStore.subscribe,
    subscribeToForms: formStore.subscribe,
  }),
);
