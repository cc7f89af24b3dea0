import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { cacheKeys, together, useCompany, useService, type Loadable } from '../../../hooks';
import { priceListQueriesToken } from '../application/PriceListStore';
import type { PriceEntry } from '../domain/PriceList';

/** Calls `readData` on mount and after each write to the price list. */
function useLiveQuery<Data>(readData: () => Promise<Data>): Loadable<Data> {
  const queries = useService(priceListQueriesToken);
  const { data, error, refetch } = useQuery({
    queryKey: cacheKeys.visit(useId()),
    queryFn: readData,
    gcTime: 0,
    structuralSharing: false,
  });
  useEffect(() => queries.subscribe(() => refetch()), [queries, refetch]);
  return { data, error, refetch };
}

export function usePriceCount(): number | undefined {
  const queries = useService(priceListQueriesToken);
  return useLiveQuery(() => queries.countEntries()).data;
}

export interface ListedPrices {
  entries: PriceEntry[];
  /** The company's symbol. */
  currency: string;
}

export function useListedPrices(): Loadable<ListedPrices> {
  const queries = useService(priceListQueriesToken);
  const { data: company, error, refetch } = useCompany();
  return together<ListedPrices>({
    entries: useLiveQuery(async () => (await queries.getList()).entries),
    currency: { data: company?.currency, error, refetch },
  });
}
