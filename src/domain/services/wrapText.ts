import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { splitAtBreakOpportunities } from './lineBreaks';
import { directionMarks, getTextDirection } from './textDirection';
import { textWidth } from './textWidth';

/** Word pastes its Symbol and Wingdings bullets as private-use characters, which have no glyph. */
export function replacePrivateUseBullets(text: string): string {
  return text.replace(/[\uf0a7\uf0b7]/g, '•');
}

/** Printable ASCII, which is one paragraph and needs no normalization. */
const plainLine = /^[ -~]*$/;

function splitIntoParagraphs(text: string): string[] {
  if (plainLine.test(text)) {
    return [text.trim()];
  }
  return replacePrivateUseBullets(text)
    .normalize()
    .trim()
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .map(paragraph => paragraph.replace(/\p{Cc}/gu, ' '));
}

/** A group of characters with the hyphens, dashes, slashes or underscores around it. */
const wordGroup = /[-‐–—/_]*[^-‐–—/_]+(?:[-‐–—/_]\p{M}*)*|[-‐–—/_]+/gu;

/** Splits `word` between its groups, and a group that is itself too wide between graphemes. */
const splitLongWord = (word: string, isTooWide: (text: string) => boolean): string[] =>
  (word.match(wordGroup) ?? []).flatMap(group =>
    isTooWide(group) ? collectGraphemes(group) : [group],
  );

function wrapParagraph(
  paragraph: string,
  width: number,
  getWidth: (text: string) => number,
): string[] {
  const isTooWide = (text: string): boolean => getWidth(text) > width;
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of splitAtBreakOpportunities(paragraph)) {
    for (const part of isTooWide(segment) ? splitLongWord(segment, isTooWide) : [segment]) {
      const partWidth = getWidth(part);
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
 * Breaks `text` into lines no wider than `width`. A word too long for a line is split after a
 * hyphen if it has one, and otherwise between graphemes. Each line is drawn by itself, so one whose
 * first letter runs against its paragraph gets a leading direction mark.
 */
export function wrapText(text: string, width: number, size: number, bold = false): string[] {
  if (!text.trim()) {
    return [];
  }
  const getWidth = (part: string): number => textWidth(part, size, bold);
  return splitIntoParagraphs(text).flatMap(paragraph => {
    if (getWidth(paragraph) <= width) {
      return paragraph.trimEnd();
    }
    const direction = getTextDirection(paragraph);
    return wrapParagraph(paragraph, width, getWidth).map(line =>
      getTextDirection(line) === direction ? line : directionMarks[direction] + line,
    );
  });
}

export interface TextWidths {
  /** The least width at which `wrapText` splits no word. */
  wordWidth: number;
  /** The least width at which it wraps no line. */
  lineWidth: number;
}

export function measureText(text: string, size: number, bold = false): TextWidths {
  let wordWidth = 0;
  let lineWidth = 0;
  for (const paragraph of splitIntoParagraphs(text)) {
    let paragraphWidth = 0;
    for (const segment of splitAtBreakOpportunities(paragraph)) {
      const segmentWidth = textWidth(segment, size, bold);
      wordWidth = Math.max(wordWidth, segmentWidth);
      paragraphWidth += segmentWidth;
    }
    lineWidth = Math.max(lineWidth, paragraphWidth);
  }
  return { wordWidth, lineWidth };
}
