import { msg } from '@lingui/core/macro';
import { isInvalidInput } from '../../../domain/entities/NumericInput';
import type { FieldProblem } from '../../../domain/FormDefinition';
import type { Message } from '../../../domain/locale';
import { numberProblemMessages } from '../../../domain/services/numbers';
import { isBlankFitting, type DimensionKey, type Fitting } from './Fitting';
import { listDimensionFields } from './fittingFields';
import { formatInches, roundInches } from './inches';
import { resolveFitting, type ResolvedFitting } from './resolveFitting';

export interface FittingError {
  key: DimensionKey | 'qty';
  message: Message;
}

function validateFields(fitting: Fitting): FittingError[] {
  const fields = [...listDimensionFields(fitting), { key: 'qty', whenBlank: 'error' } as const];
  return fields.flatMap(({ key, whenBlank }) => {
    const figure = fitting[key];
    if (isInvalidInput(figure)) {
      return [{ key, message: numberProblemMessages[figure.problem] }];
    }
    if (figure === 0) {
      return [{ key, message: msg`Must be over 0` }];
    }
    return figure === null && whenBlank === 'error' ? [{ key, message: msg`Required` }] : [];
  });
}

/** Both edges of a tee's branch must lie within the run. */
function validateBranch({ lengthIn, outWidthIn, offsetIn }: ResolvedFitting): FittingError[] {
  if (lengthIn !== null && lengthIn < outWidthIn) {
    const message: Message = locale =>
      msg`Must be at least ${{ minimum: formatInches(outWidthIn, locale) }} to fit the branch`;
    return [{ key: 'lengthIn', message }];
  }
  const minOffset = roundInches(outWidthIn / 2);
  const maxOffset = lengthIn === null ? Infinity : roundInches(lengthIn - outWidthIn / 2);
  if (offsetIn !== null && offsetIn < minOffset) {
    const message: Message = locale =>
      msg`Must be at least ${{ minimum: formatInches(minOffset, locale) }} to keep the branch on the run`;
    return [{ key: 'offsetIn', message }];
  }
  if (offsetIn !== null && offsetIn > maxOffset) {
    const message: Message = locale =>
      msg`Must be at most ${{ maximum: formatInches(maxOffset, locale) }} to keep the branch on the run`;
    return [{ key: 'offsetIn', message }];
  }
  return [];
}

function validateGeometry(fitting: ResolvedFitting): FittingError[] {
  const { type, throat, angleDeg, radiusIn, widthIn } = fitting;
  if (type === 'rectangularElbow' && throat === 'square' && angleDeg > 90) {
    return [{ key: 'angleDeg', message: msg`A square throat turns 90° at most` }];
  }
  if (type === 'roundElbow' && radiusIn < widthIn / 2) {
    const message: Message = locale =>
      msg`Must be at least ${{ minimum: formatInches(widthIn / 2, locale) }}, half the diameter`;
    return [{ key: 'radiusIn', message }];
  }
  return type === 'tee' ? validateBranch(fitting) : [];
}

/** Cross-field rules run only when every field is valid by itself. */
export function validateFitting(fitting: Fitting): FittingError[] {
  const fieldErrors = validateFields(fitting);
  return fieldErrors.length > 0 ? fieldErrors : validateGeometry(resolveFitting(fitting));
}

/** For `FormDefinition.problems`. `arrayPath` is the path of `fittings` in the form's data. */
export function findFittingProblems(fittings: Fitting[], arrayPath = 'fittings'): FieldProblem[] {
  return fittings.flatMap((fitting, index) =>
    (isBlankFitting(fitting) ? [] : validateFitting(fitting)).map(({ key, message }) => ({
      path: `${arrayPath}.${index}.${key}`,
      message,
    })),
  );
}

/** The first length, lip or leg that the fitting's drawing shows as "?". */
export const findMissingLength = (fitting: Fitting): DimensionKey | undefined =>
  isBlankFitting(fitting)
    ? undefined
    : listDimensionFields(fitting).find(
        ({ key, whenBlank }) => whenBlank === 'unknown' && fitting[key] === null,
      )?.key;

/** For `FormDefinition.listReviewItems`. */
export function listMissingLengths(fittings: Fitting[]): FieldProblem[] {
  return fittings.flatMap((fitting, index) => {
    const key = findMissingLength(fitting);
    const message = msg`Fitting ${{ rowNumber: index + 1 }} is missing a length. The shop will see a “?” on the drawing.`;
    return key ? [{ path: `fittings.${index}.${key}`, message }] : [];
  });
}
