import { useMemo } from 'react';
import type { Message } from '../../domain/locale';
import { useLocale } from '../../hooks';
import type { Choice } from './OptionMenu';

/** Translates a table of labels by value into choices, in its order. */
export function useChoices<Value extends string>(labels: Record<Value, Message>): Choice<Value>[] {
  const { t } = useLocale();
  return useMemo(
    () => (Object.keys(labels) as Value[]).map(value => ({ value, label: t(labels[value]) })),
    [labels, t],
  );
}
