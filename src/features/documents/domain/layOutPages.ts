import { msg } from '@lingui/core/macro';
import { formatFact } from '../../../domain/locale';
import type { PdfBlock } from '../../../domain/PdfBlock';
import type { Extent, Scene } from '../../../domain/Scene';
import { formatReference, type FormHeading } from '../../../domain/services/presentation';
import { joinParts, shorten } from '../../../domain/services/text';
import { figureStrips } from './figureBlock';
import { letterheadStrips, partyStrips } from './letterhead';
import { PagePen } from './PagePen';
import { blockGap, faces, inks, margin } from './pageStyle';
import { paginate } from './paginate';
import { rowStrips } from './rowStrips';
import { signatureStrips } from './signatureBlock';
import { heightOf, leadingInto, spaced, type Strip } from './Strip';
import { omitEmptyOptionalColumns, tableStrips, totalsStrips } from './tableBlocks';
import {
  buildResponseBoxStrips,
  checklistStrips,
  factStrips,
  noticeStrips,
  paragraphStrips,
} from './textBlocks';

/** Longer footer text prints once, at the end. */
const footerLines = 4;

function blockStrips(block: PdfBlock, body: Extent, heading: FormHeading): Strip[] {
  const { locale, date, keyDetails } = heading;
  switch (block.kind) {
    case 'notice':
      return noticeStrips(block, body.width);
    case 'facts':
      return factStrips(block, body.width, locale);
    case 'text':
      return paragraphStrips(block, body.width, locale);
    case 'table':
      return tableStrips(omitEmptyOptionalColumns(block), body.width, locale);
    case 'totals':
      return totalsStrips(block, body.width);
    case 'checklist':
      return checklistStrips(block, body.width, locale);
    case 'responseBox':
      return buildResponseBoxStrips(block, body.width, locale);
    case 'figures':
      return figureStrips(block, body, locale);
    case 'signatures':
      return signatureStrips(
        block,
        body.width,
        joinParts([
          locale.t(msg`Signatures for ${{ reference: formatReference(heading) }} of ${date}`),
          ...(block.keyDetails ?? keyDetails)
            .slice(0, 2)
            .map(({ label, value }) => formatFact({ label, value: shorten(value, 120) }, locale)),
        ]),
        locale,
      );
  }
}

function bodyStrips(heading: FormHeading, blocks: PdfBlock[], body: Extent): Strip[] {
  let strips = [...letterheadStrips(heading, body.width), ...partyStrips(heading, body.width)];
  for (const block of blocks) {
    const added = blockStrips(block, body, heading);
    // Totals and signatures take some of what they vouch for along to a new page.
    const needsCompany =
      added.length > 0 && (block.kind === 'totals' || block.kind === 'signatures');
    const before = needsCompany
      ? [...strips.slice(0, -1), ...leadingInto(strips.slice(-1))]
      : strips;
    strips = [...before, ...spaced(added, block.kind === 'totals' ? 8 : 12)];
  }
  return strips;
}

/** Lays a form out as pages. It is pure, so the same form gives the same pages on every device. */
export function layOutPages(heading: FormHeading, blocks: PdfBlock[], paper: Extent): Scene[] {
  const width = paper.width - 2 * margin;
  const reference = formatReference(heading);
  const twoEnds = (
    left: string,
    right: string,
    face: (typeof faces)['small' | 'strong'],
  ): Strip[] =>
    rowStrips([
      { x: 0, width: width - 110, runs: [[left, face]] },
      { x: width - 100, width: 100, align: 'right', runs: [[right, face]] },
    ]);
  const hairline: Strip = { height: 8, draw: pen => pen.rule(0, 4, width, 0, inks.hairline) };

  const companyNote = rowStrips([
    { x: 0, width, runs: [[heading.letterhead.footer, faces.small]] },
  ]);
  const onEveryPage = companyNote.length <= footerLines;
  const foot = (pageText: string): Strip[] => [
    hairline,
    ...(onEveryPage ? companyNote : []),
    ...twoEnds(reference, pageText, faces.small),
  ];
  const runningHead = [
    ...twoEnds(
      joinParts([shorten(heading.letterhead.name, 200), reference]),
      heading.date,
      faces.strong,
    ),
    hairline,
  ];

  const footTop = paper.height - 2 * margin - heightOf(foot(''));
  const room = footTop - 4;
  const laterTop = heightOf(runningHead) + 4;
  const strips = [
    ...bodyStrips(heading, blocks, { width, height: room - laterTop }),
    ...(onEveryPage ? [] : spaced(companyNote, blockGap)),
  ];

  return paginate(strips, room, laterTop).map((placed, index, pages) => {
    const page: Scene = { ...paper, paths: [], labels: [], images: [] };
    const drawFrom = (top: number, column: Strip[]): void =>
      column.forEach((strip, above) =>
        strip.draw(new PagePen(page, margin, margin + top + heightOf(column.slice(0, above)))),
      );
    drawFrom(0, index > 0 ? runningHead : []);
    placed.forEach(({ strip, y }) => drawFrom(y, [strip]));
    drawFrom(
      footTop,
      foot(
        heading.locale.t(msg`Page ${{ pageNumber: index + 1 }} of ${{ pageCount: pages.length }}`),
      ),
    );
    return page;
  });
}
