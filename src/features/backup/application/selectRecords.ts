import type { RecordStore } from '../../../domain/repositories/RecordStore';
import type { BackupRequest, BackupScope } from '../domain/backupFormat';
import type { BackupDeps } from './backupDeps';

export interface RecordSelection {
  /** Differs from the request's if new work turns out to be everything. */
  scope: BackupScope;
  formIds: string[];
  /** The projects of the forms are exported too. */
  projectIds: string[];
  includesPrices: boolean;
}

type Collection = RecordStore<unknown, { id: string }>;

/** Oldest first, so that a restore keeps the list's order. */
const listAllIds = async (store: Collection): Promise<string[]> =>
  (await store.allRows()).map(({ id }) => id).reverse();

async function listChangedIds(store: Collection, cursor: number | null): Promise<string[] | null> {
  const changes = cursor === null ? null : await store.listChanges(cursor);
  return changes && [...new Set(changes.map(({ id }) => id))];
}

/** For new work it reads only the change logs, so the cost does not grow with the store. */
export async function selectRecords(
  deps: BackupDeps,
  request: BackupRequest,
): Promise<RecordSelection> {
  const { formStore, projectStore, catalog, status } = deps;
  switch (request.scope) {
    case 'everything':
      return {
        ...request,
        formIds: await listAllIds(formStore),
        projectIds: await listAllIds(projectStore),
        includesPrices: true,
      };
    case 'newWork': {
      const cursors = await status.getFullBackupCursors();
      const formIds = await listChangedIds(formStore, cursors.forms);
      if (formIds === null) {
        return selectRecords(deps, { scope: 'everything' });
      }
      const projectIds =
        (await listChangedIds(projectStore, cursors.projects)) ?? (await listAllIds(projectStore));
      return { ...request, formIds, projectIds, includesPrices: true };
    }
    case 'project': {
      const { scope, projectId, includesConfidential } = request;
      const formIds = (await formStore.allRows())
        .filter(
          row =>
            row.projectId === projectId &&
            (includesConfidential || !catalog.of(row.type).isConfidential),
        )
        .map(({ id }) => id)
        .reverse();
      return { scope, formIds, projectIds: [projectId], includesPrices: false };
    }
    case 'setup':
      return { ...request, formIds: [] };
  }
}
