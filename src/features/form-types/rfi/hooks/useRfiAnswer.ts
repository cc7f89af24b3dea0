import { useState } from 'react';
import { clockToken } from '../../../../application/sharedTokens';
import { useBoundField, useEditorScope, useFieldWriter } from '../../../../components';
import { dayOf } from '../../../../domain/services/calendar';
import { useOpenedForm, useService } from '../../../../hooks';
import type { AttachmentList } from '../../../attachments/domain';
import { createAnswerAttachmentList, planAnswerChange } from '../domain/answerChanges';
import { isAnswered, type RfiData } from '../domain/RfiData';

interface RfiAnswerModel {
  /** False until the RFI has been sent or shared, so that a new form shows only the question. */
  isVisible: boolean;
  answer: string;
  answeredBy: string;
  attachmentList: AttachmentList;
  changeText(name: 'answer' | 'answeredBy', text: string): void;
}

export function useRfiAnswer(): RfiAnswerModel {
  const now = useService(clockToken);
  const { session } = useEditorScope();
  const { form } = useOpenedForm(session);
  const writeFields = useFieldWriter();

  // Never reset, so that the fields do not unmount when the user clears the answer.
  const [isVisible, setIsVisible] = useState(false);
  if (!isVisible && (form.sentCopies.length > 0 || isAnswered(form.data as RfiData))) {
    setIsVisible(true);
  }

  return {
    isVisible,
    answer: useBoundField<string>('data.answer').value,
    answeredBy: useBoundField<string>('data.answeredBy').value,
    attachmentList: createAnswerAttachmentList(now),
    changeText: (name, text) =>
      writeFields(
        planAnswerChange(session.getState().form.data as RfiData, name, text, dayOf(now())),
      ),
  };
}
