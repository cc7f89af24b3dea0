import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphTile, PressableCard, TintTag, Txt, useIsSingleColumn } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import { dayText } from '../../../domain/services/calendar';
import { isAnswerOverdue } from '../../../domain/services/followUp';
import { revisedNumber } from '../../../domain/services/numbering';
import { joinParts } from '../../../domain/services/text';
import { useService } from '../../../hooks';
import { FormStatusTag } from './FormStatusTag';

interface FormTileProps {
  row: FormRow;
  /** A local `YYYY-MM-DD` date, which decides whether the form is overdue. */
  today: string;
  projectName?: string;
  /** For a list that is already grouped by day. */
  hideDate?: boolean;
  onOpen(formId: string): void;
  onDelete(formId: string): void;
}

export const FormTile = memo(function FormTileView({
  row,
  today,
  projectName,
  hideDate,
  onOpen,
  onDelete,
}: FormTileProps): ReactElement {
  const icon = useService('formTypes').find(({ definition }) => definition.type === row.type)?.icon;
  const isSingleColumn = useIsSingleColumn();
  const detailLines = [
    joinParts([!hideDate && row.date && dayText(row.date), row.title && row.name]),
    joinParts([projectName, row.progress]),
  ];
  return (
    <PressableCard
      testID="form-row"
      onPress={() => onOpen(row.id)}
      onLongPress={() => onDelete(row.id)}
      className="flex-row items-center gap-3"
    >
      {!isSingleColumn && (
        <GlyphTile icon={icon && !row.damaged ? icon : TriangleAlert} alarm={row.damaged} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Txt variant="label" tone="muted" className="max-w-full grow">
            {revisedNumber(row)}
          </Txt>
          {row.damaged ? (
            <TintTag label="Unreadable" tint="alarm" />
          ) : (
            <View className="shrink flex-row flex-wrap gap-1">
              {isAnswerOverdue(row, today) && <TintTag label="Overdue" tint="alarm" />}
              <FormStatusTag status={row.status} />
            </View>
          )}
        </View>
        <Txt variant="strong" numberOfLines={isSingleColumn ? 4 : 2}>
          {row.title || row.name}
        </Txt>
        <Txt variant="small" tone="muted" numberOfLines={isSingleColumn ? 6 : 4}>
          {joinParts(detailLines, hideDate ? ' · ' : '\n')}
        </Txt>
      </View>
    </PressableCard>
  );
});
