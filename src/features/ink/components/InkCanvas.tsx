import { useMemo, type ReactElement } from 'react';
import type { Drawing } from '../../../domain/Drawing';
import type { Extent } from '../../../domain/Scene';
import { simplifyStroke, strokePath, type InkStroke } from '../domain/InkStroke';
import { InkSurface } from './InkSurface';

interface InkCanvasProps {
  name: string;
  /** The size of the sheet in its own units, and the width at which it is shown. */
  sheet: Extent;
  width: number;
  pen: Omit<InkStroke, 'points'>;
  strokes: InkStroke[];
  onStroke(stroke: InkStroke): void;
}

const buildStrokeDrawing = (strokes: InkStroke[], sheet: Extent): Drawing => ({
  ...sheet,
  paths: strokes.map(strokePath),
  labels: [],
});

/** An ink surface with one pen and no toolbar. */
export function InkCanvas({
  name,
  sheet,
  width,
  pen,
  strokes,
  onStroke,
}: InkCanvasProps): ReactElement {
  const drawing = useMemo(() => buildStrokeDrawing(strokes, sheet), [sheet, strokes]);
  return (
    <InkSurface
      name={name}
      drawing={drawing}
      width={width}
      buildPreview={points => buildStrokeDrawing([{ ...pen, points }], sheet)}
      onTrailEnd={points => onStroke(simplifyStroke({ ...pen, points }))}
    />
  );
}
