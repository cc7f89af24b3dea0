import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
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
  'straightDuct',
  'roundPipe',
  'squareToRound',
  'shoeTap',
  'plenum',
  'drainPan',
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
  straightDuct: msg`Straight duct`,
  roundPipe: msg`Round pipe`,
  squareToRound: msg`Square to round`,
  shoeTap: msg`Shoe tap`,
  plenum: msg`Plenum`,
  drainPan: msg`Drain pan`,
};

/** A format 1 fitting lacks the fields that have a default. */
const optionalLengthSchema = numericInputSchema.default(null);

/** In inches, whichever unit the order shows. */
const inchFieldsSchema = z.object({
  /** The diameter of a round fitting. */
  widthIn: numericInputSchema,
  heightIn: numericInputSchema,
  /** Face to face. The lip of an end cap, the height of a shoe tap or the depth of a drain pan. */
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
  horizontalShiftIn: optionalLengthSchema,
  verticalShiftIn: optionalLengthSchema,
  collarIn: optionalLengthSchema,
  leadIn: optionalLengthSchema,
  flangeIn: optionalLengthSchema,
  hemIn: optionalLengthSchema,
  drainSizeIn: optionalLengthSchema,
  /** To the drain's centre: from the left corner of the front or back, or else from the front. */
  drainOffsetIn: optionalLengthSchema,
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
  /** 'left' and 'right' name the flat side, looking downstream. */
  horizontalAlignment: z.enum(['centred', 'left', 'right', 'measured']),
  verticalAlignment: z.enum(['centred', 'top', 'bottom', 'measured']),
  /** For a 'measured' alignment: the side that was measured, and the way that it moves. */
  horizontalShift: z
    .enum(['leftSideLeft', 'leftSideRight', 'rightSideLeft', 'rightSideRight'])
    .nullable()
    .default(null),
  verticalShift: z.enum(['topUp', 'topDown', 'bottomUp', 'bottomDown']).nullable().default(null),
  /** An elbow's turn, looking downstream. `null` is not stated. */
  turn: z.enum(['left', 'right']).nullable().default(null),
  /** The way that an offset's outlet moves. `null` is not stated. */
  offsetDirection: z.enum(['left', 'right', 'up', 'down']).nullable().default(null),
  /** The plane of an offset with no `offsetDirection`. */
  offsetAxis: z.enum(['width', 'height']),
  seam: z.enum(['snapLock', 'spiral']).nullable().default(null),
  cappedEnd: z.enum(['inlet', 'outlet', 'both']).nullable().default(null),
  /** `null` is a pan with no drain. */
  drainSide: z.enum(['front', 'back', 'left', 'right']).nullable().default(null),
  /** A blank gauge or end prints as "shop standard". */
  gauge: formTextSchema,
  inletEnd: formTextSchema,
  outletEnd: formTextSchema,
  branchEnd: formTextSchema,
  tag: z.string(),
  note: z.string(),
});
export type Fitting = z.infer<typeof fittingSchema>;

export type DuctShape = Fitting['shape'];
export type Direction = NonNullable<Fitting['offsetDirection']>;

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
    horizontalShiftIn: null,
    verticalShiftIn: null,
    collarIn: null,
    leadIn: null,
    flangeIn: null,
    hemIn: null,
    drainSizeIn: null,
    drainOffsetIn: null,
    angleDeg: type === 'rectangularElbow' || type === 'roundElbow' ? 90 : null,
    qty: 1,
    shape: ['roundElbow', 'reducer', 'roundPipe'].includes(type) ? 'round' : 'rectangular',
    throat: 'radius',
    hasVanes: false,
    horizontalAlignment: 'centred',
    verticalAlignment: 'centred',
    horizontalShift: null,
    verticalShift: null,
    turn: null,
    offsetDirection: null,
    offsetAxis: 'width',
    seam: null,
    cappedEnd: null,
    drainSide: null,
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

/** Whether the type may be rectangular or round. */
export const hasShapeChoice = (type: FittingType): boolean =>
  ['reducer', 'endCap', 'tee', 'shoeTap'].includes(type);

export const getOutletShape = ({ type, shape }: Pick<Fitting, 'type' | 'shape'>): DuctShape =>
  type === 'squareToRound' ? 'round' : shape;

export const isCapped = (
  { cappedEnd }: Pick<Fitting, 'cappedEnd'>,
  end: 'inlet' | 'outlet',
): boolean => cappedEnd === end || cappedEnd === 'both';

/** True if every field is blank or as it started. A blank fitting is neither validated nor printed. */
export function isBlankFitting(fitting: Fitting): boolean {
  const initial = createFitting(fitting.type);
  return (Object.keys(initial) as (keyof Fitting)[]).every(
    key => isBlankCell(fitting[key]) || equal(fitting[key], initial[key]),
  );
}

/** Whether the fitting holds a size, a quantity, a tag or a note, which its removal would lose. */
export const hasEnteredValues = (fitting: Fitting): boolean =>
  inchKeys.some(key => fitting[key] !== null) ||
  (fitting.qty ?? 1) !== 1 ||
  !isBlankCell(fitting.tag + fitting.note);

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
