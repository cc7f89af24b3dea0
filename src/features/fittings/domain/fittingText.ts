import { msg } from '@lingui/core/macro';
import { getNumericValue } from '../../../domain/entities/NumericInput';
import type { Locale } from '../../../domain/locale';
import { formatNumericInput } from '../../../domain/services/formatNumericInput';
import { joinParts } from '../../../domain/services/text';
import { dimensionMessages } from './dimensionMessages';
import { fittingTypeNames, isBlankFitting, type Fitting } from './Fitting';
import { listDimensionFields } from './fittingFields';
import { validateFitting } from './fittingValidation';
import { formatDuctSize, formatInches } from './inches';

/** The main sizes in one line, such as "24 × 12 to 12 × 12, length 18". A blank size is "?". */
export function formatMainSizes(fitting: Fitting, locale: Locale): string {
  const { t } = locale;
  const { type, shape } = fitting;
  const width = getNumericValue(fitting.widthIn);
  const height = getNumericValue(fitting.heightIn);
  const outWidth = getNumericValue(fitting.outWidthIn);
  const outHeight = getNumericValue(fitting.outHeightIn);
  const inlet = formatDuctSize(shape, width, height, locale);
  const defaultedOutlet = formatDuctSize(shape, outWidth ?? width, outHeight ?? height, locale);
  const outlet = formatDuctSize(shape, outWidth, outHeight, locale);
  const offset = formatInches(getNumericValue(fitting.offsetIn), locale);
  const length = formatInches(getNumericValue(fitting.lengthIn), locale);
  switch (type) {
    case 'rectangularElbow':
    case 'roundElbow': {
      const ends = defaultedOutlet === inlet ? inlet : t(msg`${inlet} to ${defaultedOutlet}`);
      return `${ends}, ${formatNumericInput(fitting.angleDeg, locale) || '?'}°`;
    }
    case 'transition':
    case 'reducer':
      return t(msg`${inlet} to ${outlet}, length ${length}`);
    case 'offset':
      return t(msg`${inlet}, offset ${offset}, length ${length}`);
    case 'endCap':
      return t(msg`${inlet}, lip ${length}`);
    case 'tee':
      return t(msg`${inlet}, branch ${defaultedOutlet}, run length ${length}`);
  }
}

/** The type and main sizes in one line. Empty for a blank fitting. */
export const summarizeFitting = (fitting: Fitting, locale: Locale): string =>
  isBlankFitting(fitting)
    ? ''
    : `${locale.t(fittingTypeNames[fitting.type])} ${formatMainSizes(fitting, locale)}`;

/** "2. Transition · SA-4". The number is the same in the list, the send notice and the PDF. */
export const formatFittingTitle = ({ type, tag }: Fitting, index: number, { t }: Locale): string =>
  joinParts([`${index + 1}. ${t(fittingTypeNames[type])}`, tag.trim()]);

export function formatFittingQuantity({ qty }: Fitting, locale: Locale): string {
  const quantity = formatNumericInput(qty, locale) || '?';
  return locale.t(msg`Qty ${quantity}`);
}

/** Tells the user which field to fill in or correct next. Empty for a valid fitting. */
export function describeNextStep(fitting: Fitting, { t }: Locale): string {
  const [error] = validateFitting(fitting);
  if (!error) {
    return '';
  }
  const field = listDimensionFields(fitting).find(({ key }) => key === error.key);
  const { invalidPrompt, blankPrompt = invalidPrompt } = field ?? dimensionMessages.quantity;
  return t(fitting[error.key] === null ? blankPrompt : invalidPrompt);
}
