import { msg } from '@lingui/core/macro';
import { getNumericValue } from '../../../domain/entities/NumericInput';
import { formatNumericInput } from '../../../domain/services/formatNumericInput';
import { joinParts } from '../../../domain/services/text';
import { dimensionMessages } from './dimensionMessages';
import { fittingTypeNames, getOutletShape, isBlankFitting, type Fitting } from './Fitting';
import { listDimensionFields } from './fittingFields';
import { validateFitting } from './fittingValidation';
import { formatDuctSize, formatLength, formatShift, type SizeLocale } from './lengths';

const turnNames = { left: msg`left turn`, right: msg`right turn` };

/** The main sizes in one line, such as "24 × 12 to 12 × 12, length 18". A blank size is "?". */
export function formatMainSizes(fitting: Fitting, locale: SizeLocale): string {
  const { t } = locale;
  const { type, shape, turn } = fitting;
  const width = getNumericValue(fitting.widthIn);
  const height = getNumericValue(fitting.heightIn);
  const outWidth = getNumericValue(fitting.outWidthIn);
  const outHeight = getNumericValue(fitting.outHeightIn);
  const inlet = formatDuctSize(shape, width, height, locale);
  const defaultedOutlet = formatDuctSize(shape, outWidth ?? width, outHeight ?? height, locale);
  const outlet = formatDuctSize(getOutletShape(fitting), outWidth, outHeight, locale);
  const offset = formatShift(getNumericValue(fitting.offsetIn), fitting.offsetDirection, locale);
  const length = formatLength(getNumericValue(fitting.lengthIn), locale);
  switch (type) {
    case 'rectangularElbow':
    case 'roundElbow': {
      const ends = defaultedOutlet === inlet ? inlet : t(msg`${inlet} to ${defaultedOutlet}`);
      const angle = `${formatNumericInput(fitting.angleDeg, locale) || '?'}°`;
      return joinParts([ends, angle, turn && t(turnNames[turn])], ', ');
    }
    case 'transition':
    case 'reducer':
    case 'squareToRound':
      return t(msg`${inlet} to ${outlet}, length ${length}`);
    case 'offset':
      return t(msg`${inlet}, offset ${offset}, length ${length}`);
    case 'endCap':
      return t(msg`${inlet}, lip ${length}`);
    case 'tee':
      return t(msg`${inlet}, branch ${defaultedOutlet}, run length ${length}`);
    case 'straightDuct':
    case 'roundPipe':
    case 'plenum':
      return t(msg`${inlet}, length ${length}`);
    case 'shoeTap':
      return t(msg`${inlet}, height ${length}`);
    case 'drainPan':
      return t(msg`${inlet}, depth ${length}`);
  }
}

/** The type and main sizes in one line. Empty for a blank fitting. */
export const summarizeFitting = (fitting: Fitting, locale: SizeLocale): string =>
  isBlankFitting(fitting)
    ? ''
    : `${locale.t(fittingTypeNames[fitting.type])} ${formatMainSizes(fitting, locale)}`;

/** "2. Transition · SA-4". The number is the same in the list, the send notice and the PDF. */
export const formatFittingTitle = (
  { type, tag }: Fitting,
  index: number,
  { t }: SizeLocale,
): string => joinParts([`${index + 1}. ${t(fittingTypeNames[type])}`, tag.trim()]);

export function formatFittingQuantity({ qty }: Fitting, locale: SizeLocale): string {
  const quantity = formatNumericInput(qty, locale) || '?';
  return locale.t(msg`Qty ${quantity}`);
}

/** Tells the user which field to fill in or correct next. Empty for a valid fitting. */
export function describeNextStep(fitting: Fitting, { t }: SizeLocale): string {
  const [error] = validateFitting(fitting);
  if (!error) {
    return '';
  }
  if (error.key === 'horizontalShift' || error.key === 'verticalShift') {
    return t(msg`Choose which side moves to see the drawing.`);
  }
  const field = listDimensionFields(fitting).find(({ key }) => key === error.key);
  const { invalidPrompt, blankPrompt = invalidPrompt } = field ?? dimensionMessages.quantity;
  return t(fitting[error.key] === null ? blankPrompt : invalidPrompt);
}
