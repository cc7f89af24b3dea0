import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isBuiltInText } from '../../domain/entities/FormText';
import { isBlankCell } from '../../domain/services/text';
import type { Suggestion, SuggestionCategory } from '../../domain/Suggestion';
import { useEditorScope } from '../editorScope';
import { FocusContext } from '../inputs/focusRequests';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import { useFieldStore, useFieldWriter } from '../fields/FieldStore';
import { SuggestionList } from './SuggestionList';

/** Lets the press that took the focus finish before the layout shifts under it. */
const closeDelayMs = 200;

interface SuggestionFieldProps extends TextFieldProps {
  category: SuggestionCategory;
  /** The other cells of the same row that a suggestion fills if they are blank, such as `['unit', 'rate']`. */
  cellNames?: readonly string[];
  /** The cell of the same row that takes the focus once a suggestion is selected. */
  nextCellName?: string;
  /** Leaves out a suggestion by its text, such as a person who is already listed. */
  isExcluded?(text: string): boolean;
  /** Formats a suggestion's second line. The default joins its cells. */
  formatDetail?(cells: Suggestion['cells']): string;
}

/**
 * A TextField for the form editor that offers matches from the user's other forms. Form types
 * contribute them through `FormDefinition.suggestions`.
 */
export function SuggestionField({
  category,
  cellNames = [],
  nextCellName,
  isExcluded,
  formatDetail,
  className = '',
  onFocus,
  onBlur,
  ...field
}: SuggestionFieldProps): ReactElement {
  const { resolveText } = useEditorScope();
  const { getValue } = useFieldStore();
  const writeFields = useFieldWriter();
  const focusRequests = useContext(FocusContext);
  const [isOpen, setIsOpen] = useState(false);
  const listRef = useRef<View>(null);
  const closeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(closeTimer.current), []);

  const openList = (): void => {
    clearTimeout(closeTimer.current);
    setIsOpen(true);
  };
  const closeList = (): void => {
    clearTimeout(closeTimer.current);
    if (listRef.current) {
      closeTimer.current = setTimeout(() => setIsOpen(false), closeDelayMs);
    } else {
      // An empty list has no view, so it closes in the same render as the blur.
      setIsOpen(false);
    }
  };

  const joinCells = (cells: Suggestion['cells']): string =>
    Object.values(cells)
      .map(cell => (isBuiltInText(cell) ? resolveText(cell) : cell))
      .join(' · ');

  const applySuggestion = async ({ text, cells }: Suggestion): Promise<void> => {
    const rowName = field.name.slice(0, field.name.lastIndexOf('.'));
    const blankCells = Object.entries(cells)
      .map(([cellName, value]) => [`${rowName}.${cellName}`, value] as const)
      .filter(([fieldName]) => isBlankCell(getValue(fieldName)));
    const isAccepted = await writeFields({ [field.name]: text, ...Object.fromEntries(blankCells) });
    if (isAccepted && nextCellName) {
      focusRequests.request(`${rowName}.${nextCellName}`);
    }
  };

  return (
    <View className={className}>
      <TextField
        // iOS commits a pending autocorrection on blur, which would overwrite the selection.
        autoCorrect={false}
        {...field}
        onFocus={() => {
          openList();
          onFocus?.();
        }}
        onBlur={() => {
          closeList();
          onBlur?.();
        }}
      />
      {isOpen && (
        <SuggestionList
          listRef={listRef}
          fieldName={field.name}
          category={category}
          cellNames={cellNames}
          isExcluded={isExcluded}
          formatDetail={formatDetail ?? joinCells}
          onSelect={applySuggestion}
          onFocus={openList}
          onBlur={closeList}
        />
      )}
    </View>
  );
}
