import { formatNumericInput } from '../../../domain/services/numbers';
import type { PdfBlock, PrintedFigure } from '../../../domain/PdfBlock';
import { joinParts } from '../../../domain/services/text';
import { listAssumptions, listConstructionNotes } from './constructionNotes';
import { drawFitting } from './drawing/drawFitting';
import { isBlankFitting, type Fitting } from './Fitting';
import { listEndFields, shopStandard } from './fittingFields';
import { formatFittingTitle, formatMainSizes } from './fittingText';

/** The order's fields that apply to all of its fittings. Either may be blank. */
export interface FittingMaterials {
  material: string;
  liner: string;
}

const drawingConventions =
  'Inches. Outside metal size. First number is the side shown. Left and right looking downstream. Not to scale.';

const formatShopOption = (text: string): string => text.trim() || shopStandard.toLowerCase();

function describeEnds(fitting: Fitting): string {
  const fields = listEndFields(fitting);
  const inletEnd = formatShopOption(fitting.inletEnd);
  const areAllEqual = fields.every(({ key }) => formatShopOption(fitting[key]) === inletEnd);
  return fields.length > 1 && areAllEqual
    ? `Ends: ${inletEnd}`
    : joinParts(fields.map(({ key, label }) => `${label}: ${formatShopOption(fitting[key])}`));
}

function describeConstruction(fitting: Fitting): string[] {
  const notes = listConstructionNotes(fitting);
  const assumptions = listAssumptions(fitting);
  return assumptions.length > 0 ? [...notes, `Assumed: ${assumptions.join('; ')}`] : notes;
}

function buildFigure(
  fitting: Fitting,
  index: number,
  { material, liner }: FittingMaterials,
): PrintedFigure {
  const drawing = drawFitting(fitting);
  const captionLines = [
    formatMainSizes(fitting),
    ...(drawing ? describeConstruction(fitting) : ['Not drawn: a size is missing or not valid.']),
    joinParts([`Gauge: ${formatShopOption(fitting.gauge)}`, describeEnds(fitting)]),
    joinParts([`Material: ${formatShopOption(material)}`, `Liner: ${liner.trim() || 'none'}`]),
    fitting.note.trim() && `Note: ${fitting.note.trim()}`,
  ];
  return {
    drawing,
    heading: joinParts([
      formatFittingTitle(fitting, index),
      `Qty ${formatNumericInput(fitting.qty) || '?'}`,
    ]),
    caption: joinParts(captionLines, '\n'),
  };
}

/** For `FormDefinition.blocks`. Each fitting's caption includes `materials`. */
export function buildFittingBlocks(fittings: Fitting[], materials: FittingMaterials): PdfBlock[] {
  const figures = fittings.flatMap((fitting, index) =>
    isBlankFitting(fitting) ? [] : [buildFigure(fitting, index, materials)],
  );
  return [
    { kind: 'figures', title: 'HVAC fittings', note: drawingConventions, perPage: 4, figures },
  ];
}
