import { useLayoutEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollBody, type EditorSectionProps } from '../../../../components';
import { FittingList, FittingOrderFields } from '../../../fittings';
import { useOrderSection } from '../hooks/useOrderSection';
import { OrderDetails } from './OrderDetails';
import { OrderLines } from './OrderLines';
import { OrderTabs } from './OrderTabs';
import { SketchCard } from './SketchCard';
import { SketchTab } from './SketchTab';

/** In a landscape window lower than this, in points, the bars would leave the sketch no room. */
const minHeightForBars = 480;

/** Only the first tab has the header fields, which would push the fittings off a small screen. */
export function OrderSection({ Page, onFullScreenChange }: EditorSectionProps): ReactElement {
  const { activeTab, counts, sketchHistory, selectTab } = useOrderSection();
  const { width, height } = useWindowDimensions();
  const isFullScreen = activeTab === 'sketch' && height < Math.min(width, minHeightForBars);
  useLayoutEffect(() => onFullScreenChange(isFullScreen), [isFullScreen, onFullScreenChange]);
  const tabs = <OrderTabs activeTab={activeTab} counts={counts} onSelect={selectTab} />;

  return (
    <>
      {!isFullScreen && tabs}
      {activeTab === 'lines' && (
        <Page>
          <OrderLines />
          {sketchHistory.marks.length > 0 && <SketchCard onPress={() => selectTab('sketch')} />}
          <OrderDetails />
        </Page>
      )}
      {activeTab === 'sketch' && (
        <SketchTab history={sketchHistory} toolbarHeader={isFullScreen && tabs} />
      )}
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
