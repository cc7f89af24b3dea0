import { msg } from '@lingui/core/macro';
import type { Drawing } from '../../../../domain/Drawing';
import type { Locale } from '../../../../domain/locale';
import type { PdfBlock } from '../../../../domain/PdfBlock';
import { buildMarkDrawing, type InkMark, type InkSheet } from '../../../ink/domain';

/** Stored marks are in these coordinates. One unit is about one point on a phone held upright. */
export const sketchSheet: InkSheet = { width: 360, height: 440, gridSize: 20 };

/**
 * In the PDF the grid spans the page and the sketch is centred on it. At this aspect ratio the
 * sketch can share a page with a short item list or with a row of fittings.
 */
const printedSheet: InkSheet = { ...sketchSheet, width: 880 };

function buildPrintedSketch(marks: InkMark[]): Drawing {
  const grid = buildMarkDrawing([], printedSheet);
  const ink = buildMarkDrawing(marks, { ...sketchSheet, gridSize: undefined });
  const offsetX = (grid.width - ink.width) / 2;
  const transform = `translate(${offsetX} 0)`;
  return {
    ...grid,
    paths: [...grid.paths, ...ink.paths.map(path => ({ ...path, transform }))],
    labels: ink.labels.map(label => ({ ...label, x: label.x + offsetX })),
  };
}

export const buildSketchBlock = (marks: InkMark[], { t }: Locale): PdfBlock => ({
  kind: 'figures',
  title: t(msg`Sketch`),
  perPage: 2,
  figures:
    marks.length > 0 ? [{ drawing: buildPrintedSketch(marks), heading: '', caption: '' }] : [],
});
