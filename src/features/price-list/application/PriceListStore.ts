import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { TurnQueue } from '../../../application/TurnQueue';
import type { VersionVector } from '../../../domain/entities/VersionVector';
import { RepairableDataError, type RepairMessages } from '../../../domain/errors';
import { Signal } from '../../../domain/Signal';
import type { PriceSuggestionSource, Suggestion } from '../../../domain/Suggestion';
import type { PriceKind, PriceList } from '../domain/PriceList';
import { lookUpPrices } from './lookUpPrices';
import { quarantinePriceList, readPriceList, type StoredPriceList } from './readPriceList';
import { manifestFormat, manifestKey } from './storageLayout';
import { writePriceList } from './writePriceList';

const repairMessages: RepairMessages = {
  action: msg`Repair price list`,
  question: msg`Repair the price list?`,
  warning: msg`The prices that can still be read will stay. To get the others back, restore a backup or import your spreadsheet again.`,
};

/** Reads nothing until it is used. Suggestions never load the whole list. */
export class PriceListStore implements PriceSuggestionSource {
  private readonly changes = new Signal();
  /** Keeps a write from landing between the reads of one lookup. */
  private readonly queue = new TurnQueue();
  private cached?: StoredPriceList;
  private lastChange = { writerId: '', count: 0 };

  readonly subscribe = this.changes.subscribe;

  constructor(private readonly deps: Pick<Core, 'batchStore' | 'newId'>) {}

  /** Reads only the manifest. */
  async countEntries(): Promise<number> {
    const [manifest] = await this.deps.batchStore.readValues([manifestKey], manifestFormat);
    return typeof manifest === 'object' ? manifest.entryCount : 0;
  }

  /** Rejects with RepairableDataError if part of the list cannot be read. */
  async getList(): Promise<PriceList> {
    const { list, isDamaged } = await this.getStoredList();
    if (isDamaged) {
      throw new RepairableDataError('other', repairMessages, () =>
        this.updateList(readable => readable),
      );
    }
    return list;
  }

  getStoredList(): Promise<StoredPriceList> {
    return this.queue.run(() => this.loadList());
  }

  /** Stores the result of `change` in one transaction. A damaged list is quarantined and replaced. */
  updateList(change: (list: PriceList, changeVersion: VersionVector) => PriceList): Promise<void> {
    return this.queue.run(async () => {
      const { batchStore } = this.deps;
      const { list, isDamaged } = await this.loadList();
      const changed = change(list, this.createChangeVersion(list));
      if (isDamaged) {
        await quarantinePriceList(batchStore);
      } else if (changed === list) {
        return;
      }
      // If the write is rejected, the next call reads what was stored.
      this.cached = undefined;
      this.cached = {
        list: await writePriceList(batchStore, isDamaged ? [] : list.entries, changed),
        isDamaged: false,
      };
      this.changes.emit();
    });
  }

  findSuggestions(kind: PriceKind, query: string, maxCount: number): Promise<Suggestion[]> {
    return this.queue.run(async () => {
      const { batchStore } = this.deps;
      let matches = await lookUpPrices(batchStore, kind, query, maxCount);
      if (matches === 'damagedIndex') {
        await this.rebuildIndex();
        matches = await lookUpPrices(batchStore, kind, query, maxCount);
      }
      return (matches === 'damagedIndex' ? [] : matches).map(
        ({ description, code, unit, rate }): Suggestion => ({
          text: description,
          cells: kind === 'item' && unit ? { unit, rate } : { rate },
          priceCode: code,
        }),
      );
    });
  }

  private async loadList(): Promise<StoredPriceList> {
    this.cached ??= await readPriceList(this.deps.batchStore);
    return this.cached;
  }

  private async rebuildIndex(): Promise<void> {
    const { list, isDamaged } = await this.loadList();
    if (!isDamaged) {
      await writePriceList(this.deps.batchStore, [], list);
    }
  }

  /** Continues this launch's writer only if `list` has seen all of its changes, which a repair undoes. */
  private createChangeVersion({ vector }: PriceList): VersionVector {
    const { writerId, count } = this.lastChange;
    this.lastChange =
      vector[writerId] === count
        ? { writerId, count: count + 1 }
        : { writerId: this.deps.newId(), count: 1 };
    return { [this.lastChange.writerId]: this.lastChange.count };
  }
}

export const priceListStoreToken = createServiceToken(
  'priceListStore',
  core => new PriceListStore(core),
);

/** The part of the store that screens may use. */
export const priceListQueriesToken = createServiceToken(
  'priceListQueries',
  (_core, resolve): Pick<PriceListStore, 'getList' | 'countEntries' | 'subscribe'> =>
    resolve(priceListStoreToken),
);
