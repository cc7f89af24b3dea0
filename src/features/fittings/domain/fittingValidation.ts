import { msg } from '@lingui/core/macro';
import { isInvalidInput } from '../../../domain/entities/NumericInput';
import type { FieldProblem } from '../../../domain/FormDefinition';
import { numberProblemMessages } from '../../../domain/services/numbers';
import type { DimensionKey, Fitting } from './Fitting';
import { listDimensionFields } from './fittingFields';
import { listOptionFields, type OptionKey } from './fittingOptions';
import { getLengthUnit, listFilledFittings, type FittingOrder } from './FittingOrder';
import { bindLengthUnit, formatLength, lengthTolerance, type SizeMessage } from './lengths';
import { getDrainSideLength, resolveFitting, type ResolvedFitting } from './resolveFitting';

export interface FittingError {
  key: DimensionKey | OptionKey | 'qty';
  message: SizeMessage;
}

const isShorter = (length: number, limit: number): boolean => length < limit - lengthTolerance;

function validateNumbers(fitting: Fitting): FittingError[] {
  const fields = [...listDimensionFields(fitting), { key: 'qty', whenBlank: 'error' } as const];
  return fields.flatMap(({ key, whenBlank }) => {
    const input = fitting[key];
    if (isInvalidInput(input)) {
      return [{ key, message: numberProblemMessages[input.problem] }];
    }
    if (input === 0) {
      return [{ key, message: msg`Must be over 0` }];
    }
    return input === null && whenBlank === 'error' ? [{ key, message: msg`Required` }] : [];
  });
}

const validateOptions = (fitting: Fitting): FittingError[] =>
  listOptionFields(fitting)
    .filter(({ key, isOptional }) => !isOptional && fitting[key] === null)
    .map(({ key }) => ({ key, message: msg`Required` }));

/** Both edges of a tee's branch must lie within the run. */
function validateBranch({ lengthIn, outWidthIn, offsetIn }: ResolvedFitting): FittingError[] {
  if (lengthIn !== null && isShorter(lengthIn, outWidthIn)) {
    const message: SizeMessage = locale =>
      msg`Must be at least ${{ minimum: formatLength(outWidthIn, locale) }} to fit the branch`;
    return [{ key: 'lengthIn', message }];
  }
  const minOffset = outWidthIn / 2;
  const maxOffset = (lengthIn ?? Infinity) - minOffset;
  if (offsetIn !== null && isShorter(offsetIn, minOffset)) {
    const message: SizeMessage = locale =>
      msg`Must be at least ${{ minimum: formatLength(minOffset, locale) }} to keep the branch on the run`;
    return [{ key: 'offsetIn', message }];
  }
  if (offsetIn !== null && isShorter(maxOffset, offsetIn)) {
    const message: SizeMessage = locale =>
      msg`Must be at most ${{ maximum: formatLength(maxOffset, locale) }} to keep the branch on the run`;
    return [{ key: 'offsetIn', message }];
  }
  return [];
}

/** A drain must lie within its side of the pan. */
function validateDrain(fitting: ResolvedFitting): FittingError[] {
  const { lengthIn: depthIn, drainOffsetIn } = fitting;
  const drainSize = fitting.drainSizeIn ?? 0;
  const sideLength = getDrainSideLength(fitting);
  const maxSize = Math.min(sideLength, depthIn ?? Infinity);
  if (isShorter(maxSize, drainSize)) {
    const message: SizeMessage = locale =>
      msg`Must be at most ${{ maximum: formatLength(maxSize, locale) }} to fit the side of the pan`;
    return [{ key: 'drainSizeIn', message }];
  }
  const [minOffset, maxOffset] = [drainSize / 2, sideLength - drainSize / 2];
  if (isShorter(drainOffsetIn, minOffset) || isShorter(maxOffset, drainOffsetIn)) {
    const message: SizeMessage = locale =>
      msg`Must be from ${{ minimum: formatLength(minOffset, locale) }} to ${{ maximum: formatLength(maxOffset, locale) }}`;
    return [{ key: 'drainOffsetIn', message }];
  }
  return [];
}

function validateGeometry(fitting: ResolvedFitting): FittingError[] {
  const { type, throat, angleDeg, radiusIn, widthIn, lengthIn, collarIn, drainSide } = fitting;
  if (type === 'rectangularElbow' && throat === 'square' && angleDeg > 90) {
    return [{ key: 'angleDeg', message: msg`A square throat turns 90° at most` }];
  }
  if (type === 'roundElbow' && isShorter(radiusIn, widthIn / 2)) {
    const message: SizeMessage = locale =>
      msg`Must be at least ${{ minimum: formatLength(widthIn / 2, locale) }}, half the diameter`;
    return [{ key: 'radiusIn', message }];
  }
  if (collarIn !== null && lengthIn !== null && collarIn >= lengthIn) {
    return [{ key: 'collarIn', message: msg`Must be under the length, which includes it` }];
  }
  if (drainSide) {
    return validateDrain(fitting);
  }
  return type === 'tee' ? validateBranch(fitting) : [];
}

/** Cross-field rules run only when every field is valid by itself. */
export function validateFitting(fitting: Fitting): FittingError[] {
  const fieldErrors = [...validateOptions(fitting), ...validateNumbers(fitting)];
  return fieldErrors.length > 0 ? fieldErrors : validateGeometry(resolveFitting(fitting));
}

/** For `FormDefinition.problems`. */
export const findFittingProblems = (order: FittingOrder): FieldProblem[] =>
  listFilledFittings(order).flatMap(({ fitting, index }) =>
    validateFitting(fitting).map(({ key, message }) => ({
      path: `fittings.${index}.${key}`,
      message: bindLengthUnit(message, getLengthUnit(order)),
    })),
  );
