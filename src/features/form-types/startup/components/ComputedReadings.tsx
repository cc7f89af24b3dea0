import type { ReactNode } from 'react';
import { Txt, useDerivedFieldValue, useEditorScope } from '../../../../components';
import { formatFact } from '../../../../domain/locale';
import { useLocale } from '../../../../hooks';
import { computeReadings, formatComputedReadings } from '../domain/computedReadings';

/** The voltage imbalance and the temperature split, once their readings are entered. */
export function ComputedReadings(): ReactNode {
  const locale = useLocale();
  const { resolveText } = useEditorScope();
  const computed = useDerivedFieldValue(['data.readings'], computeReadings);

  return formatComputedReadings(computed, { locale, resolveText }).map(fact => (
    <Txt key={fact.label} variant="label" className="overflow-hidden rounded-xl bg-muted p-3">
      {formatFact(fact, locale)}
    </Txt>
  ));
}
