import type { PdfBlock } from '../../../../domain/PdfBlock';
import { buildMarkDrawing, type InkMark, type InkSheet } from '../../../ink';

/** Stored marks are in these coordinates. One unit is about one point on a phone held upright. */
export const sketchSheet: InkSheet = { width: 360, height: 440, gridSize: 20 };

/** Half a page tall, so that a short order and its sketch share one page. */
export function buildSketchBlock(marks: InkMark[]): PdfBlock {
  const figure = { drawing: buildMarkDrawing(marks, sketchSheet), heading: '', caption: '' };
  return {
    kind: 'figures',
    title: 'Sketch',
    perPage: 2,
    figures: marks.length > 0 ? [figure] : [],
  };
}
