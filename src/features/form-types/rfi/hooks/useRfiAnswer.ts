import { useState } from 'react';
import { clockToken } from '../../../../application/sharedTokens';
import { useBoundField, useEditorScope, useFieldWriter } from '../../../../components';
import { dayOf } from '../../../../domain/services/calendar';
import { useOpenedForm, useService } from '../../../../hooks';
import { isAnswered } from '../domain/RfiData';

interface RfiAnswerModel {
  /** False until the RFI has been sent or shared, so that a new form shows only the question. */
  isVisible: boolean;
  answer: string;
  changeAnswer(text: string): void;
}

export function useRfiAnswer(): RfiAnswerModel {
  const now = useService(clockToken);
  const { form } = useOpenedForm(useEditorScope().session);
  const writeFields = useFieldWriter();
  const answer = useBoundField<string>('data.answer');
  const answeredOn = useBoundField<string | null>('data.answeredOn');
  const wasDelivered = form.sentCopies.length > 0;
  const hasAnswer = isAnswered({ answer: answer.value, answeredOn: answeredOn.value });

  // Never reset, so that the fields do not unmount when the user clears the answer.
  const [isVisible, setIsVisible] = useState(false);
  if (!isVisible && (wasDelivered || hasAnswer)) {
    setIsVisible(true);
  }

  return {
    isVisible,
    answer: answer.value,
    changeAnswer: text => {
      // An answer is dated today unless it has a date, and deleting it deletes its date.
      const wasBlank = answer.value.trim() === '';
      const date = answeredOn.value ?? (wasBlank ? dayOf(now()) : null);
      writeFields({ 'data.answer': text, 'data.answeredOn': text.trim() ? date : null });
    },
  };
}
