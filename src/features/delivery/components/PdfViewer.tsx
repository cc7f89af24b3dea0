import { msg, plural } from '@lingui/core/macro';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { Animated, FlatList, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { GlyphButton, Txt } from '../../../components';
import { useLocale } from '../../../hooks';
import { maxZoom, minZoom, useViewerZoom } from '../hooks/useViewerZoom';
import { PdfPage } from './PdfPage';

/** Renders the `pages` pages of the PDF at `path`, with pinch and button zoom. */
export function PdfViewer({ path, pages }: { path: string; pages: number }): ReactElement {
  const { t } = useLocale();
  const [viewportWidth, setViewportWidth] = useState(0);
  const { zoom, applyZoom, pinchGesture, pinchStyle, horizontalProps, verticalProps } =
    useViewerZoom();
  const topLeft = { x: 0, y: 0 };
  return (
    <View className="flex-1 bg-muted">
      <GestureDetector gesture={pinchGesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View style={pinchStyle}>
            <ScrollView {...horizontalProps} horizontal scrollEventThrottle={16}>
              <FlatList
                {...verticalProps}
                tabIndex={0}
                style={{ width: viewportWidth * zoom }}
                data={Array.from({ length: pages }, (_, index) => index)}
                keyExtractor={index => `${path}#${index}`}
                renderItem={({ item }) => <PdfPage pdfPath={path} index={item} />}
                ListFooterComponent={<View className="h-3" />}
                initialNumToRender={2}
                maxToRenderPerBatch={1}
                windowSize={3}
              />
            </ScrollView>
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row items-center border-t border-border bg-card pl-4 pr-2">
        <Txt variant="small" tone="muted" className="flex-1">
          {t(msg`${plural(pages, { one: '# page', other: '# pages' })}`)}
        </Txt>
        <GlyphButton
          name={t(msg`Zoom out`)}
          icon={ZoomOut}
          disabled={zoom <= minZoom}
          onPress={() => applyZoom(zoom - 1, topLeft)}
        />
        <GlyphButton
          name={t(msg`Zoom in`)}
          icon={ZoomIn}
          disabled={zoom >= maxZoom}
          onPress={() => applyZoom(zoom + 1, topLeft)}
        />
      </View>
    </View>
  );
}
