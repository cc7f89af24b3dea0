export type TextDirection = 'ltr' | 'rtl';

/** Invisible characters that count as a letter of each direction. */
export const directionMarks: Record<TextDirection, string> = { ltr: '\u200e', rtl: '\u200f' };

const strongCharacter = /[\p{L}\u200e\u200f]/u;
/** Hebrew, Arabic and their neighbouring scripts, less the digits, which run left to right. */
const rightToLeftCharacter =
  /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{1e800}-\u{1efff}]/u;

export function hasRightToLeftText(text: string): boolean {
  return rightToLeftCharacter.test(text);
}

/** Returns the direction of the first letter of `text`, as a text input does. */
export function getTextDirection(text: string): TextDirection {
  return hasRightToLeftText(strongCharacter.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}
