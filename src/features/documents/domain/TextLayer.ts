import type { Drawing } from '../../../domain/Drawing';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { getPageDirection, splitIntoTextLayerRuns } from './textLayerRuns';

/** A TrueType font whose one glyph is empty and half an em wide. */
const glyphlessFont =
  'AAEAAAAGAEAAAgAgZ2x5ZgAAAAAAAABsAAAAAWhlYWRfFkDgAAAAcAAAADZoaGVhAyIBLgAAAKgAAAAkaG10eAH0AAAAAADMAAAABmxvY2EAAAAAAAAA1AAAAAZtYXhwAAMAAgAAANwAAAAgAAAAAAABAAAAAQAAbtCWP18PPPUAAwPoAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAwACAAAAAAAAAAEAAAMg/zgAAAH0AAAAAAAAAAEAAAAAAAAAAAAAAAAAAAABAfQAAAAAAAAAAAAAAAAAAAABAAAAAgAAAAAAAAAAAAIAAAAAAAAAAAAAAAAAAAAA';

const hexWord = (word: number): string => word.toString(16).padStart(4, '0');

/** UTF-16 in hex, in which no character means anything to a PDF reader. */
export const utf16Hex = (text: string): string =>
  text.replace(/[^]/g, unit => hexWord(unit.charCodeAt(0)));

/** `bytes` holds one byte in each character. */
export const streamObject = (bytes: string, entries = ''): string =>
  `<<${entries}/Length ${bytes.length}>>\nstream\n${bytes}\nendstream`;

/** Invisible text over each page's image, so that the PDF can be searched and copied from. */
export class TextLayer {
  private readonly codes = new Map<string, string>();

  /** The operators that lay a page's labels over its image. */
  operators({ labels, height }: Drawing): string {
    const pageDirection = getPageDirection(labels.map(({ text }) => text));
    let operators = 'BT 3 Tr\n';
    for (const { text, x, y, size, bold } of labels) {
      const baseline = (height - y - size).toFixed(1);
      for (const { visualText, offset, width } of splitIntoTextLayerRuns(
        text,
        pageDirection,
        bold,
      )) {
        const hex = this.encode(visualText);
        const stretch = ((100 * width) / (hex.length / 8)).toFixed(1);
        const left = (x + offset * size).toFixed(2);
        // Marked content keeps pdf.js from merging adjacent runs and reordering them.
        operators += `/Span BMC /F ${size} Tf ${stretch} Tz 1 0 0 1 ${left} ${baseline} Tm <${hex}>Tj EMC\n`;
      }
    }
    return `${operators}ET`;
  }

  /** The font's objects, numbered from `first`, once every page has been through `operators`. */
  fontObjects(first: number): string[] {
    const mappings = splitIntoChunks(100, [...this.codes]).map(
      block =>
        `${block.length} beginbfchar\n${block.map(([text, code]) => `<${code}> <${utf16Hex(text)}>\n`).join('')}endbfchar\n`,
    );
    return [
      `<</Type/Font/Subtype/Type0/BaseFont/TriplicateText/Encoding/Identity-H/DescendantFonts[${first + 1} 0 R]/ToUnicode ${first + 2} 0 R>>`,
      `<</Type/Font/Subtype/CIDFontType2/BaseFont/TriplicateText/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>/DW 500/FontDescriptor ${first + 3} 0 R/CIDToGIDMap ${first + 4} 0 R>>`,
      streamObject(
        '/CIDInit/ProcSet findresource begin 12 dict begin begincmap\n' +
          '/CIDSystemInfo<</Registry(Adobe)/Ordering(UCS)/Supplement 0>> def\n/CMapName /Adobe-Identity-UCS def /CMapType 2 def\n' +
          `1 begincodespacerange\n<0000> <ffff>\nendcodespacerange\n${mappings.join('')}` +
          'endcmap CMapName currentdict /CMap defineresource pop end end',
      ),
      `<</Type/FontDescriptor/FontName/TriplicateText/Flags 5/FontBBox[0 -200 500 800]/ItalicAngle 0/Ascent 800/Descent -200/CapHeight 700/StemV 80/FontFile2 ${first + 5} 0 R>>`,
      streamObject('\x00\x01'.repeat(this.codes.size + 1)),
      streamObject(atob(glyphlessFont), `/Length1 ${atob(glyphlessFont).length}`),
    ];
  }

  /** Readers drop a joiner that has a code to itself, so it shares one with the next character. */
  private encode(text: string): string {
    let hex = '';
    for (const character of text.match(/\u200d?(?:[\ud800-\udbff][\udc00-\udfff]|[^])/g) ?? []) {
      hex += this.codes.get(character) ?? this.assignCode(character);
    }
    return hex;
  }

  private assignCode(character: string): string {
    const code = hexWord(this.codes.size + 1);
    this.codes.set(character, code);
    return code;
  }
}
