import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useBoundField, useFocusRequest } from '../../../../components';
import type { FormEdits } from '../../../../domain/entities/FieldForm';
import { useMarkHistory, type InkMark, type MarkHistory } from '../../../ink';
import type { OrderData } from '../domain/OrderData';
import { useSketchThumbnail } from './useSketchThumbnail';

export type OrderTab = 'lines' | 'sketch' | 'fittings';

interface OrderSectionModel {
  activeTab: OrderTab;
  /** Held here, so that a Clear can still be undone after a visit to another tab. */
  sketchHistory: MarkHistory;
  selectTab(tab: OrderTab): void;
}

export function useOrderSection(): OrderSectionModel {
  const [activeTab, selectTab] = useState<OrderTab>('lines');
  useFocusRequest(['data.lines'], () => selectTab('lines'));
  useFocusRequest(['data.fittings'], () => selectTab('fittings'));

  const { setValue } = useFormContext<FormEdits<OrderData>>();
  const marksField = useBoundField<InkMark[]>('data.sketchStrokes');
  const sketchHistory = useMarkHistory(marksField.value, marks => {
    marksField.set(marks);
    setValue('data.sketchUri', null);
  });
  useSketchThumbnail(activeTab === 'sketch');

  return { activeTab, sketchHistory, selectTab };
}
