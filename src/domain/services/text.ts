import { z } from 'zod';

/** Letters that Unicode does not decompose into a base and an accent. */
const plainLetters: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  // eslint-disable-next-line lingui/no-unlocalized-strings -- A letter.
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

/** Drops case, accents and smart punctuation, for matching. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(/[^ -~]+/g, run =>
    run
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/./g, letter => plainLetters[letter] ?? letter),
  );
}

/** Turns each run of white space or control characters into one space. */
export const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Typed text, saved as one trimmed line. */
export const lineSchema = z.string().transform(oneLine);

/** One line of at most `most` characters. */
export function shorten(text: string, most: number): string {
  const letters = [...oneLine(text.trimStart().slice(0, most * 4))];
  return letters.length > most ? `${letters.slice(0, most - 1).join('')}…` : letters.join('');
}

/** Joins the parts that are not blank. */
export const joinParts = (
  parts: (string | null | undefined | false)[],
  separator = ' · ',
): string => parts.filter(part => part && part.trim()).join(separator);

export const isBlankCell = (cell: unknown): boolean =>
  cell === null || (typeof cell === 'string' && !cell.trim());

/** Whether every cell is empty. Such a row is not printed. */
export const isBlankRow = (row: object): boolean => Object.values(row).every(isBlankCell);
