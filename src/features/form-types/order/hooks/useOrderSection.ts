import { useState } from 'react';
import { useBoundField, useFieldWriter, useFocusRequest } from '../../../../components';
import { useMarkHistory, type InkMark, type MarkHistory } from '../../../ink';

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
  useFocusRequest(['data.lines', 'to'], () => selectTab('lines'));
  useFocusRequest(['data.fittings'], () => selectTab('fittings'));

  const writeFields = useFieldWriter();
  const sketchHistory = useMarkHistory(
    useBoundField<InkMark[]>('data.sketchStrokes').value,
    marks => writeFields({ 'data.sketchStrokes': marks, 'data.sketchUri': null }),
  );
  useSketchThumbnail(activeTab === 'sketch');

  return { activeTab, sketchHistory, selectTab };
}
