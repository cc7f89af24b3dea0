import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import type { Suggestion, SuggestionCategory } from '../../domain/Suggestion';
import { FocusContext } from '../inputs/focusRequests';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import { SuggestionList } from './SuggestionList';

/** Lets the press that took the focus finish before the layout shifts under it. */
const closeDelayMs = 200;

interface SuggestionFieldProps extends TextFieldProps {
  category: SuggestionCategory;
  /** The other cells of the same row that a suggestion fills, such as `['unit', 'rate']`. */
  cellNames?: readonly string[];
  /** The cell of the same row that takes the focus once a suggestion is selected. */
  nextCellName?: string;
  /** Formats a suggestion's second line. The default joins its cells. */
  formatDetail?(cells: Suggestion['cells']): string;
}

const joinCells = (cells: Suggestion['cells']): string => Object.values(cells).join(' · ');

/**
 * A TextField for the form editor that offers matches from the user's other forms. Form types
 * contribute them through `FormDefinition.suggestions`.
 */
export function SuggestionField({
  category,
  cellNames = [],
  nextCellName,
  formatDetail = joinCells,
  className = '',
  onFocus,
  onBlur,
  ...field
}: SuggestionFieldProps): ReactElement {
  const { setValue } = useFormContext();
  const focusRequests = useContext(FocusContext);
  const [isOpen, setIsOpen] = useState(false);
  const closeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(closeTimer.current), []);

  const openList = (): void => {
    clearTimeout(closeTimer.current);
    setIsOpen(true);
  };
  const closeList = (): void => {
    clearTimeout(closeTimer.current);
    closeTimer.current = setTimeout(() => setIsOpen(false), closeDelayMs);
  };

  const applySuggestion = ({ text, cells }: Suggestion): void => {
    const rowName = field.name.slice(0, field.name.lastIndexOf('.'));
    setValue(field.name, text);
    Object.entries(cells).forEach(([cellName, value]) => setValue(`${rowName}.${cellName}`, value));
    if (nextCellName) {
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
          fieldName={field.name}
          category={category}
          cellNames={cellNames}
          formatDetail={formatDetail}
          onSelect={applySuggestion}
          onFocus={openList}
          onBlur={closeList}
        />
      )}
    </View>
  );
}
