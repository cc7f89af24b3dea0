import { msg } from '@lingui/core/macro';
import { getNumericValue } from '../../../domain/entities/NumericInput';
import type { FieldProblem } from '../../../domain/FormDefinition';
import { millimetresPerInch } from '../../../domain/services/lengthUnits';
import {
  getOutletShape,
  isBlankFitting,
  type DimensionKey,
  type DuctShape,
  type Fitting,
} from './Fitting';
import { listDimensionFields } from './fittingFields';
import { getLengthUnit, type FittingOrder } from './FittingOrder';
import type { FittingError } from './fittingValidation';
import { bindLengthUnit, formatLength, lengthTolerance, type SizeMessage } from './lengths';
import { resolveFitting } from './resolveFitting';

/** In inches. A larger diameter or side was probably measured in millimetres. */
const maxUsualSizes: Record<DuctShape, number> = { round: 60, rectangular: 120 };
/** In inches. In a metric order, a size under 50 mm was probably measured in inches. */
const minUsualMetricSize = 50 / millimetresPerInch - lengthTolerance;

/** The first length, lip or leg that the fitting's drawing shows as "?". */
export const findMissingLength = (fitting: Fitting): DimensionKey | undefined =>
  listDimensionFields(fitting).find(
    ({ key, whenBlank }) => whenBlank === 'unknown' && fitting[key] === null,
  )?.key;

/** The diameters and sides that were entered for the fitting's ends. */
function listEndSizes(fitting: Fitting): { key: DimensionKey; shape: DuctShape; inches: number }[] {
  const outletShape = getOutletShape(fitting);
  const shapes: Partial<Record<DimensionKey, DuctShape>> = {
    widthIn: fitting.shape,
    heightIn: fitting.shape,
    outWidthIn: outletShape,
    outHeightIn: outletShape,
  };
  return listDimensionFields(fitting).flatMap(({ key }) => {
    const shape = shapes[key];
    const inches = getNumericValue(fitting[key]);
    return shape && inches !== null ? [{ key, shape, inches }] : [];
  });
}

function reviewSizes(fitting: Fitting, rowNumber: number, isMetric: boolean): FittingError[] {
  const unusual = listEndSizes(fitting).find(
    ({ shape, inches }) =>
      inches > maxUsualSizes[shape] || (isMetric && inches < minUsualMetricSize),
  );
  if (!unusual) {
    return [];
  }
  const message: SizeMessage = locale => {
    const size = formatLength(unusual.inches, locale);
    return isMetric
      ? msg`Fitting ${rowNumber} measures ${size} millimetres across. Is that right?`
      : msg`Fitting ${rowNumber} measures ${size} inches across. Did you mean millimetres?`;
  };
  return [{ key: unusual.key, message }];
}

function reviewBranch(fitting: Fitting, rowNumber: number): FittingError[] {
  const { type, widthIn, heightIn, outWidthIn, outHeightIn } = resolveFitting(fitting);
  const key = outWidthIn > widthIn ? 'outWidthIn' : 'outHeightIn';
  return type === 'tee' && (outWidthIn > widthIn || outHeightIn > heightIn)
    ? [{ key, message: msg`The branch of fitting ${rowNumber} is larger than its run.` }]
    : [];
}

function reviewFitting(fitting: Fitting, rowNumber: number, isMetric: boolean): FittingError[] {
  if (isBlankFitting(fitting)) {
    return [
      {
        key: 'widthIn',
        message: msg`Fitting ${rowNumber} has no sizes, and will be left off the order.`,
      },
    ];
  }
  const key = findMissingLength(fitting);
  const message = msg`Fitting ${rowNumber} is missing a length. The shop will see a “?” on the drawing.`;
  return [
    ...reviewSizes(fitting, rowNumber, isMetric),
    ...reviewBranch(fitting, rowNumber),
    ...(key ? [{ key, message }] : []),
  ];
}

/** For `FormDefinition.listReviewItems`. */
export const listFittingReviewItems = (order: FittingOrder): FieldProblem[] =>
  order.fittings.flatMap((fitting, index) =>
    reviewFitting(fitting, index + 1, order.isMetric).map(({ key, message }) => ({
      path: `fittings.${index}.${key}`,
      message: bindLengthUnit(message, getLengthUnit(order)),
    })),
  );
