import { get } from 'react-hook-form';
import { useEditorScope } from '../../../../components';
import { joinParts } from '../../../../domain/services/text';
import type { WorkOrderForm } from '../domain/WorkOrderData';

/** "Item 1", or "Item 1 · WO-0004" on an invoice for several forms. A row's source never changes. */
export function useRowLabel(rowName: string, title: string): string {
  const form = useEditorScope().session.getState().form as WorkOrderForm;
  const sourceId: unknown = get(form, `${rowName}.sourceId`);
  return joinParts([title, form.data.sources.find(({ formId }) => formId === sourceId)?.number]);
}
