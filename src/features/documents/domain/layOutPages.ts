import { msg } from '@lingui/core/macro';
import type { PdfBlock } from '../../../domain/PdfBlock';
import type { Extent } from '../../../domain/Scene';
import { formatReference, type FormHeading } from '../../../domain/services/presentation';
import { joinParts, shorten } from '../../../domain/services/text';
import { buildBodyStrips } from './bodyStrips';
import { PagePen } from './PagePen';
import type { PageScene } from './PageScene';
import { inks, pageStyles, type Face, type PageStyle } from './pageStyle';
import { growStrips, paginateStrips } from './paginate';
import { buildRowStrips, buildTextStrips } from './rowStrips';
import { bindToNext, drawStrips, setGap, sumHeights, type Strip } from './Strip';

/** Longer footer text prints once, at the end. */
const maxFooterLineCount = 4;
/** A form of three pages or more nearly fits if it is at most this share of a page too long. */
const maxOverflowShare = 1 / 3;
/** A first page with less than this share used looks unfinished when a second follows. */
const minFirstPageShare = 0.7;
/** A longer form is laid out twice at most. */
const maxTightPageCount = 4;

/** A form split into pages in one style, not yet drawn. */
interface Pagination {
  style: PageStyle;
  pages: Strip[][];
  /** From the top margin to the footer. */
  pageHeight: number;
  buildFooter(pageLabel: string): Strip[];
}

function paginateForm(
  heading: FormHeading,
  blocks: PdfBlock[],
  paper: Extent,
  style: PageStyle,
): Pagination {
  const { faces, margin } = style;
  const { letterhead, date, locale } = heading;
  const width = paper.width - 2 * margin;
  const reference = formatReference(heading);
  const buildSplitLine = (left: string, right: string, face: Face): Strip[] =>
    buildRowStrips([
      { x: 0, width: width - 110, runs: [[left, face]] },
      { x: width - 100, width: 100, align: 'right', runs: [[right, face]] },
    ]);
  const divider: Strip = {
    height: 2 * style.boxPadding + 2,
    draw: (pen, height) => pen.rule(0, height / 2, width, 0, inks.hairline),
  };

  const footerText = buildTextStrips([letterhead.footer, faces.small], width);
  const repeatsFooterText = footerText.length <= maxFooterLineCount;
  const buildFooter = (pageLabel: string): Strip[] => [
    divider,
    ...(repeatsFooterText ? footerText : []),
    ...buildSplitLine(reference, pageLabel, faces.small),
  ];
  const header = [
    ...buildSplitLine(joinParts([shorten(letterhead.name, 200), reference]), date, faces.strong),
    divider,
  ];
  const pageHeight = paper.height - 2 * margin - sumHeights(buildFooter(''));
  const bodyHeight = pageHeight - sumHeights(header);
  const strips = [
    ...buildBodyStrips(heading, blocks, { width, bodyHeight, style, locale }),
    ...(repeatsFooterText
      ? []
      : setGap([...bindToNext([divider]), ...footerText], style.linePadding)),
  ];
  return { style, pageHeight, buildFooter, pages: paginateStrips(strips, pageHeight, header) };
}

/** The styles that might save a page, loosest first. */
function listTighterStyles({ pages, pageHeight }: Pagination): PageStyle[] {
  const { compact, tight } = pageStyles;
  const overflowShare = sumHeights(pages.flat()) / pageHeight - (pages.length - 1);
  const nearlyFits = pages.length === 2 || (pages.length > 2 && overflowShare <= maxOverflowShare);
  if (!nearlyFits) {
    return [];
  }
  return pages.length > maxTightPageCount ? [compact] : [compact, tight];
}

const fillsFirstPage = ({ pages: [firstPage = []], pageHeight }: Pagination): boolean =>
  sumHeights(firstPage) >= pageHeight * minFirstPageShare;

/** Takes the loosest style that saves a page, or else the loosest that fills the first page. */
function choosePagination(heading: FormHeading, blocks: PdfBlock[], paper: Extent): Pagination {
  const regular = paginateForm(heading, blocks, paper, pageStyles.regular);
  const candidates = [regular];
  for (const style of listTighterStyles(regular)) {
    const tighter = paginateForm(heading, blocks, paper, style);
    if (tighter.pages.length < regular.pages.length) {
      return tighter;
    }
    candidates.push(tighter);
  }
  return candidates.find(fillsFirstPage) ?? regular;
}

/** Lays a form out as pages. It is pure, so the same form gives the same pages on every device. */
export function layOutPages(heading: FormHeading, blocks: PdfBlock[], paper: Extent): PageScene[] {
  const { style, pages, pageHeight, buildFooter } = choosePagination(heading, blocks, paper);
  return pages.map((strips, index) => {
    const page: PageScene = { ...paper, paths: [], labels: [], images: [], photos: [] };
    const pen = new PagePen(page, style.margin, style.margin);
    const pageLabel = heading.locale.t(
      msg`Page ${{ pageNumber: index + 1 }} of ${{ pageCount: pages.length }}`,
    );
    drawStrips(pen, growStrips(strips, pageHeight));
    drawStrips(pen.translateOrigin(0, pageHeight), buildFooter(pageLabel));
    return page;
  });
}
