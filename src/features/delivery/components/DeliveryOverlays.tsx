import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, Panel, ProgressLine, PushButton, TickRow } from '../../../components';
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
      <View className="gap-2">
        <PushButton label="Continue" onPress={() => close(true)} />
        <PushButton label="Cancel" look="outline" onPress={() => close(false)} />
      </View>
    </BottomSheet>
  );
}

/** Put it last in a screen. The progress is no modal, which would keep iOS from opening the composer. */
export function DeliveryOverlays({
  delivery: { progress, recipientQuestion },
}: {
  delivery: Delivery;
}): ReactElement {
  return (
    <>
      {recipientQuestion && <RecipientSheet {...recipientQuestion} />}
      {progress !== undefined && (
        <View className="absolute inset-0 items-center justify-center bg-black/50 p-8">
          <Panel className="w-full max-w-sm">
            <ProgressLine label="Making the PDF…" done={progress} />
          </Panel>
        </View>
      )}
    </>
  );
}
