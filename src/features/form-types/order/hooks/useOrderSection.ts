import { useState } from 'react';
import {
  useDerivedFieldValue,
  useFieldValue,
  useFieldWriter,
  useFocusRequest,
} from '../../../../components';
import { listFilledFittings, type Fitting } from '../../../fittings';
import { useMarkHistory, type InkMark, type MarkHistory } from '../../../ink';

import { listFilledLines, type OrderLine } from '../domain/OrderData';
import { useSketchThumbnail } from './useSketchThumbnail';

export type OrderTab = 'lines' | 'sketch' | 'fittings';

interface OrderSectionModel {
  activeTab: OrderTab;
  /** The items, sketches and fittings that print. */
  counts: Record<OrderTab, number>;
  /** Held here, so that a Clear can still be undone after a visit to another tab. */
  sketchHistory: MarkHistory;
  selectTab(tab: OrderTab): void;
}

export function useOrderSection(): OrderSectionModel {
  const lineCount = useDerivedFieldValue(
    ['data.lines'],
    (lines: OrderLine[]) => listFilledLines({ lines }).length,
  );
  const fittingCount = useDerivedFieldValue(
    ['data.fittings'],
    (fittings: Fitting[]) => listFilledFittings({ fittings }).length,
  );
  const sketchMarks = useFieldValue<InkMark[]>('data.sketchStrokes');
  const counts = {
    lines: lineCount,
    sketch: Math.min(1, sketchMarks.length),
    fittings: fittingCount,
  };
  // The first tab shows a sketch too, as a card.
  const [activeTab, selectTab] = useState<OrderTab>(
    lineCount === 0 && fittingCount > 0 ? 'fittings' : 'lines',
  );
  useFocusRequest(['data.lines', 'to'], () => selectTab('lines'));
  useFocusRequest(['data.fittings'], () => selectTab('fittings'));

  const writeFields = useFieldWriter();
  const sketchHistory = useMarkHistory(sketchMarks, marks =>
    writeFields({ 'data.sketchStrokes': marks, 'data.sketchUri': null }),
  );
  useSketchThumbnail(activeTab === 'sketch');

  return { activeTab, counts, sketchHistory, selectTab };
}
