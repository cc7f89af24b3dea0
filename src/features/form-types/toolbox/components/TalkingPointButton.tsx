import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PushButton, useBoundField } from '../../../../components';
import { foldText, joinParts, oneLine } from '../../../../domain/services/text';
import { commonHazards } from '../../commonHazards';

/** Appends a pick-list topic's suggested control to the notes. Hidden once the notes contain it. */
export function TalkingPointButton(): ReactNode {
  const topic: string = useWatch({ name: 'data.topic' });
  const notes = useBoundField<string>('data.notes');
  const normalizedTopic = foldText(oneLine(topic));
  const control = commonHazards.find(({ hazard }) => foldText(hazard) === normalizedTopic)?.control;
  if (!control || notes.value.includes(control)) {
    return null;
  }
  return (
    <PushButton
      label="Add talking point"
      icon={MessageSquarePlus}
      look="tinted"
      onPress={() => notes.set(joinParts([notes.value.trimEnd(), `${control}.`], '\n'))}
    />
  );
}
