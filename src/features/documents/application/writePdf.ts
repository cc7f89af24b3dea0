import { UnreadableImageError } from '../../../application/Easel';
import type { FileVault } from '../../../application/ports/FileVault';
import type { Drawing } from '../../../domain/Drawing';
import type { PlacedImage } from '../../../domain/Scene';
import { getDecodedLength, parseJpeg, type ParsedJpeg } from '../domain/parseJpeg';
import { streamObject, TextLayer, utf16Hex } from '../domain/TextLayer';

export interface CapturedPage {
  /** Gives the page its size in points, and its text. */
  scene: Drawing;
  jpegPath: string;
  /** JPEGs to embed over the page's image. */
  photos: PlacedImage[];
}

export interface PdfDetails {
  title: string;
  author: string;
}

type PdfFiles = Pick<FileVault, 'readBase64' | 'writeBase64' | 'appendBase64'>;

/** The catalogue, the page tree and the details come first. */
const firstPageObject = 4;

async function readJpeg(files: PdfFiles, path: string): Promise<ParsedJpeg> {
  const jpeg = await files.readBase64(path).then(parseJpeg, () => undefined);
  if (!jpeg) {
    throw new UnreadableImageError();
  }
  return jpeg;
}

function formatImageOperators(images: PlacedImage[], pageHeight: number): string {
  return images
    .map(({ x, y, width, height }, index) => {
      const matrix = [width, 0, 0, height, x, pageHeight - y - height];
      return `q ${matrix.map(value => value.toFixed(2)).join(' ')} cm /I${index} Do Q\n`;
    })
    .join('');
}

/**
 * Streams page images and photos into a PDF, and returns its size. One image is in memory at a
 * time, and it is never decoded: its base64 goes straight back to the file system. Rejects with
 * UnreadableImageError if an image is missing or is not a whole JPEG.
 */
export async function writePdf(
  files: PdfFiles,
  path: string,
  pages: CapturedPage[],
  { title, author }: PdfDetails,
): Promise<number> {
  // A page's objects are its dictionary, its contents, its image and its photos. The font is last.
  let fontObject = firstPageObject;
  const pageReferences: string[] = [];
  for (const { photos } of pages) {
    pageReferences.push(`${fontObject} 0 R`);
    fontObject += 3 + photos.length;
  }
  const textLayer = new TextLayer();
  const offsets: number[] = [];
  let written = 0;
  let pending = '%PDF-1.4\n%\xe2\xe3\xcf\xd3\n';

  const openObject = (body: string): void => {
    offsets.push(written + pending.length);
    pending += `${offsets.length} 0 obj\n${body}`;
  };
  const addObject = (body: string): void => openObject(`${body}\nendobj\n`);
  const flushPending = async (): Promise<void> => {
    await (written === 0
      ? files.writeBase64(path, btoa(pending))
      : files.appendBase64(path, btoa(pending)));
    written += pending.length;
    pending = '';
  };
  const addImage = async ({
    width,
    height,
    isGreyscale,
    prefix,
    base64,
  }: ParsedJpeg): Promise<void> => {
    openObject(
      `<</Type/XObject/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/Device${isGreyscale ? 'Gray' : 'RGB'}/BitsPerComponent 8/Filter/DCTDecode/Length ${prefix.length + getDecodedLength(base64)}>>\nstream\n${prefix}`,
    );
    await flushPending();
    await files.appendBase64(path, base64);
    written += getDecodedLength(base64);
    pending = '\nendstream\nendobj\n';
  };

  addObject('<</Type/Catalog/Pages 2 0 R>>');
  addObject(`<</Type/Pages/Count ${pages.length}/Kids[${pageReferences.join(' ')}]>>`);
  addObject(
    `<</Title<feff${utf16Hex(title)}>/Author<feff${utf16Hex(author)}>/Producer(Triplicate)>>`,
  );
  for (const { scene, jpegPath, photos } of pages) {
    const { width, height } = scene;
    const images = [{ path: jpegPath, x: 0, y: 0, width, height }, ...photos];
    const contentsObject = offsets.length + 2;
    const imageReferences = images.map(
      (_, index) => `/I${index} ${contentsObject + 1 + index} 0 R`,
    );
    addObject(
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Contents ${contentsObject} 0 R/Resources<</XObject<<${imageReferences.join('')}>>/Font<</F ${fontObject} 0 R>>>>>>`,
    );
    addObject(streamObject(formatImageOperators(images, height) + textLayer.operators(scene)));
    for (const image of images) {
      await addImage(await readJpeg(files, image.path));
    }
  }
  textLayer.fontObjects(fontObject).forEach(addObject);

  const tableOffset = written + pending.length;
  const table = offsets.map(offset => `${String(offset).padStart(10, '0')} 00000 n \n`).join('');
  pending += `xref\n0 ${offsets.length + 1}\n0000000000 65535 f \n${table}`;
  pending += `trailer\n<</Size ${offsets.length + 1}/Root 1 0 R/Info 3 0 R>>\nstartxref\n${tableOffset}\n%%EOF\n`;
  await flushPending();
  return written;
}
