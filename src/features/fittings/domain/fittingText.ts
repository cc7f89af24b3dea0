import { getNumericValue } from '../../../domain/entities/NumericInput';
import { formatNumericInput } from '../../../domain/services/numbers';
import { joinParts } from '../../../domain/services/text';
import { fittingTypeNames, isBlankFitting, type Fitting } from './Fitting';
import { listDimensionFields } from './fittingFields';
import { validateFitting } from './fittingValidation';
import { formatDuctSize, formatInches } from './inches';

/** The main sizes in one line, such as "24 × 12 to 12 × 12, length 18". A blank size is "?". */
export function formatMainSizes(fitting: Fitting): string {
  const { type, shape } = fitting;
  const width = getNumericValue(fitting.widthIn);
  const height = getNumericValue(fitting.heightIn);
  const outWidth = getNumericValue(fitting.outWidthIn);
  const outHeight = getNumericValue(fitting.outHeightIn);
  const inlet = formatDuctSize(shape, width, height);
  const defaultedOutlet = formatDuctSize(shape, outWidth ?? width, outHeight ?? height);
  const length = formatInches(getNumericValue(fitting.lengthIn));
  switch (type) {
    case 'rectangularElbow':
    case 'roundElbow': {
      const ends = defaultedOutlet === inlet ? inlet : `${inlet} to ${defaultedOutlet}`;
      return `${ends}, ${formatNumericInput(fitting.angleDeg) || '?'}°`;
    }
    case 'transition':
    case 'reducer':
      return `${inlet} to ${formatDuctSize(shape, outWidth, outHeight)}, length ${length}`;
    case 'offset':
      return `${inlet}, offset ${formatInches(getNumericValue(fitting.offsetIn))}, length ${length}`;
    case 'endCap':
      return `${inlet}, lip ${length}`;
    case 'tee':
      return `${inlet}, branch ${defaultedOutlet}, run length ${length}`;
  }
}

/** The type and main sizes in one line. Empty for a blank fitting. */
export const summarizeFitting = (fitting: Fitting): string =>
  isBlankFitting(fitting) ? '' : `${fittingTypeNames[fitting.type]} ${formatMainSizes(fitting)}`;

/** "2. Transition · SA-4". The number is the same in the list, the send notice and the PDF. */
export const formatFittingTitle = ({ type, tag }: Fitting, index: number): string =>
  joinParts([`${index + 1}. ${fittingTypeNames[type]}`, tag.trim()]);

/** Tells the user which field to fill in or correct next. Empty for a valid fitting. */
export function describeNextStep(fitting: Fitting): string {
  const [error] = validateFitting(fitting);
  if (!error) {
    return '';
  }
  const field = listDimensionFields(fitting).find(({ key }) => key === error.key);
  const verb = fitting[error.key] === null ? 'Enter' : 'Correct';
  return `${verb} the ${field?.label.toLowerCase() ?? 'quantity'} to see the drawing.`;
}
