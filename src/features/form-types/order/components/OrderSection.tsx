import type { ReactElement } from 'react';
import { ScrollBody, type EditorSectionProps } from '../../../../components';
import { FittingList, FittingOrderFields } from '../../../fittings';
import { useOrderSection } from '../hooks/useOrderSection';
import { OrderDetails } from './OrderDetails';
import { OrderLines } from './OrderLines';
import { OrderTabs } from './OrderTabs';
import { SketchCard } from './SketchCard';
import { SketchTab } from './SketchTab';

/** Only the first tab has the header fields, which would push the fittings off a small screen. */
export function OrderSection({ Page }: EditorSectionProps): ReactElement {
  const { activeTab, counts, sketchHistory, selectTab } = useOrderSection();
  return (
    <>
      <OrderTabs activeTab={activeTab} counts={counts} onSelect={selectTab} />
      {activeTab === 'lines' && (
        <Page>
          <OrderLines />
          {sketchHistory.marks.length > 0 && <SketchCard onPress={() => selectTab('sketch')} />}
          <OrderDetails />
        </Page>
      )}
      {activeTab === 'sketch' && <SketchTab history={sketchHistory} />}
      {activeTab === 'fittings' && (
        <ScrollBody>
          <FittingList name="data.fittings" />
          <FittingOrderFields />
          <OrderDetails />
        </ScrollBody>
      )}
    </>
  );
}
