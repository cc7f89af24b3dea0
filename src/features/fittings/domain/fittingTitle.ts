import { z } from 'zod';
import type { Locale } from '../../../domain/locale';
import { fittingSchema, removeFittingText } from './Fitting';
import { getLengthUnit, listFilledFittings, type FittingOrder } from './FittingOrder';
import { summarizeFitting } from './fittingText';

const titleDataSchema = fittingSchema.extend({ isMetric: z.boolean().default(false) });

/** The first fitting, with its unit, as the `data` of a list title. */
export function getFittingTitleData(
  order: FittingOrder,
): z.infer<typeof titleDataSchema> | undefined {
  const [first] = listFilledFittings(order);
  return first && { ...removeFittingText(first.fitting), isMetric: order.isMetric };
}

/** For `FormDefinition.formatTitleData`. */
export function formatFittingTitleData(data: unknown, locale: Locale): string {
  const { data: fitting } = titleDataSchema.safeParse(data);
  return fitting
    ? summarizeFitting(fitting, { ...locale, lengthUnit: getLengthUnit(fitting) })
    : '';
}
