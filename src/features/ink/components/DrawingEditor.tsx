import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PinnedTextScope } from '../../../components';
import { scaleToFit, type Extent } from '../../../domain/Scene';
import type { InkColour } from '../domain/InkMark';
import type { InkSheet } from '../domain/markDrawing';
import type { InkTool } from '../domain/tools';
import { useDrawingEditor } from '../hooks/useDrawingEditor';
import type { MarkHistory } from '../hooks/useMarkHistory';
import { DrawingToolbar } from './DrawingToolbar';
import { InkSurface } from './InkSurface';
import { LabelSheet } from './LabelSheet';

const emptyExtent: Extent = { width: 0, height: 0 };
const minimumLandscapeWidth = 480;

interface DrawingEditorProps {
  /** The canvas's accessible name. */
  name: string;
  sheet: InkSheet;
  /** From `useMarkHistory(marks, onChange)`. */
  history: MarkHistory;
  /** Rendered under the marks, in a view of the sheet's size. Give it `flex-1`. */
  background?: ReactNode;
  /** Rendered above the toolbar. It brings its own horizontal padding of 12 pt. */
  toolbarHeader?: ReactNode;
  hasArrowTool?: boolean;
  initialTool?: InkTool;
  initialColour?: InkColour;
}

/** A canvas and its toolbar. It fills its parent, which must not scroll. */
export function DrawingEditor({
  name,
  sheet,
  history,
  background,
  toolbarHeader,
  hasArrowTool = false,
  initialTool = 'pen',
  initialColour = 'black',
}: DrawingEditorProps): ReactElement {
  const editor = useDrawingEditor(history, sheet, initialTool, initialColour);
  const [editorSize, setEditorSize] = useState(emptyExtent);
  const [canvasArea, setCanvasArea] = useState(emptyExtent);
  const isLandscape = editorSize.width > Math.max(editorSize.height, minimumLandscapeWidth);
  const canvasWidth = sheet.width * scaleToFit(sheet, canvasArea);

  return (
    <View
      className={`flex-1 gap-2 px-4 py-2 ${isLandscape ? 'flex-row' : 'flex-col'}`}
      onLayout={({ nativeEvent }) => setEditorSize(nativeEvent.layout)}
    >
      <View
        testID="canvas-area"
        className="flex-1"
        onLayout={({ nativeEvent }) => setCanvasArea(nativeEvent.layout)}
      >
        {canvasWidth > 0 && (
          <View className="absolute inset-0 items-center justify-center">
            <View className="border border-input bg-paper">
              <View className="absolute inset-0">{background}</View>
              <InkSurface
                name={name}
                drawing={editor.drawing}
                width={canvasWidth}
                buildPreview={editor.buildPreview}
                onTrailEnd={editor.applyTrail}
              />
            </View>
          </View>
        )}
      </View>
      <View className={`self-center ${isLandscape ? 'w-72' : 'w-full max-w-xl'}`}>
        {toolbarHeader ? <View className="-mx-3">{toolbarHeader}</View> : null}
        <PinnedTextScope>
          <DrawingToolbar editor={editor} history={history} hasArrowTool={hasArrowTool} />
        </PinnedTextScope>
      </View>
      {editor.labelToEdit && (
        <LabelSheet initialText={editor.labelToEdit.label.text} onSubmit={editor.submitLabel} />
      )}
    </View>
  );
}
