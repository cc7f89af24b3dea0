import type { ReactElement } from 'react';
import { ProgressOverlay } from '../../../components';
import type { SendOverlayState } from '../hooks/useSendPrompts';
import { RecipientSheet } from './RecipientSheet';

/** Render it last in a screen, so that the progress overlay covers the content. */
export function DeliveryOverlays({
  sender: { progress, recipientQuestion },
}: {
  sender: SendOverlayState;
}): ReactElement {
  return (
    <>
      {recipientQuestion && (
        <RecipientSheet key={recipientQuestion.opened.form.id} {...recipientQuestion} />
      )}
      {progress !== undefined && <ProgressOverlay label="Making the PDF…" done={progress} />}
    </>
  );
}
