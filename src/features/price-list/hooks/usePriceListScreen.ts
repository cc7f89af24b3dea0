import { msg } from '@lingui/core/macro';
import { usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useAskUser, useAttempt } from '../../../components';
import { useLocale, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import { editPriceListToken } from '../application/EditPriceListUseCase';
import { importPricesToken } from '../application/ImportPricesUseCase';
import type { PriceTable } from '../domain/import/PriceTable';
import type { PriceEntry, PriceKind } from '../domain/PriceList';
import { filterPrices, sortPrices } from '../domain/search/filterPrices';
import { useListedPrices, type ListedPrices } from './priceListQueries';

export interface PriceListModel {
  prices: Loadable<ListedPrices>;
  visibleEntries: PriceEntry[];
  query: string;
  kindFilter: PriceKind | 'all';
  isBusy: boolean;
  hasImported: boolean;
  /** The picked file's tables, while their preview is open. */
  importTables: PriceTable[] | undefined;
  setQuery(query: string): void;
  setKindFilter(kind: PriceKind | 'all'): void;
  clearFilters(): void;
  /** Without `priceId` it adds a price. */
  openEditor(priceId?: string): void;
  pickFile(): void;
  closePreview(): void;
  finishImport(): void;
  deleteAllPrices(): void;
}

export function usePriceListScreen(): PriceListModel {
  const { t } = useLocale();
  const stack = useStack();
  const ask = useAskUser();
  const { attempt, busy } = useAttempt();
  const importPrices = useService(importPricesToken);
  const editPriceList = useService(editPriceListToken);
  const prices = useListedPrices();
  const [query, setQuery] = useState('');
  const [kindFilter, setKindFilter] = useState<PriceKind | 'all'>('all');
  const [importTables, setImportTables] = useState<PriceTable[]>();
  const [hasImported, setHasImported] = useState(false);

  const entries = prices.data?.entries;
  const deferredQuery = useDeferredValue(query);
  const sortedPrices = useMemo(() => sortPrices(entries ?? []), [entries]);
  const visibleEntries = useMemo(
    () => filterPrices(sortedPrices, deferredQuery, kindFilter),
    [sortedPrices, deferredQuery, kindFilter],
  );

  const clearFilters = (): void => {
    setQuery('');
    setKindFilter('all');
  };
  const closePreview = (): void => setImportTables(undefined);
  usePreventRemove(importTables !== undefined, closePreview);

  return {
    prices,
    visibleEntries,
    query,
    kindFilter,
    isBusy: busy,
    hasImported,
    importTables,
    setQuery,
    setKindFilter,
    closePreview,
    clearFilters,
    finishImport: () => {
      setHasImported(true);
      clearFilters();
      closePreview();
    },
    openEditor: priceId =>
      stack.navigate('PriceEditor', { priceId, isLabour: kindFilter === 'labour' }),
    pickFile: () =>
      attempt(t(msg`Could not read this file`), async () => {
        setImportTables((await importPrices.pickTables()) ?? undefined);
      }),
    deleteAllPrices: async () => {
      const isConfirmed = await ask({
        title: t(msg`Delete all prices?`),
        message: t(msg`Your forms keep the prices that are on them.`),
        yes: t(msg`Delete`),
        destructive: true,
      });
      if (isConfirmed) {
        await attempt(t(msg`Could not delete`), () => editPriceList.deleteAllPrices());
      }
    },
  };
}
