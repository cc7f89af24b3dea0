import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActionBar, ScrollBody } from '../../../components';
import { useWatchedFitting } from '../hooks/useWatchedFitting';
import { FabricationFields } from './FabricationFields';
import { FittingDiagram } from './FittingDiagram';
import { SizeFields } from './SizeFields';

/** In a shorter window, in points, a pinned footer would leave no room for the fields. */
const minHeightForPinnedFooter = 480;

interface FittingEditorProps {
  /** The field name of the fitting. */
  name: string;
  /** True from choosing the type until the editor first closes. */
  isNew: boolean;
  footer: ReactNode;
}

/**
 * The diagram is outside the scroll view and takes a share of the height that the keyboard leaves,
 * so it stays visible while typing. In landscape it is beside the fields.
 */
export function FittingEditor({ name, isNew, footer }: FittingEditorProps): ReactNode {
  const fitting = useWatchedFitting(name);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isFooterPinned = height >= minHeightForPinnedFooter;
  if (!fitting) {
    return null;
  }
  return (
    <>
      <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
        <View
          className={`border-border bg-card p-1 ${isLandscape ? 'w-[45%] border-r' : 'h-[45%] max-h-72 border-b'}`}
        >
          <FittingDiagram fitting={fitting} />
        </View>
        <View className="flex-1">
          <ScrollBody>
            <SizeFields name={name} isNew={isNew} fitting={fitting} />
            <FabricationFields name={name} fitting={fitting} />
            {!isFooterPinned && footer}
          </ScrollBody>
        </View>
      </View>
      {isFooterPinned && <ActionBar>{footer}</ActionBar>}
    </>
  );
}
