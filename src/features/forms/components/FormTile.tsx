import { msg } from '@lingui/core/macro';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  formTypesToken,
  Glyph,
  GlyphTile,
  PressableCard,
  TintTag,
  Txt,
  useIsSingleColumn,
} from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import { formatCalendarDate } from '../../../domain/locale';
import { formatListTitle } from '../../../domain/services/listing';
import { revisedNumber } from '../../../domain/services/numbering';
import { getKindName } from '../../../domain/services/presentation';
import { formatSigningProgress } from '../../../domain/services/signing';
import { joinParts } from '../../../domain/services/text';
import { unknownDefinition } from '../../../domain/unknownDefinition';
import { useLocale, useService } from '../../../hooks';
import { FormTags } from './FormTags';

interface FormTileProps {
  row: FormRow;
  /** A local `YYYY-MM-DD` date, which decides whether the form is overdue. */
  today: string;
  projectName?: string;
  /** For a list that is already grouped by day. */
  hideDate?: boolean;
  /** `undefined` unless the list is in selection mode. */
  isSelected: boolean | undefined;
  onOpen(formId: string): void;
  onToggle(formId: string): void;
}

export const FormTile = memo(function FormTileView({
  row,
  today,
  projectName,
  hideDate,
  isSelected,
  onOpen,
  onToggle,
}: FormTileProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { icon, definition = unknownDefinition } =
    useService(formTypesToken).find(module => module.definition.type === row.type) ?? {};
  const name = getKindName(definition, row.kind, locale);
  const title = formatListTitle(row.title, definition, locale);
  const isSingleColumn = useIsSingleColumn();
  const isSelecting = isSelected !== undefined;
  const detailLines = [
    joinParts([!hideDate && row.date && formatCalendarDate(row.date, locale), title && name]),
    joinParts([projectName, formatSigningProgress(row.progress, locale)]),
  ];
  return (
    <PressableCard
      testID="form-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => (isSelecting ? onToggle(row.id) : onOpen(row.id))}
      onLongPress={() => onToggle(row.id)}
      className="flex-row items-center gap-3"
    >
      {isSelecting && (
        <View className={isSingleColumn ? '' : 'w-11 items-center'}>
          <Glyph
            icon={isSelected ? SquareCheckBig : Square}
            size={24}
            colour={isSelected ? 'primary' : 'input'}
          />
        </View>
      )}
      {!isSelecting && !isSingleColumn && (
        <GlyphTile icon={icon && !row.damaged ? icon : TriangleAlert} alarm={row.damaged} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Txt variant="label" tone="muted" className="max-w-full grow">
            {revisedNumber(row)}
          </Txt>
          {row.damaged ? (
            <TintTag label={t(msg`Unreadable`)} tint="alarm" />
          ) : (
            <FormTags row={row} today={today} />
          )}
        </View>
        <Txt variant="strong" numberOfLines={isSingleColumn ? 4 : 2}>
          {title || name}
        </Txt>
        <Txt variant="small" tone="muted" numberOfLines={isSingleColumn ? 6 : 4}>
          {joinParts(detailLines, hideDate ? ' · ' : '\n')}
        </Txt>
      </View>
    </PressableCard>
  );
});
