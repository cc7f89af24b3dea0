import { msg } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, GlyphButton, TintTag, Txt, useIsSingleColumn } from '../../../components';
import { useLocale } from '../../../hooks';
import type { Fitting } from '../domain/Fitting';
import { findMissingLength } from '../domain/fittingReview';
import {
  formatFittingQuantity,
  formatFittingTitle,
  formatMainSizes,
  summarizeFitting,
} from '../domain/fittingText';
import { validateFitting } from '../domain/fittingValidation';
import { useSizeLocale } from '../hooks/useSizeLocale';
import { useWatchedFitting } from '../hooks/useWatchedFitting';
import { FittingTypeIcon } from './FittingTypeIcon';

function ValidationTag({ fitting }: { fitting: Fitting }): ReactNode {
  const { t } = useLocale();
  if (validateFitting(fitting).length > 0) {
    return <TintTag label={t(msg`Check sizes`)} tint="alarm" />;
  }
  return findMissingLength(fitting) && <TintTag label={t(msg`Length missing`)} tint="caution" />;
}

interface FittingTileProps {
  /** The field name of the fitting. */
  name: string;
  index: number;
  onEdit(index: number): void;
  onDuplicate(index: number): void;
  onRemove(index: number): void;
}

export function FittingTile({
  name,
  index,
  onEdit,
  onDuplicate,
  onRemove,
}: FittingTileProps): ReactNode {
  const locale = useSizeLocale();
  const { t } = locale;
  const fitting = useWatchedFitting(name);
  const isSingleColumn = useIsSingleColumn();
  const rowNumber = index + 1;
  if (!fitting) {
    return null;
  }
  return (
    <View className="rounded-xl border border-border bg-card">
      <Pressable
        role="button"
        aria-label={t(msg`Edit fitting ${rowNumber}`)}
        accessibilityHint={summarizeFitting(fitting, locale)}
        onPress={() => onEdit(index)}
        className="flex-row items-center gap-3 p-3 active:opacity-70"
      >
        {!isSingleColumn && <FittingTypeIcon type={fitting.type} width={36} />}
        <View className="flex-1">
          <Txt variant="strong" numberOfLines={3}>
            {formatFittingTitle(fitting, index, locale)}
          </Txt>
          <Txt variant="small" tone="muted">
            {formatMainSizes(fitting, locale)}
          </Txt>
        </View>
        <Glyph icon={ChevronRight} colour="muted-foreground" />
      </Pressable>
      <View className="flex-row items-center border-t border-border pl-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1">
          <Txt variant="label">{formatFittingQuantity(fitting, locale)}</Txt>
          <ValidationTag fitting={fitting} />
        </View>
        <GlyphButton
          name={t(msg`Duplicate fitting ${rowNumber}`)}
          icon={Copy}
          size={20}
          look="quiet"
          onPress={() => onDuplicate(index)}
        />
        <GlyphButton
          name={t(msg`Remove fitting ${rowNumber}`)}
          icon={Trash2}
          size={20}
          look="quiet"
          onPress={() => onRemove(index)}
        />
      </View>
    </View>
  );
}
