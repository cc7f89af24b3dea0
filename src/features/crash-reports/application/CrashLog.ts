import { z } from 'zod';
import type { Core } from '../../../application/Core';
import { temporaryPath } from '../../../application/keptFiles';
import { createServiceToken } from '../../../application/ServiceToken';
import type { ValueStore } from '../../../domain/repositories/ValueStore';
import { stampOf } from '../../../domain/services/calendar';
import {
  crashReportSchema,
  formatCrashReports,
  maxReportCount,
  redactError,
  type CrashReport,
} from '../domain/CrashReport';

type CrashLogDeps = Pick<
  Core,
  'openValue' | 'companyStore' | 'files' | 'shareSheet' | 'now' | 'newId'
>;

/** Stores the latest crash reports on the device while `company.crashReports` is true. */
export class CrashLog {
  private readonly reportStore: ValueStore<CrashReport[]>;

  constructor(private readonly deps: CrashLogDeps) {
    this.reportStore = deps.openValue({
      key: 'crashReports',
      schema: z.array(crashReportSchema),
      blank: [],
      disposable: true,
    });
  }

  /** Newest first. */
  listReports(): Promise<CrashReport[]> {
    return this.reportStore.get();
  }

  subscribe(listener: (reports: CrashReport[]) => void): () => void {
    return this.reportStore.subscribe(listener);
  }

  async recordCrash(
    error: unknown,
    context: Pick<CrashReport, 'environment' | 'isFatal'>,
  ): Promise<void> {
    const { companyStore, newId, now } = this.deps;
    if (!(await companyStore.get()).crashReports) {
      return;
    }
    const report = { id: newId(), occurredAt: stampOf(now()), ...context, ...redactError(error) };
    await this.reportStore.update(reports => [report, ...reports].slice(0, maxReportCount));
  }

  /** Reports are deleted first, so an interruption cannot leave any behind with the setting off. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    if (!isEnabled) {
      await this.reportStore.update(() => []);
    }
    await this.deps.companyStore.update(company => ({ ...company, crashReports: isEnabled }));
  }

  async shareReports(): Promise<void> {
    const path = temporaryPath(this.deps, 'txt');
    await this.deps.files.writeText(path, formatCrashReports(await this.listReports()));
    await this.deps.shareSheet.share({
      path,
      // eslint-disable-next-line lingui/no-unlocalized-strings -- The file is read by developers.
      name: 'Triplicate crash reports.txt',
      mimeType: 'text/plain',
    });
  }
}

export const crashLogToken = createServiceToken('crashLog', core => new CrashLog(core));
