import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { z } from 'zod';
import type { BackupSection, SectionPlan } from '../../../application/BackupSection';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { blankCompany } from '../../../domain/entities/Company';
import { versionVectorSchema } from '../../../domain/entities/VersionVector';
import type { Locale } from '../../../domain/locale';
import { mergePriceLists } from '../domain/mergePriceLists';
import {
  countAutomaticDeletions,
  describeMergeQuestion,
  listMergeQuestions,
  resolveMerge,
} from '../domain/mergeQuestions';
import { packedEntriesSchema, packEntries, unpackEntries } from '../domain/packedEntries';
import type { PriceList } from '../domain/PriceList';
import { priceListStoreToken, type PriceListStore } from './PriceListStore';

const sectionSchema = z.object({ vector: versionVectorSchema, entries: packedEntriesSchema });
type SectionValue = z.infer<typeof sectionSchema>;

const unpackList = ({ vector, entries }: SectionValue): PriceList => ({
  vector,
  entries: unpackEntries(entries),
});

/** A damaged list gives the entries that can be read, and a merge into it repairs it. */
export class PriceListBackupSection implements BackupSection<SectionValue> {
  readonly key = 'prices';
  readonly name = msg`Price list`;
  /** Above three full lists whose fields all have their maximum length. */
  readonly format = { schema: sectionSchema, maxBytes: 100_000_000 };

  constructor(
    private readonly deps: Pick<Core, 'companyStore'>,
    private readonly store: Pick<PriceListStore, 'getStoredList' | 'updateList'>,
  ) {}

  async exportValue(): Promise<SectionValue | null> {
    const { vector, entries } = (await this.store.getStoredList()).list;
    const isUnused = entries.length === 0 && Object.keys(vector).length === 0;
    return isUnused ? null : { vector, entries: packEntries(entries) };
  }

  async planMerge(incoming: SectionValue, locale: Locale): Promise<SectionPlan> {
    const { list } = await this.store.getStoredList();
    // The same restore may be about to repair a damaged company.
    const { currency } = await this.deps.companyStore.get().catch(() => blankCompany);
    const merge = mergePriceLists(list, unpackList(incoming));
    const deletionCount = countAutomaticDeletions(merge);
    return {
      label: locale.t(
        deletionCount > 0 ? msg`Prices added, updated or deleted` : msg`Prices added or updated`,
      ),
      changeCount: merge.addedCount + merge.updatedCount + deletionCount,
      conflicts: listMergeQuestions(merge).map(question =>
        describeMergeQuestion(question, currency, locale),
      ),
    };
  }

  mergeValue(incoming: SectionValue, incomingConflictIds: ReadonlySet<string>): Promise<void> {
    return this.store.updateList((list, changeVersion) => {
      const merged = resolveMerge(
        mergePriceLists(list, unpackList(incoming)),
        incomingConflictIds,
        changeVersion,
      );
      return equal(merged, list) ? list : merged;
    });
  }
}

export const priceListSectionToken = createServiceToken<BackupSection>(
  'priceListSection',
  (core, resolve) => new PriceListBackupSection(core, resolve(priceListStoreToken)),
);
