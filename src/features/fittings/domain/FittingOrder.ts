import { z } from 'zod';
import { formTextSchema } from '../../../domain/entities/FormText';
import type { LengthUnit } from '../../../domain/services/lengthUnits';
import { fittingSchema, isBlankFitting, type Fitting } from './Fitting';

/** The fittings of a form's data, and the fields that apply to all of them. */
export const fittingOrderSchema = z.object({
  fittings: z.array(fittingSchema),
  material: formTextSchema,
  liner: formTextSchema,
  pressureClass: formTextSchema.default(''),
  isMetric: z.boolean().default(false),
  /** The values that each new fitting starts with. */
  defaultGauge: formTextSchema.default(''),
  defaultRectangularEnd: formTextSchema.default(''),
  defaultRoundEnd: formTextSchema.default(''),
  /** False on an order from format 1, which therefore prints what its signer saw. */
  printsPieceList: z.boolean().default(false),
});
export type FittingOrder = z.infer<typeof fittingOrderSchema>;

/** For `FormDefinition.fieldKinds`. */
export const fittingOrderFieldKinds = {
  defaultGauge: 'tracking',
  defaultRectangularEnd: 'tracking',
  defaultRoundEnd: 'tracking',
  printsPieceList: 'printedTracking',
} as const;

export const createFittingOrder = (overrides: Partial<FittingOrder> = {}): FittingOrder => ({
  fittings: [],
  material: '',
  liner: '',
  pressureClass: '',
  isMetric: false,
  defaultGauge: '',
  defaultRectangularEnd: '',
  defaultRoundEnd: '',
  printsPieceList: true,
  ...overrides,
});

export const getLengthUnit = ({ isMetric }: Pick<FittingOrder, 'isMetric'>): LengthUnit =>
  isMetric ? 'millimetres' : 'inches';

/** The fittings that print, each with its index in the whole list. */
export const listFilledFittings = ({
  fittings,
}: Pick<FittingOrder, 'fittings'>): { fitting: Fitting; index: number }[] =>
  fittings.flatMap((fitting, index) => (isBlankFitting(fitting) ? [] : [{ fitting, index }]));
