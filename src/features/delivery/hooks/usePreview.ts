import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId, useMemo, useState } from 'react';
import type { FormSession } from '../../../application/sessions/FormSession';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { planCopy } from '../../../domain/services/revisions';
import { cacheKeys, useOpenedForm, useService, type Loadable } from '../../../hooks';
import type { PreparedDocument } from '../application/prepareDocument';
import { previewFormToken } from '../application/PreviewFormUseCase';
import { useDelivery, type Delivery } from './useDelivery';

interface PreviewModel {
  form: FieldForm;
  prepared: Loadable<PreparedDocument>;
  progress: number;
  delivery: Delivery;
}

/** The PDF is made again whenever what it prints changes, as when sending fills in the To. */
export function usePreview(session: FormSession): PreviewModel {
  const previewForm = useService(previewFormToken);
  const opened = useOpenedForm(session);
  const { form } = opened;
  const { revision, revisionDigest, trackingDigest } = useMemo(() => planCopy(opened), [opened]);
  const [progress, setProgress] = useState(0);
  const prepared = useQuery({
    queryKey: [...cacheKeys.visit(useId()), revision, revisionDigest, trackingDigest],
    queryFn: ({ signal }) => previewForm.execute(form.id, { signal, onProgress: setProgress }),
    subscribed: useIsFocused(),
    gcTime: 0,
    structuralSharing: false,
  });
  return { form: { ...form, revision }, prepared, progress, delivery: useDelivery(form.id) };
}
