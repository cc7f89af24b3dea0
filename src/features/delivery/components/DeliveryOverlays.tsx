import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ProgressOverlay } from '../../../components';
import { useLocale } from '../../../hooks';
import type { SendOverlayState } from '../hooks/useSendPrompts';
import { RecipientSheet } from './RecipientSheet';

/** Render it last in a screen, so that the progress overlay covers the content. */
export function DeliveryOverlays({
  sender: { progress, recipientQuestion },
}: {
  sender: SendOverlayState;
}): ReactElement {
  const { t } = useLocale();
  return (
    <>
      {recipientQuestion && (
        <RecipientSheet key={recipientQuestion.opened.form.id} {...recipientQuestion} />
      )}
      {progress !== undefined && (
        <ProgressOverlay label={t(msg`Making the PDF…`)} done={progress} />
      )}
    </>
  );
}
