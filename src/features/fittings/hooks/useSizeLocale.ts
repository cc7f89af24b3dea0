import { useMemo } from 'react';
import { useFieldValue } from '../../../components';
import { useLocale } from '../../../hooks';
import { getLengthUnit } from '../domain/FittingOrder';
import type { SizeLocale } from '../domain/lengths';

/** The screens' locale, with the unit of the order that is open. */
export function useSizeLocale(): SizeLocale {
  const locale = useLocale();
  const isMetric: boolean = useFieldValue('data.isMetric');
  return useMemo(
    () => ({ ...locale, lengthUnit: getLengthUnit({ isMetric }) }),
    [isMetric, locale],
  );
}
