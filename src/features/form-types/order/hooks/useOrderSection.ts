import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useBoundField, useFieldWriter, useFocusRequest } from '../../../../components';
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
  const lineCount = useWatch({
    name: 'data.lines',
    compute: (lines: OrderLine[]) => listFilledLines({ lines }).length,
  });
  const fittingCount = useWatch({
    name: 'data.fittings',
    compute: (fittings: Fitting[]) => listFilledFittings({ fittings }).length,
  });
  const sketchMarks = useBoundField<InkMark[]>('data.sketchStrokes').value;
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
