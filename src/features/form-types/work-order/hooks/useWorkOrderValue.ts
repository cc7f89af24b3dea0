import { useWatch } from 'react-hook-form';
import { useEditorScope } from '../../../../components';
import type { WorkOrderForm } from '../domain/WorkOrderData';

/**
 * Derives a value from the session's immutable form, and renders again when an edit changes that
 * value. react-hook-form only signals the edit.
 */
export function useWorkOrderValue<Value>(selectValue: (form: WorkOrderForm) => Value): Value {
  const { session } = useEditorScope();
  const computeValue = (): Value => selectValue(session.getState().form as WorkOrderForm);
  // The watched result is ignored, since it is not computed again when the locale changes.
  useWatch({ compute: computeValue });
  return computeValue();
}
