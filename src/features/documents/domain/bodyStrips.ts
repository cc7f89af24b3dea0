import type { PdfBlock } from '../../../domain/PdfBlock';
import type { FormHeading } from '../../../domain/services/presentation';
import { buildFigureStrips, buildSketchStrips } from './figureBlock';
import { getColumnWidth, type LayoutContext } from './LayoutContext';
import { buildLetterheadStrips, buildPartyStrips } from './letterhead';
import { gutter } from './pageStyle';
import { buildSignatureStrips } from './signatureBlock';
import { bindToNext, drawStrips, setGap, sumHeights, type Strip } from './Strip';
import { buildTableStrips, buildTotalsStrips, omitEmptyOptionalColumns } from './tableBlocks';
import {
  buildChecklistStrips,
  buildFactStrips,
  buildNoticeStrips,
  buildParagraphStrips,
  buildResponseBoxStrips,
} from './textBlocks';

/** Blocks that stand side by side cannot break between pages, so they must be short. */
const maxPairHeight = 220;

interface Section {
  block: PdfBlock;
  strips: Strip[];
}

function buildBlockStrips(block: PdfBlock, context: LayoutContext, heading: FormHeading): Strip[] {
  switch (block.kind) {
    case 'notice':
      return buildNoticeStrips(block, context);
    case 'facts':
      return buildFactStrips(block, context);
    case 'text':
      return buildParagraphStrips(block, context);
    case 'table':
      return buildTableStrips(omitEmptyOptionalColumns(block), context);
    case 'totals':
      return buildTotalsStrips(block, context);
    case 'checklist':
      return buildChecklistStrips(block, context);
    case 'responseBox':
      return buildResponseBoxStrips(block, context);
    case 'figures':
      return buildFigureStrips(block, context);
    case 'sketch':
      return buildSketchStrips(block, context);
    case 'signatures':
      return buildSignatureStrips(block, context, heading);
  }
}

const fitsHalfWidth = ({ block }: Section): boolean =>
  block.kind === 'text' || (block.kind === 'signatures' && block.boxes.length <= 1);

/** The last totals with all that follows them, or else the last text with a lone signature. */
function findClosingSections(sections: Section[]): Section[] {
  const kinds = sections.map(({ block }) => block.kind);
  const totalsIndex = kinds.lastIndexOf('totals');
  if (totalsIndex >= 0 && sections.slice(totalsIndex + 1).every(fitsHalfWidth)) {
    return sections.slice(totalsIndex);
  }
  const lastTwo = sections.slice(-2);
  return kinds.at(-1) === 'signatures' && lastTwo.every(fitsHalfWidth) ? lastTwo : [];
}

/** Sets the first closing section beside the others, if that saves height. Totals stay at the right. */
function pairClosingSections(
  sections: Section[],
  context: LayoutContext,
  heading: FormHeading,
): Section[] {
  const closingSections = findClosingSections(sections);
  const [first, ...others] = closingSections;
  const last = others.at(-1);
  if (!first || !last) {
    return sections;
  }
  const width = getColumnWidth(context.width, 2);
  const buildPane = (paneSections: Section[]): Strip[] =>
    paneSections.flatMap(({ block }, index) =>
      setGap(
        buildBlockStrips(block, { ...context, width }, heading),
        index === 0 ? 0 : context.style.blockGap,
      ),
    );
  const firstPane = buildPane([first]);
  const secondPane = buildPane(others);
  const height = Math.max(sumHeights(firstPane), sumHeights(secondPane));
  if (
    height > Math.min(maxPairHeight, sumHeights(closingSections.flatMap(({ strips }) => strips)))
  ) {
    return sections;
  }
  const rightX = width + gutter;
  const isTotals = first.block.kind === 'totals';
  const pair: Strip = {
    height,
    repeat: last.strips[0]?.repeat,
    draw: pen => {
      drawStrips(pen.translateOrigin(isTotals ? rightX : 0, 0), firstPane);
      drawStrips(pen.translateOrigin(isTotals ? 0 : rightX, 0), secondPane);
    },
  };
  return [...sections.slice(0, -closingSections.length), { ...first, strips: [pair] }];
}

/** Everything from the letterhead to the last signature. */
export function buildBodyStrips(
  heading: FormHeading,
  blocks: PdfBlock[],
  context: LayoutContext,
): Strip[] {
  const { blockGap, pairsClosingBlocks } = context.style;
  const sections = blocks
    .map(block => ({ block, strips: buildBlockStrips(block, context, heading) }))
    .filter(({ strips }) => strips.length > 0);
  let body = [
    ...buildLetterheadStrips(heading, context),
    ...setGap(buildPartyStrips(heading, context), blockGap),
  ];
  for (const { block, strips } of pairsClosingBlocks
    ? pairClosingSections(sections, context, heading)
    : sections) {
    // Totals take the last row that they sum along to a new page.
    if (block.kind === 'totals') {
      body.push(...bindToNext(body.splice(-1)));
    }
    body = body.concat(setGap(strips, blockGap));
  }
  return body;
}
