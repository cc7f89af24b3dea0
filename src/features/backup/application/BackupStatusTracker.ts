import dayjs from 'dayjs';
import { z } from 'zod';
import type { Core } from '../../../application/Core';
import { instantSchema } from '../../../domain/entities/primitives';
import type { ValueStore } from '../../../domain/repositories/ValueStore';
import type { BackupManifest } from '../domain/backupFormat';
import { readLocalRecord } from './readLocalRecord';

const reminderDayCount = 7;
const changeBatchSize = 200;

/** Positions in the stores' change logs. With `null`, every record counts as changed. */
const cursorsSchema = z.object({ forms: z.int().nullable(), projects: z.int().nullable() });
export type ChangeCursors = z.infer<typeof cursorsSchema>;

const coverageSchema = z.object({
  /** Of the last full backup that is known to be saved. */
  fullBackup: cursorsSchema,
  /** The forms' cursor at the last such backup of everything or of new work. */
  latestCursor: z.int().nullable(),
});

export interface BackupStatus {
  lastBackupAt: string | null;
  hasFullBackup: boolean;
  /** True if signed or sent work has had no backup for a week. */
  isReminderDue: boolean;
}

/** Knows which work is in a backup. It compares cursors, so a wrong clock cannot hide any. */
export class BackupStatusTracker {
  private readonly lastBackupAt: ValueStore<string | null>;
  private readonly coverage: ValueStore<z.infer<typeof coverageSchema>>;

  constructor(
    private readonly deps: Pick<Core, 'openValue' | 'formStore' | 'projectStore' | 'now'>,
  ) {
    this.lastBackupAt = deps.openValue({
      key: 'lastBackupAt',
      schema: instantSchema.nullable(),
      blank: null,
      disposable: true,
    });
    this.coverage = deps.openValue({
      key: 'backupCoverage',
      schema: coverageSchema,
      blank: { fullBackup: { forms: null, projects: null }, latestCursor: null },
      disposable: true,
    });
  }

  async getCurrentCursors(): Promise<ChangeCursors> {
    const { formStore, projectStore } = this.deps;
    return {
      forms: await formStore.getChangeCursor(),
      projects: await projectStore.getChangeCursor(),
    };
  }

  async getFullBackupCursors(): Promise<ChangeCursors> {
    return (await this.coverage.get()).fullBackup;
  }

  /** Call once a backup is known to be saved. A project's backup and a setup file have no effect. */
  async recordBackup({
    manifest: { scope, createdAt },
    cursors,
  }: {
    manifest: BackupManifest;
    cursors: ChangeCursors;
  }): Promise<void> {
    if (scope === 'everything' || scope === 'newWork') {
      await this.coverage.update(({ fullBackup }) => ({
        fullBackup: scope === 'everything' ? cursors : fullBackup,
        latestCursor: cursors.forms,
      }));
      await this.lastBackupAt.update(() => createdAt);
    }
  }

  async getStatus(): Promise<BackupStatus> {
    const lastBackupAt = await this.lastBackupAt.get();
    const { fullBackup, latestCursor } = await this.coverage.get();
    const isOverdueInLog = latestCursor === null ? null : await this.hasOverdueChange(latestCursor);
    return {
      lastBackupAt,
      hasFullBackup: fullBackup.forms !== null,
      isReminderDue: isOverdueInLog ?? (await this.hasOverdueRow(lastBackupAt)),
    };
  }

  /** A time far in the future counts too, so a wrong clock can only bring the reminder forward. */
  private isOverdue(time: string): boolean {
    return Math.abs(dayjs(this.deps.now()).diff(time, 'day')) >= reminderDayCount;
  }

  /** Resolves `null` if the change log is incomplete. */
  private async hasOverdueChange(cursor: number): Promise<boolean | null> {
    const { formStore } = this.deps;
    const changes = await formStore.listChanges(cursor, changeBatchSize);
    if (changes === null) {
      return null;
    }
    for (const { id, issuedAt } of changes) {
      if (
        issuedAt &&
        this.isOverdue(issuedAt) &&
        (await readLocalRecord(formStore.get(id))).state === 'readable'
      ) {
        return true;
      }
    }
    return changes.length === changeBatchSize && this.hasOverdueChange(cursor + changeBatchSize);
  }

  /** For work that the change log does not cover, as before the first backup. */
  private async hasOverdueRow(lastBackupAt: string | null): Promise<boolean> {
    const isPlausible = lastBackupAt !== null && !dayjs(lastBackupAt).isAfter(this.deps.now());
    const coveredUntil = isPlausible ? Date.parse(lastBackupAt) : -Infinity;
    return (await this.deps.formStore.allRows())
      .filter(row => row.status !== 'draft')
      .map(row => row.sentAt ?? row.createdAt)
      .reverse()
      .some(time => Date.parse(time) > coveredUntil && this.isOverdue(time));
  }
}
