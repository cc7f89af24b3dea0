import { msg } from '@lingui/core/macro';
import type { FormText } from '../../../domain/entities/FormText';
import type { PrintContext } from '../../../domain/FormDefinition';
import { formatFact, type Locale } from '../../../domain/locale';
import type { PdfBlock, PrintedFigure } from '../../../domain/PdfBlock';
import { joinParts } from '../../../domain/services/text';
import { listAssumptions, listConstructionNotes } from './constructionNotes';
import { drawFitting } from './drawing/drawFitting';
import { isBlankFitting, type Fitting } from './Fitting';
import { listEndFields } from './fittingFields';
import { formatFittingQuantity, formatFittingTitle, formatMainSizes } from './fittingText';

/** The order's fields that apply to all of its fittings. Either may be blank. */
export interface FittingMaterials {
  material: FormText;
  liner: FormText;
}

const drawingConventions = msg`Inches. Outside metal size. First number is the side shown. Left and right looking downstream. Not to scale.`;

const formatShopOption = (text: FormText, { locale, resolveText }: PrintContext): string =>
  resolveText(text).trim() || locale.t(msg`shop standard`);

function describeEnds(fitting: Fitting, context: PrintContext): string {
  const { locale } = context;
  const facts = listEndFields(fitting).map(({ key, label }) => ({
    label: locale.t(label),
    value: formatShopOption(fitting[key], context),
  }));
  const inletEnd = formatShopOption(fitting.inletEnd, context);
  return facts.length > 1 && facts.every(({ value }) => value === inletEnd)
    ? locale.t(msg`Ends: ${inletEnd}`)
    : joinParts(facts.map(fact => formatFact(fact, locale)));
}

function describeConstruction(fitting: Fitting, locale: Locale): string[] {
  const notes = listConstructionNotes(fitting, locale);
  const assumptions = listAssumptions(fitting, locale).join('; ');
  return assumptions ? [...notes, locale.t(msg`Assumed: ${assumptions}`)] : notes;
}

function buildFigure(
  fitting: Fitting,
  index: number,
  materials: FittingMaterials,
  context: PrintContext,
): PrintedFigure {
  const { locale, resolveText } = context;
  const { t } = locale;
  const drawing = drawFitting(fitting, locale);
  const gauge = formatShopOption(fitting.gauge, context);
  const material = formatShopOption(materials.material, context);
  const liner = resolveText(materials.liner).trim() || t(msg`none`);
  const note = fitting.note.trim();
  const captionLines = [
    formatMainSizes(fitting, locale),
    ...(drawing
      ? describeConstruction(fitting, locale)
      : [t(msg`Not drawn: a size is missing or not valid.`)]),
    joinParts([t(msg`Gauge: ${gauge}`), describeEnds(fitting, context)]),
    joinParts([t(msg`Material: ${material}`), t(msg`Liner: ${liner}`)]),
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

/** For `FormDefinition.blocks`. Each fitting's caption includes `materials`. */
export function buildFittingBlocks(
  fittings: Fitting[],
  materials: FittingMaterials,
  context: PrintContext,
): PdfBlock[] {
  const { t } = context.locale;
  const figures = fittings.flatMap((fitting, index) =>
    isBlankFitting(fitting) ? [] : [buildFigure(fitting, index, materials, context)],
  );
  return [
    {
      kind: 'figures',
      title: t(msg`HVAC fittings`),
      note: t(drawingConventions),
      perPage: 4,
      figures,
    },
  ];
}
