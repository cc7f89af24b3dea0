import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { recordQueriesToken } from '../application/RecordQueries';
import { followStores, ServiceContext } from '../hooks';
import type { AppPorts } from '../infrastructure/AppPorts';
import { assembleServices } from './assembleServices';

/** Reads are local: they never wait for a network, and go stale only when a store says so. */
const localReads = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  refetchOnWindowFocus: false,
} as const;

/** Gives the app its services and its cache. */
export function ServiceRoot({
  ports,
  children,
}: {
  ports: AppPorts;
  children: ReactNode;
}): ReactElement {
  const [services] = useState(() => assembleServices(ports));
  const [cache] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: localReads, mutations: { networkMode: 'always' } },
      }),
  );
  useEffect(() => followStores(cache, services(recordQueriesToken)), [cache, services]);
  return (
    <ServiceContext.Provider value={services}>
      <QueryClientProvider client={cache}>{children}</QueryClientProvider>
    </ServiceContext.Provider>
  );
}
