import { useDerivedFieldValue } from '../../../../components';
import type { WorkOrderData, WorkOrderForm } from '../domain/WorkOrderData';

/** Derives a value from the open work order, and renders again when an edit changes that value. */
export function useWorkOrderValue<Value>(
  selectValue: (form: Pick<WorkOrderForm, 'data' | 'date'>) => Value,
): Value {
  return useDerivedFieldValue(['data', 'date'], (data: WorkOrderData, date: string) =>
    selectValue({ data, date }),
  );
}
