import { useState } from 'react';
import { useBoundField, useEditorScope } from '../../../../components';
import { dayOf } from '../../../../domain/services/calendar';
import { useService, useStoredForm } from '../../../../hooks';
import { isAnswered } from '../domain/RfiData';

interface RfiAnswerModel {
  /** False until the RFI has been sent or shared, so that a new form shows only the question. */
  isVisible: boolean;
  answer: string;
  changeAnswer(text: string): void;
}

export function useRfiAnswer(): RfiAnswerModel {
  const { now } = useService('core');
  const form = useStoredForm(useEditorScope().formId).data;
  const answer = useBoundField<string>('data.answer');
  const answeredOn = useBoundField<string | null>('data.answeredOn');
  const [isEdited, setIsEdited] = useState(false);
  const wasDelivered = form !== undefined && (form.sentCopies.length > 0 || form.sharedAt !== null);

  return {
    // An edit resets `sharedAt`, which must not unmount the input that has the focus.
    isVisible:
      wasDelivered ||
      isEdited ||
      isAnswered({ answer: answer.value, answeredOn: answeredOn.value }),
    answer: answer.value,
    changeAnswer: text => {
      const today = dayOf(now());
      const wasBlank = answer.value.trim() === '';
      const isBlank = text.trim() === '';
      setIsEdited(true);
      answer.set(text);
      // The date defaults to today with the first character, and that default goes with the last.
      if (wasBlank && !isBlank && answeredOn.value === null) {
        answeredOn.set(today);
      } else if (!wasBlank && isBlank && answeredOn.value === today) {
        answeredOn.set(null);
      }
    },
  };
}
