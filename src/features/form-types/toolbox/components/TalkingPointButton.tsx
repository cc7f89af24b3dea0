import { msg } from '@lingui/core/macro';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PushButton, useBoundField, useEditorScope } from '../../../../components';
import type { FormText } from '../../../../domain/entities/FormText';
import { foldText, oneLine } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { commonHazards } from '../../commonHazards';

/** Appends a pick-list topic's suggested control to the notes. Hidden once the notes contain it. */
export function TalkingPointButton(): ReactNode {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const topic: FormText = useWatch({ name: 'data.topic' });
  const notes = useBoundField<FormText>('data.notes');
  const notesText = resolveText(notes.value).trimEnd();
  const normalizedTopic = foldText(oneLine(resolveText(topic)));
  const control = commonHazards.find(
    ({ hazard }) => foldText(resolveText(hazard)) === normalizedTopic,
  )?.control;
  if (!control || notesText.includes(resolveText(control))) {
    return null;
  }
  // Notes that hold nothing else stay built-in text, which each signer reads in their own language.
  const nextNotes = notesText ? `${notesText}\n${resolveText(control)}.` : control;
  return (
    <PushButton
      label={t(msg`Add talking point`)}
      icon={MessageSquarePlus}
      look="tinted"
      onPress={() => notes.set(nextNotes)}
    />
  );
}
