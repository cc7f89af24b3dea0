import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** Thai, Lao, the zero-width space, Japanese and Chinese. */
const unspacedScript = /[\u0e00-\u0eff\u200b\u3001-\u9fff]/;

// Finding Thai and Lao words takes a dictionary. These letters at least delimit a syllable.
const leadingVowel = /^[\u0e40-\u0e44\u0ec0-\u0ec4]/;
const syllableEnd = /[\u0e30\u0e33\u0e46\u0eb0\u0eb3\u0ec6]$/;
const soundedConsonant = /^[\u0e01-\u0e2e\u0e81-\u0eae](?!.*\u0e4c)/;

const ideographic = /^[\u3001-\u9fff\uff01-\uff60]/;
const openingPunctuation = /[\p{Ps}\p{Pi}]$/u;
const nonStarter = /^[\p{Pe}\p{Pf}\p{Po}\p{Lm}]/u;

function canBreakBetween(previous: string, next: string): boolean {
  if (openingPunctuation.test(previous) || leadingVowel.test(previous) || nonStarter.test(next)) {
    return false;
  }
  return (
    previous === '\u200b' ||
    leadingVowel.test(next) ||
    (syllableEnd.test(previous) && soundedConsonant.test(next)) ||
    ideographic.test(previous) ||
    ideographic.test(next)
  );
}

function splitUnspacedText(text: string): string[] {
  const segments: string[] = [];
  let previous = '';
  for (const grapheme of collectGraphemes(text)) {
    const startsSegment = !previous || canBreakBetween(previous, grapheme);
    segments.push(startsSegment ? grapheme : segments.pop() + grapheme);
    previous = grapheme;
  }
  return segments;
}

/** Splits `paragraph` wherever a line may end. A run of spaces is a segment of its own. */
export function splitAtBreakOpportunities(paragraph: string): string[] {
  const words: string[] = paragraph.match(/ +|[^ ]+/g) ?? [];
  return unspacedScript.test(paragraph) ? words.flatMap(splitUnspacedText) : words;
}
