import { labelLeading, type DrawnLabel } from '../../../domain/Drawing';
import type { Extent } from '../../../domain/Scene';
import { clampNumber } from '../../../domain/services/math';
import { textWidth } from '../../../domain/services/textWidth';
import { wrapText } from '../../../domain/services/wrapText';
import { type Rectangle } from './geometry';
import { getInkMetrics, inkColours, type LabelMark } from './InkMark';

export interface LabelLayout {
  bounds: Rectangle;
  lines: DrawnLabel[];
}

/** Wraps a label to the sheet's width and shifts it so that all of it is on the sheet. */
export function layOutLabel({ text, centre, colour }: LabelMark, sheet: Extent): LabelLayout {
  const { fontSize } = getInkMetrics(sheet);
  const padding = fontSize / 4;
  const lineHeight = fontSize * labelLeading;
  const lines = wrapText(text, sheet.width - 4 * padding, fontSize, true);
  const width = Math.max(0, ...lines.map(line => textWidth(line, fontSize, true))) + 2 * padding;
  const height = lines.length * lineHeight;
  const x = clampNumber(centre.x - width / 2, padding, sheet.width - width - padding);
  const y = clampNumber(centre.y - height / 2, padding, sheet.height - height - padding);
  return {
    bounds: { x, y, width, height },
    lines: lines.map((line, index) => ({
      text: line,
      x: x + padding,
      y: y + index * lineHeight,
      size: fontSize,
      colour: inkColours[colour],
      bold: true,
    })),
  };
}
