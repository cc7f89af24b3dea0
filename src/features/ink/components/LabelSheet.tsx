import { msg } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { BottomSheet, PushButton, TextBox } from '../../../components';
import { useLocale } from '../../../hooks';

const maximumLabelLength = 120;

interface LabelSheetProps {
  initialText: string;
  /** Called after the sheet has closed, since iOS can show no dialog before then. */
  onSubmit(text: string): void;
}

/** Opens on mount. Every way of closing it submits, so typed text is never lost. */
export function LabelSheet({ initialText, onSubmit }: LabelSheetProps): ReactElement {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState(initialText);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <BottomSheet
      open={isOpen}
      title={initialText ? t(msg`Edit label`) : t(msg`Add label`)}
      onClose={closeSheet}
      onClosed={() => onSubmit(text)}
    >
      <TextBox
        label={t(msg`Label text`)}
        hint={
          initialText
            ? t(msg`Delete the text to remove the label.`)
            : t(msg`Drag a label later to move it.`)
        }
        placeholder={t(msg`A size or a note`)}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        limit={maximumLabelLength}
        value={text}
        onChangeText={setText}
        onSubmitEditing={closeSheet}
      />
      <PushButton label={t(msg`Done`)} onPress={closeSheet} />
    </BottomSheet>
  );
}
