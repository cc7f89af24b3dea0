import type { PrintedFigure } from '../../../domain/PdfBlock';
import { scaleToFit, type Extent } from '../../../domain/Scene';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { shorten } from '../../../domain/services/text';
import { getColumnWidth, type BlockOf, type LayoutContext } from './LayoutContext';
import type { PagePen } from './PagePen';
import { gutter, inks, type Face, type PageStyle } from './pageStyle';
import {
  addTitle,
  buildRowStrips,
  buildTextStrips,
  getLineHeight,
  unbrokenLineCount,
  type Run,
} from './rowStrips';
import { bindToNext, setGap, sumHeights, type Strip } from './Strip';

const columnCount = 2;
const rowsPerPage = 2;
const maxFigureHeight = 260;
const textPadding = 3;
const maxCaptionSize = 9;
const maxRepeatedHeadingLength = 80;

const getFigureExtent = ({ image, drawing }: PrintedFigure): Extent =>
  image ?? drawing ?? { width: 1, height: 0 };

const getCaptionFace = ({ faces }: PageStyle): Face => ({
  ...faces.body,
  size: Math.min(maxCaptionSize, faces.body.size),
});

/** A photo aligns with its heading and caption. A drawing is centred. */
function drawFigure(pen: PagePen, figure: PrintedFigure, box: Extent): void {
  const { image, drawing } = figure;
  const extent = getFigureExtent(figure);
  const scale = scaleToFit(extent, box);
  const size = { width: extent.width * scale, height: extent.height * scale };
  if (image) {
    const markup = drawing?.paths.length ? drawing : undefined;
    pen.addPhoto({ path: image.path, x: 0, y: 0, ...size, markup });
    // The embedded photo covers these labels, which put the markup's words in the text layer.
    pen.drawing({ paths: [], labels: markup?.labels ?? [] }, 0, 0, scale);
  } else if (drawing) {
    pen.drawing(drawing, (box.width - size.width) / 2, 0, scale);
  }
}

function buildFigureRow(figures: PrintedFigure[], box: Extent, style: PageStyle): Strip[] {
  const { faces } = style;
  const getLeft = (index: number): number => index * (box.width + gutter);
  const buildText = (getRun: (figure: PrintedFigure) => Run): Strip[] =>
    buildRowStrips(
      figures.map((figure, index) => ({
        x: getLeft(index),
        width: box.width,
        runs: [getRun(figure)],
      })),
      { padding: textPadding },
    );
  const rules: Strip = {
    height: 0,
    draw: pen =>
      figures.forEach((_, index) => pen.rule(getLeft(index), 0, box.width, 0, inks.hairline)),
  };
  // A photo's heading includes its timestamp, which takes one line only in the smaller face.
  const headings = buildText(({ heading, image }) => [
    heading,
    image ? faces.caption : faces.strong,
  ]);
  const pictures: Strip = {
    height: Math.max(
      ...figures.map(getFigureExtent).map(extent => extent.height * scaleToFit(extent, box)),
    ),
    draw: pen =>
      figures.forEach((figure, index) =>
        drawFigure(pen.translateOrigin(getLeft(index), 0), figure, box),
      ),
  };
  const repeat = buildText(({ heading }) => [
    shorten(heading, maxRepeatedHeadingLength),
    faces.caption,
  ]);
  const captions = buildText(({ caption }) => [caption, getCaptionFace(style)]);
  const unbroken = [rules, ...headings, pictures, ...captions.slice(0, unbrokenLineCount)];
  return [
    ...bindToNext(unbroken.slice(0, -1)),
    ...unbroken.slice(-1),
    ...captions.slice(unbrokenLineCount).map(strip => ({ ...strip, repeat })),
  ];
}

/** Figures stand two abreast, at the size at which four fill a page. No caption changes that size. */
export function buildFigureStrips(
  { title, note = '', captionLineCount, figures }: BlockOf<'figures'>,
  context: LayoutContext,
): Strip[] {
  const { width, bodyHeight, style } = context;
  const { faces, linePadding, blockGap } = style;
  const noteStrips = buildTextStrips([note, faces.small], width, linePadding);
  const headerHeight = getLineHeight(faces.section) + 2 * linePadding + sumHeights(noteStrips);
  const textHeight =
    getLineHeight(faces.strong) +
    captionLineCount * getLineHeight(getCaptionFace(style)) +
    4 * textPadding;
  const box = {
    width: getColumnWidth(width, columnCount),
    height: Math.min(
      maxFigureHeight,
      (bodyHeight - headerHeight) / rowsPerPage - blockGap - textHeight,
    ),
  };
  const rows = splitIntoChunks(columnCount, figures).flatMap((row, index) =>
    setGap(buildFigureRow(row, box, style), index === 0 ? 0 : blockGap),
  );
  return addTitle(title, rows, context, noteStrips);
}

/** A sketch grows into the space left on its page, up to the page's width. */
export function buildSketchStrips(
  { title, drawing }: BlockOf<'sketch'>,
  context: LayoutContext,
): Strip[] {
  if (!drawing) {
    return [];
  }
  const { width, style } = context;
  const maxHeight = (drawing.height * width) / drawing.width;
  const sketch: Strip = {
    height: Math.min(style.minSketchHeight, maxHeight),
    maxHeight,
    draw: (pen, height) =>
      drawFigure(pen, { drawing, heading: '', caption: '' }, { width, height }),
  };
  return addTitle(title, [sketch], context);
}
