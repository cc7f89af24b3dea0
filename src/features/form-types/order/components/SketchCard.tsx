import { msg } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph, PressableCard, StoredImage, Txt, useFieldValue } from '../../../../components';
import { useLocale } from '../../../../hooks';

/** Shows beside the items that the order has a sketch, and opens it. */
export function SketchCard({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useLocale();
  const sketchUri: string | null = useFieldValue('data.sketchUri');
  return (
    <PressableCard
      aria-label={t(msg`Open sketch`)}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <View className="h-20 w-16 overflow-hidden rounded-lg border border-border bg-paper">
        {sketchUri ? (
          <StoredImage path={sketchUri} name={t(msg`Sketch thumbnail`)} className="flex-1" />
        ) : null}
      </View>
      <View className="flex-1">
        <Txt variant="strong">{t(msg`Sketch`)}</Txt>
        <Txt variant="small" tone="muted">
          {t(msg`Prints with this order`)}
        </Txt>
      </View>
      <Glyph icon={ChevronRight} colour="muted-foreground" />
    </PressableCard>
  );
}
