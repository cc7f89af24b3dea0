import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollBody } from '../../../components';
import { useWatchedFitting } from '../hooks/useWatchedFitting';
import { FabricationFields } from './FabricationFields';
import { FittingDiagram } from './FittingDiagram';
import { SizeFields } from './SizeFields';

interface FittingEditorProps {
  /** The react-hook-form path of the fitting. */
  name: string;
  /** True from choosing the type until the editor first closes. */
  isNew: boolean;
}

/**
 * The diagram is outside the scroll view and takes a share of the height that the keyboard leaves,
 * so it stays visible while typing. In landscape it is beside the fields.
 */
export function FittingEditor({ name, isNew }: FittingEditorProps): ReactNode {
  const fitting = useWatchedFitting(name);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  if (!fitting) {
    return null;
  }
  return (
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
        </ScrollBody>
      </View>
    </View>
  );
}
