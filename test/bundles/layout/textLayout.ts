import { isTextInput, type NativeView, type ViewProps } from '../host/NativeView';
import { defaultLineHeight, getAdvanceWidth } from './fontMetrics';
import type { Size } from './geometry';

interface Glyph {
  character: string;
  width: number;
}

interface TextRun {
  text: string;
  style: ViewProps;
}

export interface TextLayout extends Size {
  /** The words that are wider than a line, and so break between two letters. */
  splitWords: string[];
}

const defaultFontSize = 14;
/** Absorbs the rounding of Yoga's 32-bit floats. */
const widthTolerance = 0.01;
const breakOpportunity = /[ \n\-–—/]/;

function listRuns(view: NativeView, inheritedStyle: ViewProps = {}): TextRun[] {
  const style = { ...inheritedStyle, ...view.props };
  if (isTextInput(view)) {
    return [{ text: style.text || style.placeholder || '', style }];
  }
  return view.props.text === undefined
    ? view.children.flatMap(child => listRuns(child, style))
    : [{ text: view.props.text, style }];
}

function getMultiplier(style: ViewProps, fontScale: number): number {
  return style.allowFontScaling === false
    ? 1
    : Math.min(fontScale, style.maxFontSizeMultiplier || Infinity);
}

function getLineHeight(style: ViewProps, fontScale: number): number {
  const { fontSize = defaultFontSize, lineHeight = fontSize * defaultLineHeight } = style;
  return lineHeight * getMultiplier(style, fontScale);
}

function listGlyphs({ text, style }: TextRun, fontScale: number): Glyph[] {
  const { fontFamily, fontSize = defaultFontSize, letterSpacing = 0 } = style;
  const multiplier = getMultiplier(style, fontScale);
  return [...(style.textTransform === 'uppercase' ? text.toUpperCase() : text)].map(character => ({
    character,
    width: (getAdvanceWidth(character, fontFamily) * fontSize + letterSpacing) * multiplier,
  }));
}

/** Each word ends with the space, hyphen or line break that follows it. */
function splitIntoWords(glyphs: Glyph[]): Glyph[][] {
  const words: Glyph[][] = [[]];
  for (const glyph of glyphs) {
    words.at(-1)?.push(glyph);
    if (breakOpportunity.test(glyph.character)) {
      words.push([]);
    }
  }
  return words;
}

const isInk = ({ character }: Glyph): boolean => character !== ' ' && character !== '\n';

/** Breaks a text view or a text input greedily into lines of at most `maxWidth`. */
export function layOutText(view: NativeView, maxWidth: number, fontScale: number): TextLayout {
  const runs = listRuns(view);
  const isSingleLineInput = isTextInput(view) && !view.props.multiline;
  const maxLineCount = isSingleLineInput ? 1 : view.props.numberOfLines || Infinity;
  const lineLimit = maxWidth + widthTolerance;
  const splitWords: string[] = [];
  let lineCount = 1;
  let lineWidth = 0;
  let width = 0;
  const startLine = (): void => {
    lineCount++;
    lineWidth = 0;
  };

  for (const word of splitIntoWords(runs.flatMap(run => listGlyphs(run, fontScale)))) {
    const inkGlyphs = word.filter(isInk);
    const wordWidth = inkGlyphs.reduce((sum, glyph) => sum + glyph.width, 0);
    if (wordWidth > lineLimit && lineCount < maxLineCount) {
      splitWords.push(inkGlyphs.map(glyph => glyph.character).join(''));
    }
    for (const glyph of word) {
      const requiredWidth = glyph === word[0] ? wordWidth : glyph.width;
      if (isInk(glyph) && lineWidth > 0 && lineWidth + requiredWidth > lineLimit) {
        startLine();
        // On both platforms, wrapped text takes all of the available width.
        width = maxWidth;
      }
      lineWidth += glyph.width;
      if (isInk(glyph)) {
        width = Math.max(width, lineWidth);
      } else if (glyph.character === '\n') {
        startLine();
      }
    }
  }

  const styles = [view.props, ...runs.map(run => run.style)];
  const lineHeight = Math.max(...styles.map(style => getLineHeight(style, fontScale)));
  return {
    width: Math.min(width, maxWidth),
    height: Math.min(lineCount, maxLineCount) * lineHeight,
    splitWords,
  };
}
