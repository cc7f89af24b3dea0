import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { DateField, TextBox, TitledGroup } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { AttachmentsField } from '../../../attachments';
import { useRfiAnswer } from '../hooks/useRfiAnswer';

export function RfiAnswerGroup(): ReactNode {
  const { t } = useLocale();
  const { isVisible, answer, answeredBy, attachmentList, changeText } = useRfiAnswer();
  return (
    isVisible && (
      <TitledGroup title={t(msg`Follow-up`)}>
        <TextBox
          label={t(msg`Answer`)}
          hint={t(msg`Recording the answer closes this RFI.`)}
          multiline
          value={answer}
          onChangeText={text => changeText('answer', text)}
        />
        <TextBox
          label={t(msg`Answered by`)}
          autoCapitalize="words"
          wraps
          value={answeredBy}
          onChangeText={text => changeText('answeredBy', text)}
        />
        <DateField
          name="data.answeredOn"
          label={t(msg`Answered on`)}
          clearLabel={t(msg`Clear answered on`)}
        />
        <AttachmentsField list={attachmentList} attachLabel={t(msg`Attach to answer`)} />
      </TitledGroup>
    )
  );
}
