import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsSingleColumn } from '../fontScale';

interface CellsProps {
  /** In points. */
  columnGap?: number;
  children: ReactNode;
}

/** Fields or cards side by side. Give each `grow` and a `basis-…`. Large text stacks them. */
export function Cells({ columnGap = 8, children }: CellsProps): ReactElement {
  const { width } = useWindowDimensions();
  // A gap as wide as the window wraps after every child. A column would read `basis` as a height.
  const style = { columnGap: useIsSingleColumn() ? width : columnGap };
  return (
    <View className="flex-row flex-wrap gap-y-3" style={style}>
      {children}
    </View>
  );
}
