import {
  directionMarks,
  hasRightToLeftText,
  type TextDirection,
} from '../../../domain/services/textDirection';
import { textWidth } from '../../../domain/services/textWidth';

/** A part of a line that has one direction. Lengths are in ems. */
export interface TextLayerRun {
  /** The characters from left to right. */
  visualText: string;
  offset: number;
  width: number;
}

/** Returns the direction of most letters in `lines`, which is how Poppler reads a page. */
export function getPageDirection(lines: string[]): TextDirection {
  const text = lines.join('');
  const letters: string[] = (hasRightToLeftText(text) && text.match(/\p{L}/gu)) || [];
  return letters.filter(hasRightToLeftText).length > letters.length / 2 ? 'rtl' : 'ltr';
}

/** Returns `r` for right-to-left, `l` for left-to-right or `n` for neutral. */
function classifyCharacter(character: string): string {
  if (hasRightToLeftText(character)) {
    return 'r';
  }
  return /[\p{L}\p{N}]/u.test(character) ? 'l' : 'n';
}

/** Matches runs in a string of classes. The group captures a run against the page's direction. */
const runPatterns: Record<TextDirection, RegExp> = {
  ltr: /(r(?:n*r)*)|[ln]+/g,
  rtl: /(l(?:n*l)*)|[rn]+/g,
};

/**
 * Splits `line` so that it extracts in logical order. Readers reverse each right-to-left run.
 * pdf.js then takes the runs in stream order, and Poppler by position along `pageDirection`, so
 * both orders are the logical one. A mark ends an opposing run before the neutrals that follow it.
 */
export function splitIntoTextLayerRuns(
  line: string,
  pageDirection: TextDirection,
  bold?: boolean,
): TextLayerRun[] {
  const text = line.replace(/[\u200e\u200f]/g, '');
  const lineWidth = textWidth(text, 1, bold);
  if (!hasRightToLeftText(text)) {
    return text ? [{ visualText: text, offset: 0, width: lineWidth }] : [];
  }
  const characters = [...text];
  const classes = characters.map(classifyCharacter).join('');
  return [...classes.matchAll(runPatterns[pageDirection])].map(match => {
    const isOpposing = match[1] !== undefined;
    const run = characters.slice(match.index, match.index + match[0].length);
    const precedingWidth = textWidth(characters.slice(0, match.index).join(''), 1, bold);
    const width = textWidth(run.join(''), 1, bold);
    const isRightToLeft = isOpposing === (pageDirection === 'ltr');
    const visualText = (isRightToLeft ? run.reverse() : run).join('');
    const endMark = isOpposing ? directionMarks[pageDirection] : '';
    return pageDirection === 'ltr'
      ? { visualText: visualText + endMark, offset: precedingWidth, width }
      : { visualText: endMark + visualText, offset: lineWidth - precedingWidth - width, width };
  });
}
