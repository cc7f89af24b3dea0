import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks';
import { GlyphButton } from '../buttons';
import { useFontScale } from '../fontScale';
import type { RowFieldsProps, RowMessages } from './rowTypes';

interface RowInputsProps {
  list: string;
  index: number;
  messages: RowMessages;
  Fields: ComponentType<RowFieldsProps>;
  onRemove(index: number): void;
  className?: string;
}

/** One row's inputs, the same in the editor and in the sheet that "Show all" opens. */
export const RowInputs = memo(function RowInputsView({
  list,
  index,
  messages,
  Fields,
  onRemove,
  className = '',
}: RowInputsProps): ReactElement {
  const { t } = useLocale();
  const rowNumber = index + 1;
  return (
    <View className={`gap-3 ${className}`}>
      <Fields
        name={`${list}.${index}`}
        title={t(messages.getTitle(rowNumber))}
        rowNumber={rowNumber}
        removeButton={
          <GlyphButton
            name={t(messages.getRemoveLabel(rowNumber))}
            icon={Trash2}
            size={20}
            look="quiet"
            onPress={() => onRemove(index)}
          />
        }
      />
    </View>
  );
});

const labelLineHeight = 20;

/** A row's main field, with a button such as Remove beside it. */
export function RowLead({
  button,
  children,
}: {
  button: ReactElement;
  children: ReactNode;
}): ReactElement {
  const belowLabel = { marginTop: labelLineHeight * useFontScale() };
  return (
    <View className="flex-row items-start gap-1">
      <View className="flex-1 gap-2">{children}</View>
      <View className="-mr-2 pt-2" style={belowLabel}>
        {button}
      </View>
    </View>
  );
}
