import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { together, useCompany, useService, type Loadable } from '../../../hooks';
import { crashLogToken } from '../application/CrashLog';
import type { CrashReport } from '../domain/CrashReport';

const queryKey = ['crashReports'];

export interface CrashLogState {
  isEnabled: boolean;
  reports: CrashReport[];
}

export function useCrashLogState(): Loadable<CrashLogState> {
  const crashLog = useService(crashLogToken);
  const cache = useQueryClient();
  useEffect(
    () => crashLog.subscribe(reports => cache.setQueryData(queryKey, reports)),
    [cache, crashLog],
  );
  // A crash is recorded while every screen is unmounted, so each mount reads again.
  const reports = useQuery({ queryKey, queryFn: () => crashLog.listReports(), staleTime: 0 });
  const { data, ...status } = together({ company: useCompany(), reports });
  return {
    ...status,
    data: data && { isEnabled: data.company.crashReports, reports: data.reports },
  };
}
