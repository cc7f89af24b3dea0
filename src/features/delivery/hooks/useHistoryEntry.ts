import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useAttempt } from '../../../components';
import { cacheKeys, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { HistoryPdf } from '../application/FormHistoryUseCase';

interface HistoryEntryModel {
  pdf: Loadable<HistoryPdf>;
  isSharing: boolean;
  sharePdf(): void;
  goBack(): void;
}

export function useHistoryEntry(formId: string, entryId: string): HistoryEntryModel {
  const { history } = useService('delivery');
  const { attempt, busy } = useAttempt();
  const pdf = useQuery({
    queryKey: cacheKeys.visit(useId()),
    queryFn: () => history.openEntry(formId, entryId),
  });
  return {
    pdf,
    isSharing: busy,
    sharePdf: () => attempt('Could not share', () => history.shareEntry(formId, entryId)),
    goBack: useStack().goBack,
  };
}
