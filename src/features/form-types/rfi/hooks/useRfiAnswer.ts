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
  const wasDelivered = form !== undefined && (form.sentCopies.length > 0 || form.sharedAt !== null);
  const hasAnswer = isAnswered({ answer: answer.value, answeredOn: answeredOn.value });

  // Never reset: an edit clears `sharedAt`, and the fields must not unmount while the user types.
  const [isVisible, setIsVisible] = useState(false);
  if (!isVisible && (wasDelivered || hasAnswer)) {
    setIsVisible(true);
  }

  return {
    isVisible,
    answer: answer.value,
    changeAnswer: text => {
      const today = dayOf(now());
      const wasBlank = answer.value.trim() === '';
      const isBlank = text.trim() === '';
      answer.set(text);
      // `answeredOn` defaults to today, and clearing the answer clears that default.
      if (wasBlank && !isBlank && answeredOn.value === null) {
        answeredOn.set(today);
      } else if (!wasBlank && isBlank && answeredOn.value === today) {
        answeredOn.set(null);
      }
    },
  };
}
