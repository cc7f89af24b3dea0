import { useMemo, useState } from 'react';
import type { Drawing } from '../../../domain/Drawing';
import type { InkColour } from '../domain/InkMark';
import { createDrawingBuilder, type InkSheet } from '../domain/markDrawing';
import {
  applyTool,
  buildToolPreview,
  saveLabel,
  type IndexedLabel,
  type InkTool,
  type Trail,
} from '../domain/tools';
import type { MarkHistory } from './useMarkHistory';

export interface DrawingEditorModel {
  drawing: Drawing;
  tool: InkTool;
  colour: InkColour;
  /** The label whose text is being typed. */
  labelToEdit: IndexedLabel | undefined;
  selectTool(tool: InkTool): void;
  selectColour(colour: InkColour): void;
  buildPreview(trail: Trail): Drawing;
  applyTrail(trail: Trail): void;
  submitLabel(text: string): void;
}

export function useDrawingEditor(
  { marks, commitMarks }: MarkHistory,
  { width, height, gridSize }: InkSheet,
  initialTool: InkTool,
  initialColour: InkColour,
): DrawingEditorModel {
  const [tool, setTool] = useState(initialTool);
  const [colour, setColour] = useState(initialColour);
  const [labelToEdit, setLabelToEdit] = useState<IndexedLabel>();
  const sheet = useMemo(() => ({ width, height, gridSize }), [gridSize, height, width]);
  const buildDrawing = useMemo(() => createDrawingBuilder(sheet), [sheet]);
  const drawing = useMemo(() => buildDrawing(marks), [buildDrawing, marks]);
  const context = { tool, colour, sheet, marks };

  return {
    drawing,
    tool,
    colour,
    labelToEdit,
    selectTool: setTool,
    selectColour: nextColour => {
      setColour(nextColour);
      if (tool === 'eraser') {
        setTool('pen');
      }
    },
    buildPreview: trail => buildToolPreview(trail, context),
    applyTrail: trail => {
      const result = applyTool(trail, context);
      if ('marks' in result) {
        commitMarks(result.marks);
      } else {
        setLabelToEdit(result.labelToEdit);
      }
    },
    submitLabel: text => {
      if (labelToEdit) {
        commitMarks(saveLabel(marks, { ...labelToEdit, label: { ...labelToEdit.label, text } }));
      }
      setLabelToEdit(undefined);
    },
  };
}
