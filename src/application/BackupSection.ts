import type { ValueFormat } from '../domain/format/codec';
import type { Locale, Message } from '../domain/locale';
import type { FieldConflict } from '../domain/merge/FieldConflict';
import { createServiceToken } from './ServiceToken';

export interface SectionPlan {
  /** A line of the restore's summary, such as "Prices added or updated". Hidden if `changeCount` is 0. */
  label: string;
  changeCount: number;
  conflicts: FieldConflict[];
}

/**
 * A feature's own store, as part of a backup. It is in a backup of everything and of new work, in a
 * setup file only if prices are ticked, and never in a project's backup.
 */
export interface BackupSection<Value = unknown> {
  /** Its entry is `sections/<key>.json`, so it never changes. */
  key: string;
  /** Names the section if its entry is damaged. */
  name: Message;
  format: ValueFormat<Value>;
  /** Resolves `null` if there is nothing to back up. */
  exportValue(): Promise<Value | null>;
  /** Describes what `mergeValue` would do, and writes nothing. */
  planMerge(incoming: Value, locale: Locale): Promise<SectionPlan>;
  /**
   * Must be idempotent. A conflict takes the incoming value if its id is in `incomingConflictIds`,
   * and otherwise keeps the local one. Either choice is a new change.
   */
  mergeValue(incoming: Value, incomingConflictIds: ReadonlySet<string>): Promise<void>;
}

export const backupSectionsToken = createServiceToken<BackupSection[]>('backupSections');
