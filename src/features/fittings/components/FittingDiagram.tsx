import { msg } from '@lingui/core/macro';
import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DrawingView, GlyphTile, PinnedTextScope, Txt } from '../../../components';
import { scaleToFit, type Extent } from '../../../domain/Scene';
import { usePalette } from '../../../theme';
import { compactFrame, drawFitting, standardFrame } from '../domain/drawing/drawFitting';
import type { Fitting } from '../domain/Fitting';
import { describeNextStep, summarizeFitting } from '../domain/fittingText';
import { useSizeLocale } from '../hooks/useSizeLocale';

/** Below this height, in points, the standard frame's labels would be under 9 pt. */
const compactBelowHeight = 190;

/** The live diagram, scaled to fill its parent. While a field is invalid it shows a prompt instead. */
export function FittingDiagram({ fitting }: { fitting: Fitting }): ReactElement {
  const locale = useSizeLocale();
  const { t } = locale;
  const palette = usePalette();
  const [availableExtent, setAvailableExtent] = useState<Extent>(standardFrame);
  const frame = availableExtent.height < compactBelowHeight ? compactFrame : standardFrame;
  const drawing = useMemo(() => {
    const colours = {
      foreground: palette.foreground,
      annotation: palette['muted-foreground'],
      airflow: palette.primary,
    };
    return drawFitting(fitting, locale, { colours, frame });
  }, [fitting, frame, palette, locale]);
  return (
    <View
      className="flex-1 items-center justify-center gap-2 overflow-hidden"
      onLayout={({ nativeEvent }) => setAvailableExtent(nativeEvent.layout)}
    >
      {drawing ? (
        <View
          accessible
          role="img"
          aria-label={t(msg`Drawing: ${{ summary: summarizeFitting(fitting, locale) }}`)}
          testID="fitting-diagram"
        >
          <DrawingView
            drawing={drawing}
            width={drawing.width * scaleToFit(drawing, availableExtent)}
          />
        </View>
      ) : (
        <PinnedTextScope>
          <GlyphTile icon={Ruler} />
          <Txt variant="small" tone="muted" className="px-6 text-center">
            {describeNextStep(fitting, locale)}
          </Txt>
        </PinnedTextScope>
      )}
    </View>
  );
}
