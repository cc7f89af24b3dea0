import { textWidth } from './textWidth';

/** What must stay on one line: a letter with its marks, a flag, or a joined emoji. */
const cluster =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d.?)*/gsu;

/** Breaks text into lines no wider than `width`. A word too long for a line is split. */
export function wrapText(text: string, width: number, size: number, bold = false): string[] {
  const measure = (part: string): number => textWidth(part, size, bold);
  const lines: string[] = [];
  for (const paragraph of text
    .normalize()
    .trim()
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)) {
    let line = '';
    let used = 0;
    for (const word of paragraph.replace(/\p{Cc}/gu, ' ').match(/ +|[^ ]+/g) ?? []) {
      for (const part of measure(word) > width ? (word.match(cluster) ?? []) : [word]) {
        const wanted = measure(part);
        if (used + wanted > width && line && !/^ +$/.test(part)) {
          lines.push(line.trimEnd());
          line = '';
          used = 0;
        }
        line += part;
        used += wanted;
      }
    }
    lines.push(line.trimEnd());
  }
  return text.trim() ? lines : [];
}
