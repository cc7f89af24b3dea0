import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { cacheKeys, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { Parcel } from '../application/DeliverFormUseCase';
import { useDelivery, type Delivery } from './useDelivery';

interface PreviewModel {
  parcel: Loadable<Parcel>;
  progress: number;
  delivery: Delivery;
  goBack(): void;
}

export function usePreview(formId: string): PreviewModel {
  const { deliver } = useService('delivery');
  const [progress, setProgress] = useState(0);
  const parcel = useQuery({
    queryKey: cacheKeys.visit(useId()),
    queryFn: () => deliver.pack(formId, setProgress),
    subscribed: useIsFocused(),
    staleTime: 0,
    structuralSharing: false,
  });
  return { parcel, progress, delivery: useDelivery(formId), goBack: useStack().goBack };
}
