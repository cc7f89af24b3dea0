import type { Drawing } from '../../../domain/Drawing';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { textWidth } from '../../../domain/services/textWidth';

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

/** Readers take Hebrew and Arabic to be stored as seen, and turn them round. */
const rightToLeftRun =
  /[\u0590-\u065f\u066e-\u06ef](?:[\u0590-\u065f\u066e-\u06ef ]*[\u0590-\u065f\u066e-\u06ef])?/g;

/** Invisible text over each page's image, so that the PDF can be searched and copied from. */
export class TextLayer {
  private readonly codes = new Map<string, string>();

  /** The operators that lay a page's labels over its image. */
  operators({ labels, height }: Drawing): string {
    let operators = 'BT 3 Tr\n';
    for (const { text, x, y, size, bold } of labels) {
      const hex = this.encode(text);
      const stretch = (100 * textWidth(text, 1, bold)) / (hex.length / 8);
      operators += `/F ${size} Tf ${stretch.toFixed(1)} Tz 1 0 0 1 ${x} ${(height - y - size).toFixed(1)} Tm <${hex}>Tj\n`;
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
    return text
      .replace(rightToLeftRun, run => [...run].reverse().join(''))
      .replace(/\u200d?(?:[\ud800-\udbff][\udc00-\udfff]|[^])/g, character => {
        const code = this.codes.get(character) ?? hexWord(this.codes.size + 1);
        this.codes.set(character, code);
        return code;
      });
  }
}
