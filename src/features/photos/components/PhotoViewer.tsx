import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../../components';
import { scaleToFit, type Extent } from '../../../domain/Scene';
import type { FormPhoto } from '../domain/FormPhoto';
import { MarkedPhoto } from './MarkedPhoto';

/** Fits a photo and its marks to the available area, above its caption. */
export function PhotoViewer({ photo, title }: { photo: FormPhoto; title: string }): ReactElement {
  const [area, setArea] = useState<Extent>();
  return (
    <>
      <View className="flex-1" onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <View className="absolute inset-0 items-center justify-center">
          {area && <MarkedPhoto photo={photo} name={title} scale={scaleToFit(photo, area)} />}
        </View>
      </View>
      <Txt numberOfLines={3} className="min-h-12 px-4 py-3 text-center">
        {photo.caption}
      </Txt>
    </>
  );
}
