import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GlyphTile, TintTag, Txt } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import { dayText } from '../../../domain/services/calendar';
import { revisedNumber } from '../../../domain/services/numbering';
import { joinParts } from '../../../domain/services/text';
import { useService } from '../../../hooks';
import { FormStatusTag } from './FormStatusTag';

interface FormTileProps {
  row: FormRow;
  projectName?: string;
  onOpen(formId: string): void;
  onDelete(formId: string): void;
}

export const FormTile = memo(function FormTileView({
  row,
  projectName,
  onOpen,
  onDelete,
}: FormTileProps): ReactElement {
  const icon = useService('formTypes').find(({ definition }) => definition.type === row.type)?.icon;
  return (
    <Pressable
      role="button"
      testID="form-row"
      onPress={() => onOpen(row.id)}
      onLongPress={() => onDelete(row.id)}
      className="flex-row items-center gap-3 rounded-2xl border border-border bg-card p-4 active:opacity-70"
    >
      <GlyphTile icon={icon && !row.damaged ? icon : TriangleAlert} alarm={row.damaged} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Txt variant="label" tone="muted" className="shrink grow">
            {joinParts([revisedNumber(row), row.date && dayText(row.date)])}
          </Txt>
          {row.damaged ? (
            <TintTag label="Unreadable" tint="alarm" />
          ) : (
            <FormStatusTag status={row.status} />
          )}
        </View>
        <Txt variant="strong" numberOfLines={2}>
          {row.title || row.name}
        </Txt>
        <Txt variant="small" tone="muted" numberOfLines={2}>
          {joinParts([row.title && row.name, projectName, row.progress])}
        </Txt>
      </View>
    </Pressable>
  );
});
