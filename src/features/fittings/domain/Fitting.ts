import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { formTextSchema } from '../../../domain/entities/FormText';
import { getExactValue, numericInputSchema } from '../../../domain/entities/NumericInput';
import type { Message } from '../../../domain/locale';
import { isBlankCell } from '../../../domain/services/text';

export const fittingTypes = [
  'rectangularElbow',
  'roundElbow',
  'transition',
  'offset',
  'reducer',
  'endCap',
  'tee',
] as const;
export type FittingType = (typeof fittingTypes)[number];

export const fittingTypeNames: Record<FittingType, Message> = {
  rectangularElbow: msg`Rectangular elbow`,
  roundElbow: msg`Round elbow`,
  transition: msg`Transition`,
  offset: msg`Offset`,
  reducer: msg`Reducer`,
  endCap: msg`End cap`,
  tee: msg`Tee`,
};

const inchFieldsSchema = z.object({
  /** The diameter of a round fitting. */
  widthIn: numericInputSchema,
  heightIn: numericInputSchema,
  /** Face to face. The lip of an end cap. */
  lengthIn: numericInputSchema,
  /** The outlet size. The branch size of a tee. */
  outWidthIn: numericInputSchema,
  outHeightIn: numericInputSchema,
  /** Offset: same edge to same edge. Tee: inlet face to branch centreline. */
  offsetIn: numericInputSchema,
  /** Rectangular elbow: throat radius. Round elbow: centreline radius. */
  radiusIn: numericInputSchema,
  inletLegIn: numericInputSchema,
  outletLegIn: numericInputSchema,
  branchLengthIn: numericInputSchema,
});
export const inchKeys = inchFieldsSchema.keyof().options;
export type DimensionKey = (typeof inchKeys)[number] | 'angleDeg';

/** Every type stores every field. `listDimensionFields` selects the dimensions that apply. */
export const fittingSchema = inchFieldsSchema.extend({
  type: z.enum(fittingTypes),
  angleDeg: numericInputSchema,
  qty: numericInputSchema,
  shape: z.enum(['rectangular', 'round']),
  throat: z.enum(['radius', 'square']),
  hasVanes: z.boolean(),
  /** The flat side, looking downstream. */
  horizontalAlignment: z.enum(['centred', 'left', 'right']),
  verticalAlignment: z.enum(['centred', 'top', 'bottom']),
  offsetAxis: z.enum(['width', 'height']),
  /** A blank gauge or end prints as "shop standard". */
  gauge: formTextSchema,
  inletEnd: formTextSchema,
  outletEnd: formTextSchema,
  branchEnd: formTextSchema,
  tag: z.string(),
  note: z.string(),
});
export type Fitting = z.infer<typeof fittingSchema>;

export function createFitting(type: FittingType, overrides: Partial<Fitting> = {}): Fitting {
  return {
    type,
    widthIn: null,
    heightIn: null,
    lengthIn: null,
    outWidthIn: null,
    outHeightIn: null,
    offsetIn: null,
    radiusIn: null,
    inletLegIn: null,
    outletLegIn: null,
    branchLengthIn: null,
    angleDeg: type === 'rectangularElbow' || type === 'roundElbow' ? 90 : null,
    qty: 1,
    shape: type === 'roundElbow' || type === 'reducer' ? 'round' : 'rectangular',
    throat: 'radius',
    hasVanes: false,
    horizontalAlignment: 'centred',
    verticalAlignment: 'centred',
    offsetAxis: 'width',
    gauge: '',
    inletEnd: '',
    outletEnd: '',
    branchEnd: '',
    tag: '',
    note: '',
    ...overrides,
  };
}

const textKeys = ['gauge', 'inletEnd', 'outletEnd', 'branchEnd', 'tag', 'note'] as const;

/** True if no size and no text was entered. A blank fitting is neither validated nor printed. */
export const isBlankFitting = (fitting: Fitting): boolean =>
  inchKeys.every(key => fitting[key] === null) && textKeys.every(key => isBlankCell(fitting[key]));

/** Keeps the geometry alone, for a list row, whose size must stay bounded. */
export const removeFittingText = (fitting: Fitting): Fitting => ({
  ...fitting,
  ...Object.fromEntries(textKeys.map(key => [key, ''])),
  ...Object.fromEntries(
    ([...inchKeys, 'angleDeg', 'qty'] as const).map(key => [key, getExactValue(fitting[key])]),
  ),
});

/** The copy has no tag, because a tag identifies one part. */
export const copyFitting = (fitting: Fitting): Fitting => ({ ...fitting, tag: '' });
