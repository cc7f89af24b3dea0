import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { GlyphButton, Txt } from '../../../components';
import { countText } from '../../../domain/services/text';
import { PdfPage } from './PdfPage';

const mostZoom = 3;

/** The pages of a PDF file, as its recipient will see them. */
export function PdfViewer({ path, pages }: { path: string; pages: number }): ReactElement {
  const [width, setWidth] = useState(0);
  const [zoom, setZoom] = useState(1);
  return (
    <View className="flex-1 bg-muted" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView horizontal>
        <FlatList
          style={{ width: width * zoom }}
          data={Array.from({ length: pages }, (_, index) => index)}
          keyExtractor={index => `${path}#${index}`}
          renderItem={({ item }) => <PdfPage pdfPath={path} index={item} />}
          ListFooterComponent={<View className="h-3" />}
          initialNumToRender={2}
          maxToRenderPerBatch={1}
          windowSize={3}
        />
      </ScrollView>
      <View className="flex-row items-center border-t border-border bg-card pl-4 pr-2">
        <Txt variant="small" tone="muted" className="flex-1">
          {countText(pages, 'page')}
        </Txt>
        <GlyphButton
          name="Zoom out"
          icon={ZoomOut}
          disabled={zoom <= 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <GlyphButton
          name="Zoom in"
          icon={ZoomIn}
          disabled={zoom >= mostZoom}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
    </View>
  );
}
