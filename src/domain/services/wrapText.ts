import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { splitAtBreakOpportunities } from './lineBreaks';
import { directionMarks, getTextDirection } from './textDirection';
import { textWidth } from './textWidth';

/** Word pastes its Symbol and Wingdings bullets as private-use characters, which have no glyph. */
export function replacePrivateUseBullets(text: string): string {
  return text.replace(/[\uf0a7\uf0b7]/g, '•');
}

function wrapParagraph(
  paragraph: string,
  width: number,
  measureText: (text: string) => number,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of splitAtBreakOpportunities(paragraph)) {
    for (const part of measureText(segment) > width ? collectGraphemes(segment) : [segment]) {
      const partWidth = measureText(part);
      if (lineWidth + partWidth > width && line && !/^ +$/.test(part)) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += part;
      lineWidth += partWidth;
    }
  }
  return [...lines, line.trimEnd()];
}

/**
 * Breaks `text` into lines no wider than `width`. A word too long for a line is split between
 * graphemes. Each line is drawn by itself, so one whose first letter runs against its paragraph
 * gets a leading direction mark.
 */
export function wrapText(text: string, width: number, size: number, bold = false): string[] {
  const printableText = replacePrivateUseBullets(text).normalize().trim();
  if (!printableText) {
    return [];
  }
  const measureText = (part: string): number => textWidth(part, size, bold);
  return printableText.split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/).flatMap(paragraph => {
    const direction = getTextDirection(paragraph);
    return wrapParagraph(paragraph.replace(/\p{Cc}/gu, ' '), width, measureText).map(line =>
      getTextDirection(line) === direction ? line : directionMarks[direction] + line,
    );
  });
}
