import { msg } from '@lingui/core/macro';
import type { Locale } from '../../../../domain/locale';
import type { PdfBlock } from '../../../../domain/PdfBlock';
import { buildMarkDrawing, type InkMark, type InkSheet } from '../../../ink/domain';

/** Stored marks are in these coordinates. One unit is about one point on a phone held upright. */
export const sketchSheet: InkSheet = { width: 360, height: 440, gridSize: 20 };

export const buildSketchBlock = (marks: InkMark[], { t }: Locale): PdfBlock => ({
  kind: 'sketch',
  title: t(msg`Sketch`),
  drawing: marks.length > 0 ? buildMarkDrawing(marks, sketchSheet) : null,
});
