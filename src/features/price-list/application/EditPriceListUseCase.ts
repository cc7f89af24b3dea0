import { createServiceToken } from '../../../application/ServiceToken';
import { DomainError } from '../../../domain/errors';
import { findDuplicateProblem } from '../domain/priceInput';
import {
  applyPriceEdits,
  entryLimitMessage,
  hasSameFields,
  priceLimits,
  type PriceEdit,
} from '../domain/PriceList';
import { priceListStoreToken, type PriceListStore } from './PriceListStore';

export class EditPriceListUseCase {
  constructor(private readonly store: Pick<PriceListStore, 'updateList'>) {}

  /** Saving the same `edit` again changes nothing, so a double tap adds one entry. */
  savePrice(edit: PriceEdit): Promise<void> {
    return this.store.updateList((list, changeVersion) => {
      const { entries } = list;
      if (
        entries.some(
          entry => entry.id === (edit.id ?? entry.id) && hasSameFields(entry, edit.fields),
        )
      ) {
        return list;
      }
      const duplicateProblem = findDuplicateProblem(entries, edit.id, edit.fields);
      if (duplicateProblem) {
        throw new DomainError(duplicateProblem.message);
      }
      if (edit.id === undefined && entries.length >= priceLimits.entryCount) {
        throw new DomainError(entryLimitMessage);
      }
      return applyPriceEdits(list, [edit], changeVersion);
    });
  }

  deletePrice(id: string): Promise<void> {
    return this.store.updateList(list => ({
      ...list,
      entries: list.entries.filter(entry => entry.id !== id),
    }));
  }

  deleteAllPrices(): Promise<void> {
    return this.store.updateList(list => ({ ...list, entries: [] }));
  }
}

export const editPriceListToken = createServiceToken(
  'editPriceList',
  (_core, resolve) => new EditPriceListUseCase(resolve(priceListStoreToken)),
);
