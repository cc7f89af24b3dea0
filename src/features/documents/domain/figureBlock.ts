import type { Locale } from '../../../domain/locale';
import type { PrintedFigure } from '../../../domain/PdfBlock';
import { scaleToFit, type Extent } from '../../../domain/Scene';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import type { PagePen } from './PagePen';
import { faces, inks } from './pageStyle';
import { rowStrips, titled, type Run } from './rowStrips';
import { heightOf, leadingInto, spaced, type Strip } from './Strip';
import type { BlockOf } from './textBlocks';

const gutter = 14;
const titleRoom = 24;

const extentOf = ({ image, drawing }: PrintedFigure): Extent =>
  image ?? drawing ?? { width: 1, height: 0 };

function drawFigure(pen: PagePen, figure: PrintedFigure, left: number, box: Extent): void {
  const extent = extentOf(figure);
  const scale = scaleToFit(extent, box);
  const size = { width: extent.width * scale, height: extent.height * scale };
  // A photo aligns with its heading and caption. A drawing is centred.
  const x = figure.image ? left : left + (box.width - size.width) / 2;
  if (figure.image) {
    pen.image({ path: figure.image.path, x, y: 0, ...size });
  }
  if (figure.drawing) {
    pen.drawing(figure.drawing, x, 0, size.width / figure.drawing.width);
  }
}

/** A picture gives up height to its caption, so one caption's length moves no other figure. */
export function figureStrips(
  { title, note = '', perPage, figures }: BlockOf<'figures'>,
  body: Extent,
  locale: Locale,
): Strip[] {
  const abreast = perPage === 4 ? 2 : 1;
  const width = (body.width - gutter * (abreast - 1)) / abreast;
  const noteStrips = rowStrips([{ x: 0, width: body.width, runs: [[note, faces.small]] }], {
    padding: 2,
  });
  const slot =
    (body.height - titleRoom - heightOf(noteStrips)) * (perPage === 1 ? 0.7 : 0.5) - gutter;

  const rows = splitIntoChunks(abreast, figures).flatMap((row, position) => {
    const text = (run: (figure: PrintedFigure) => Run): Strip[] =>
      rowStrips(
        row.map((figure, index) => ({ x: index * (width + gutter), width, runs: [run(figure)] })),
        { padding: 4 },
      );
    const headings = text(({ heading }) => [heading, faces.strong]);
    const captions = text(({ caption }) => [
      caption,
      abreast > 1 ? { ...faces.body, size: 9 } : faces.body,
    ]);
    const box = { width, height: Math.max(slot / 2, slot - heightOf([...headings, ...captions])) };
    const topRules: Strip = {
      height: 0,
      draw: pen =>
        row.forEach((_, index) => pen.rule(index * (width + gutter), 0, width, 0, inks.hairline)),
    };
    const pictures: Strip = {
      height: Math.max(...row.map(extentOf).map(extent => extent.height * scaleToFit(extent, box))),
      keepWithNext: captions.length > 0,
      draw: pen =>
        row.forEach((figure, index) => drawFigure(pen, figure, index * (width + gutter), box)),
    };
    return spaced(
      [...leadingInto([topRules, ...headings]), pictures, ...captions],
      position === 0 ? 4 : gutter,
    );
  });
  return titled(title, body.width, rows, locale, noteStrips);
}
