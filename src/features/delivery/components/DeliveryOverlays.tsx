import { useRef, useState, type ReactElement } from 'react';
import { BottomSheet, ProgressOverlay, PushButton, TickRow } from '../../../components';
import { joinParts } from '../../../domain/services/text';
import type { Delivery } from '../hooks/useDelivery';
import type { RecipientQuestion } from '../hooks/useSendingChecks';

function RecipientSheet({ contacts, answer }: RecipientQuestion): ReactElement {
  const [ticked, setTicked] = useState<string[]>([]);
  const [open, setOpen] = useState(true);
  const confirmed = useRef(false);
  const close = (goOn: boolean): void => {
    confirmed.current = goOn;
    setOpen(false);
  };
  return (
    <BottomSheet
      open={open}
      title="Who gets this e-mail?"
      onClose={() => close(false)}
      onClosed={() => answer(confirmed.current ? ticked : undefined)}
      actions={
        <>
          <PushButton label="Continue" onPress={() => close(true)} />
          <PushButton label="Cancel" look="outline" onPress={() => close(false)} />
        </>
      }
    >
      {contacts.map(({ id, name, role, email }) => (
        <TickRow
          key={id}
          label={name}
          hint={joinParts([role, email])}
          on={ticked.includes(id)}
          onChange={on => setTicked(on ? [...ticked, id] : ticked.filter(other => other !== id))}
        />
      ))}
    </BottomSheet>
  );
}

/** Render it last in a screen, so that the progress overlay covers the content. */
export function DeliveryOverlays({
  delivery: { progress, recipientQuestion },
}: {
  delivery: Delivery;
}): ReactElement {
  return (
    <>
      {recipientQuestion && <RecipientSheet {...recipientQuestion} />}
      {progress !== undefined && <ProgressOverlay label="Making the PDF…" done={progress} />}
    </>
  );
}
