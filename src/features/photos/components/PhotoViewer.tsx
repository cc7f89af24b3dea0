import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PinnedTextScope, Txt } from '../../../components';
import { scaleToFit, type Extent } from '../../../domain/Scene';
import { useLocale } from '../../../hooks';
import { formatPhotoTimestamp, type FormPhoto } from '../domain/FormPhoto';
import { MarkedPhoto } from './MarkedPhoto';

/** Fits a photo and its marks to the available area, above its caption. */
export function PhotoViewer({ photo, title }: { photo: FormPhoto; title: string }): ReactElement {
  const timestamp = formatPhotoTimestamp(photo, useLocale());
  const [area, setArea] = useState<Extent>();
  return (
    <>
      <View className="flex-1" onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <View className="absolute inset-0 items-center justify-center">
          {area && <MarkedPhoto photo={photo} name={title} scale={scaleToFit(photo, area)} />}
        </View>
      </View>
      {timestamp ? (
        <PinnedTextScope>
          <Txt variant="small" tone="muted" className="px-4 pt-3 text-center">
            {timestamp}
          </Txt>
        </PinnedTextScope>
      ) : null}
      <Txt numberOfLines={3} className="min-h-12 px-4 py-3 text-center">
        {photo.caption}
      </Txt>
    </>
  );
}
