import { msg } from '@lingui/core/macro';
import { formatFact } from '../../../domain/locale';
import type { PdfBlock, PrintedFigure } from '../../../domain/PdfBlock';
import { joinParts } from '../../../domain/services/text';
import { describeConstruction } from './constructionNotes';
import { drawFitting } from './drawing/drawFitting';
import type { Fitting } from './Fitting';
import { listFilledFittings, type FittingOrder } from './FittingOrder';
import { formatFittingQuantity, formatFittingTitle, formatMainSizes } from './fittingText';
import {
  createShopContext,
  findCommonEnd,
  formatLiner,
  formatShopOption,
  listEndFacts,
  type ShopContext,
  type TextContext,
} from './shopText';

const drawingConventions = {
  inches: msg`Inches. Outside metal size. First number is the side shown. Left and right looking downstream. Not to scale.`,
  millimetres: msg`Millimetres. Outside metal size. First number is the side shown. Left and right looking downstream. Not to scale.`,
};

function describeEnds(fitting: Fitting, context: ShopContext): string {
  const { locale } = context;
  const ends = listEndFacts(fitting, context);
  const inletEnd = findCommonEnd(ends);
  return inletEnd
    ? locale.t(msg`Ends: ${inletEnd}`)
    : joinParts(ends.map(end => formatFact(end, locale)));
}

function buildFigure(
  fitting: Fitting,
  index: number,
  order: FittingOrder,
  context: ShopContext,
): PrintedFigure {
  const { locale } = context;
  const { t } = locale;
  const drawing = drawFitting(fitting, locale);
  const gauge = formatShopOption(fitting.gauge, context);
  const material = formatShopOption(order.material, context);
  const liner = formatLiner(fitting, order, context);
  const pressureClass = context.resolveText(order.pressureClass).trim();
  const note = fitting.note.trim();
  const captionLines = [
    formatMainSizes(fitting, locale),
    ...(drawing
      ? describeConstruction(fitting, locale)
      : [t(msg`Not drawn: a size is missing or not valid.`)]),
    joinParts([t(msg`Gauge: ${gauge}`), describeEnds(fitting, context)]),
    joinParts([t(msg`Material: ${material}`), t(msg`Liner: ${liner}`)]),
    pressureClass && formatFact({ label: t(msg`Pressure class`), value: pressureClass }, locale),
    note && t(msg`Note: ${note}`),
  ];

  return {
    drawing,
    heading: joinParts([
      formatFittingTitle(fitting, index, locale),
      formatFittingQuantity(fitting, locale),
    ]),
    caption: joinParts(captionLines, '\n'),
  };
}

/** The drawings, for `FormDefinition.blocks`. */
export function buildFittingBlock(order: FittingOrder, textContext: TextContext): PdfBlock {
  const context = createShopContext(order, textContext);
  const { t, lengthUnit } = context.locale;
  return {
    kind: 'figures',
    title: t(msg`HVAC fittings`),
    note: t(drawingConventions[lengthUnit]),
    captionLineCount: 7,
    figures: listFilledFittings(order).map(({ fitting, index }) =>
      buildFigure(fitting, index, order, context),
    ),
  };
}
