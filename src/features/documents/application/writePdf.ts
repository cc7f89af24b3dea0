import type { FileVault } from '../../../application/ports/FileVault';
import type { Drawing } from '../../../domain/Drawing';
import { jpegFrame } from '../domain/jpegFrame';
import { streamObject, TextLayer, utf16Hex } from '../domain/TextLayer';

export interface CapturedPage {
  /** Gives the page its size in points, and its text. */
  scene: Drawing;
  jpegPath: string;
}

export interface PdfDetails {
  title: string;
  author: string;
}

type PdfFiles = Pick<FileVault, 'readBase64' | 'writeBase64' | 'appendBase64'>;

const decodedLength = (base64: string): number =>
  (base64.length / 4) * 3 - (base64.endsWith('==') ? 2 : base64.endsWith('=') ? 1 : 0);

/**
 * Streams page images into a PDF, and returns its size. One image is in memory at a time, and it
 * is never decoded: its base64 goes straight back to the file system.
 */
export async function writePdf(
  files: PdfFiles,
  path: string,
  pages: CapturedPage[],
  { title, author }: PdfDetails,
): Promise<number> {
  // The catalogue, page tree and details come first, then three objects a page, then the font.
  const pageObject = (index: number): number => 4 + index * 3;
  const fontObject = pageObject(pages.length);
  const textLayer = new TextLayer();
  const offsets: number[] = [];
  let written = 0;
  let pending = '%PDF-1.4\n%\xe2\xe3\xcf\xd3\n';

  const open = (body: string): void => {
    offsets.push(written + pending.length);
    pending += `${offsets.length} 0 obj\n${body}`;
  };
  const add = (body: string): void => open(`${body}\nendobj\n`);
  const flush = async (): Promise<void> => {
    await (written === 0
      ? files.writeBase64(path, btoa(pending))
      : files.appendBase64(path, btoa(pending)));
    written += pending.length;
    pending = '';
  };

  add('<</Type/Catalog/Pages 2 0 R>>');
  add(
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => `${pageObject(index)} 0 R`).join(' ')}]>>`,
  );
  add(`<</Title<feff${utf16Hex(title)}>/Author<feff${utf16Hex(author)}>/Producer(Triplicate)>>`);

  for (const [index, { scene, jpegPath }] of pages.entries()) {
    const jpeg = await files.readBase64(jpegPath);
    const { width, height, grey } = jpegFrame(jpeg);
    const self = pageObject(index);
    add(
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${scene.width} ${scene.height}]/Contents ${self + 1} 0 R/Resources<</XObject<</I ${self + 2} 0 R>>/Font<</F ${fontObject} 0 R>>>>>>`,
    );
    add(
      streamObject(
        `q ${scene.width} 0 0 ${scene.height} 0 0 cm /I Do Q\n${textLayer.operators(scene)}`,
      ),
    );
    open(
      `<</Type/XObject/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/Device${grey ? 'Gray' : 'RGB'}/BitsPerComponent 8/Filter/DCTDecode/Length ${decodedLength(jpeg)}>>\nstream\n`,
    );
    await flush();
    await files.appendBase64(path, jpeg);
    written += decodedLength(jpeg);
    pending = '\nendstream\nendobj\n';
  }

  textLayer.fontObjects(fontObject).forEach(add);
  const tableOffset = written + pending.length;
  const table = offsets.map(offset => `${String(offset).padStart(10, '0')} 00000 n \n`).join('');
  pending += `xref\n0 ${offsets.length + 1}\n0000000000 65535 f \n${table}`;
  pending += `trailer\n<</Size ${offsets.length + 1}/Root 1 0 R/Info 3 0 R>>\nstartxref\n${tableOffset}\n%%EOF\n`;
  await flush();
  return written;
}
