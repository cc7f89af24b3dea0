import type { ReactNode } from 'react';
import { DateField, TextBox, TitledGroup } from '../../../../components';
import { useRfiAnswer } from '../hooks/useRfiAnswer';

export function RfiAnswerGroup(): ReactNode {
  const { isVisible, answer, changeAnswer } = useRfiAnswer();
  return (
    isVisible && (
      <TitledGroup title="Follow-up">
        <TextBox
          label="Answer"
          hint="Recording the answer closes this RFI."
          multiline
          value={answer}
          onChangeText={changeAnswer}
        />
        <DateField name="data.answeredOn" label="Answered on" clearable />
      </TitledGroup>
    )
  );
}
