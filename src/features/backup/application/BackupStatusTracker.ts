import dayjs from 'dayjs';
import type { Core } from '../../../application/Core';
import type { FormRow } from '../../../domain/entities/FormRow';
import { instantSchema } from '../../../domain/entities/primitives';
import type { ValueStore } from '../../../domain/repositories/ValueStore';
import { readLocalRecord } from './readLocalRecord';

/** Rows have no edit time, so this many of the newest unsent records are read for it. */
const maxRecordReads = 50;

export interface BackupStatus {
  lastBackupAt: string | null;
  /** True if there is newer work and the last backup, or else the first form, is a month old. */
  isReminderDue: boolean;
}

export class BackupStatusTracker {
  private readonly lastBackupAt: ValueStore<string | null>;

  constructor(private readonly deps: Pick<Core, 'openValue' | 'formStore' | 'now'>) {
    this.lastBackupAt = deps.openValue({
      key: 'lastBackupAt',
      schema: instantSchema.nullable(),
      blank: null,
      disposable: true,
    });
  }

  /** Keeps the later of `createdAt` and the stored time. */
  async recordBackup(createdAt: string): Promise<void> {
    await this.lastBackupAt.update(latest =>
      latest && dayjs(latest).isAfter(createdAt) ? latest : createdAt,
    );
  }

  async getStatus(): Promise<BackupStatus> {
    const lastBackupAt = await this.lastBackupAt.get();
    return { lastBackupAt, isReminderDue: await this.isReminderDue(lastBackupAt) };
  }

  private async isReminderDue(lastBackupAt: string | null): Promise<boolean> {
    const monthAgo = dayjs(this.deps.now()).subtract(1, 'month');
    if (lastBackupAt && monthAgo.isBefore(lastBackupAt)) {
      return false;
    }
    const rows = await this.deps.formStore.allRows();
    return lastBackupAt
      ? this.hasChangesSince(Date.parse(lastBackupAt), rows)
      : rows.some(row => !row.damaged && !monthAgo.isBefore(row.createdAt));
  }

  private async hasChangesSince(timestamp: number, rows: FormRow[]): Promise<boolean> {
    if (rows.some(row => Date.parse(row.sentAt ?? row.createdAt) > timestamp)) {
      return true;
    }
    for (const { id } of rows.filter(row => row.status !== 'sent').slice(0, maxRecordReads)) {
      const record = await readLocalRecord(this.deps.formStore.get(id));
      if (record.state === 'readable' && Date.parse(record.value.updatedAt) > timestamp) {
        return true;
      }
    }
    return false;
  }
}
