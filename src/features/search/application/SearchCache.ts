import type { Core } from '../../../application/Core';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { ProjectListing } from '../../../domain/entities/JobProject';
import { DomainError } from '../../../domain/errors';
import type { Language, Locale } from '../../../domain/locale';
import {
  buildRowSearchEntry,
  buildSearchEntry,
  type SearchEntry,
} from '../../../domain/search/SearchEntry';
import {
  buildCatalogLabels,
  buildProjectLabel,
  type SearchLabel,
} from '../domain/searchConditions';

interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function getOrCreate<Key, Value>(cache: Cache<Key, Value>, key: Key, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

/** Holds the terms that are not in the stored index, so that each keystroke does not derive them. */
export class SearchCache {
  private readonly recordEntries = new Map<string, Promise<SearchEntry>>();
  /** A row is never changed in place, so it can be the key. */
  private readonly rowEntries = new WeakMap<FormRow, SearchEntry>();
  private readonly projectLabels = new WeakMap<ProjectListing, SearchLabel>();
  private readonly catalogLabels = new Map<Language, SearchLabel[]>();

  constructor(private readonly deps: Pick<Core, 'formStore' | 'catalog'>) {
    deps.formStore.subscribe(({ saved, removed }) =>
      [...saved.map(({ id }) => id), ...removed].forEach(id => this.recordEntries.delete(id)),
    );
  }

  listLabels(projects: ProjectListing[], locale: Locale): SearchLabel[] {
    return [
      ...getOrCreate(this.catalogLabels, locale.language, () =>
        buildCatalogLabels(this.deps.catalog, locale),
      ),
      ...projects.map(project =>
        getOrCreate(this.projectLabels, project, () => buildProjectLabel(project)),
      ),
    ];
  }

  getRowEntry(row: FormRow): SearchEntry {
    return getOrCreate(this.rowEntries, row, () =>
      buildRowSearchEntry(row, this.deps.catalog.of(row.type)),
    );
  }

  /** A damaged form gives the entry of its row. A failed read rejects. */
  async readRecordEntry(row: FormRow): Promise<SearchEntry> {
    const { formStore, catalog } = this.deps;
    try {
      return await getOrCreate(this.recordEntries, row.id, async () =>
        buildSearchEntry(await formStore.get(row.id), catalog.of(row.type)),
      );
    } catch (error) {
      this.recordEntries.delete(row.id);
      if (error instanceof DomainError) {
        return this.getRowEntry(row);
      }
      throw error;
    }
  }
}
