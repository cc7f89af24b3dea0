import { z } from 'zod';
import type { Core } from '../../../application/Core';
import { instantSchema, keptFolders } from '../../../domain/entities/primitives';
import type { ValueStore } from '../../../domain/repositories/ValueStore';

/** `detectedAt` is when files were found without records. `null` if they were not, or if resolved. */
const stateSchema = z.object({ isChecked: z.boolean(), detectedAt: instantSchema.nullable() });

/** Detects a phone that received the app's files without its records, as an iCloud restore can. */
export class MissingRecordsDetector {
  private readonly stateStore: ValueStore<z.infer<typeof stateSchema>>;

  constructor(
    private readonly deps: Pick<Core, 'openValue' | 'formStore' | 'companyStore' | 'files' | 'now'>,
  ) {
    this.stateStore = deps.openValue({
      key: 'missingRecords',
      schema: stateSchema,
      blank: { isChecked: false, detectedAt: null },
      disposable: true,
    });
  }

  /** True from the detection until an older form is restored or the notice is dismissed. */
  async isNoticeDue(): Promise<boolean> {
    const state = await this.stateStore.get();
    const detectedAt = state.isChecked ? state.detectedAt : await this.detectMissingRecords();
    if (detectedAt === null) {
      return false;
    }
    const rows = await this.deps.formStore.allRows();
    if (rows.some(row => !row.damaged && Date.parse(row.createdAt) < Date.parse(detectedAt))) {
      await this.dismissNotice();
      return false;
    }
    return true;
  }

  dismissNotice(): Promise<void> {
    return this.saveState(null);
  }

  /** Returns `detectedAt`. It is stored, so that a file orphaned later does not raise the notice. */
  private async detectMissingRecords(): Promise<string | null> {
    const { formStore, companyStore, files, now } = this.deps;
    const hasIssuedNumbers = Object.keys(await formStore.counters()).length > 0;
    if (hasIssuedNumbers || (await companyStore.get()).logoUri) {
      return null;
    }
    const listings = await Promise.all(keptFolders.map(directory => files.list(directory)));
    const detectedAt = listings.flat().length > 0 ? now().toISOString() : null;
    await this.saveState(detectedAt);
    return detectedAt;
  }

  private async saveState(detectedAt: string | null): Promise<void> {
    await this.stateStore.update(() => ({ isChecked: true, detectedAt }));
  }
}
