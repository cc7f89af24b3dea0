import { useState, type ReactElement } from 'react';
import { BottomSheet, PushButton, TextBox } from '../../../components';

const maximumLabelLength = 120;

interface LabelSheetProps {
  initialText: string;
  /** Called after the sheet has closed, since iOS can show no dialog before then. */
  onSubmit(text: string): void;
}

/** Opens on mount. Every way of closing it submits, so typed text is never lost. */
export function LabelSheet({ initialText, onSubmit }: LabelSheetProps): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState(initialText);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <BottomSheet
      open={isOpen}
      title={initialText ? 'Edit label' : 'Add label'}
      onClose={closeSheet}
      onClosed={() => onSubmit(text)}
    >
      <TextBox
        label="Label text"
        hint={
          initialText ? 'Delete the text to remove the label.' : 'Drag a label later to move it.'
        }
        placeholder="A size or a note"
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        limit={maximumLabelLength}
        value={text}
        onChangeText={setText}
        onSubmitEditing={closeSheet}
      />
      <PushButton label="Done" onPress={closeSheet} />
    </BottomSheet>
  );
}
