import type { ReactElement } from 'react';
import { DateBox, type DateBoxProps } from './DateBox';
import { useBoundField } from '../fields/fieldHooks';

type DateFieldProps = Omit<DateBoxProps, 'value' | 'onChange'> & { name: string };

/** Holds a local calendar day. */
export function DateField({ name, ...box }: DateFieldProps): ReactElement {
  const { value, set, error } = useBoundField<string | null>(name);
  return <DateBox {...box} value={value} error={error} onChange={set} />;
}
