import runs from './advanceWidths.json';

type Weight = keyof typeof runs;

const tables: Partial<Record<Weight, Map<number, number>>> = {};

function tableOf(weight: Weight): Map<number, number> {
  return (tables[weight] ??= new Map(
    runs[weight].flatMap(([first = 0, ...widths]) =>
      widths.map((width, step) => [first + step, width] as const),
    ),
  ));
}

/** For a character that the table lacks. Generous, since the system chooses its font. */
function estimateWidth(code: number): number {
  const isInvisible = (code >= 0x200b && code <= 0x200f) || (code >= 0xfe00 && code <= 0xfe0f);
  const isEmoji = code > 0xffff || (code >= 0x2190 && code < 0x2c00);
  return isInvisible ? 0 : isEmoji ? 1400 : 1050;
}

/** The width of one line set in Inter, in the units of `size`. The same on every device. */
export function textWidth(text: string, size: number, bold = false): number {
  const table = tableOf(bold ? 'bold' : 'regular');
  let thousandths = 0;
  for (const letter of text) {
    const code = letter.codePointAt(0) ?? 0;
    thousandths += table.get(code) ?? estimateWidth(code);
  }
  return (thousandths * size) / 1000;
}
