import type { Drawing } from '../../../domain/Drawing';
import { getDistance } from '../../../domain/services/math';
import { oneLine } from '../../../domain/services/text';
import { eraseMarks } from './eraser';
import { isPointNearRectangle, type InkPoint, type Segment } from './geometry';
import {
  createPenMark,
  getInkMetrics,
  roundPoint,
  type InkColour,
  type InkMark,
  type LabelMark,
} from './InkMark';
import { strokePath } from './InkStroke';
import { layOutLabel } from './labelLayout';
import { buildMarkDrawing, type InkSheet } from './markDrawing';

export type InkTool = 'pen' | 'line' | 'arrow' | 'label' | 'eraser';

/** The points of one touch, from finger down to finger up, in sheet coordinates. */
export type Trail = [InkPoint, ...InkPoint[]];

export interface ToolContext {
  tool: InkTool;
  colour: InkColour;
  sheet: InkSheet;
  marks: InkMark[];
}

/** A label and its index in the marks. A new label's index is the mark count. */
export interface IndexedLabel {
  index: number;
  label: LabelMark;
}

/** Either the changed marks, or a label whose text the user must now type. */
export type ToolResult = { marks: InkMark[] } | { labelToEdit: IndexedLabel };

const eraserTrailColour = '#fbcfe8';

const getEndpoints = (trail: Trail): Segment => [trail[0], trail.at(-1) ?? trail[0]];

const isTap = (trail: Trail, sheet: InkSheet): boolean =>
  getDistance(...getEndpoints(trail)) < getInkMetrics(sheet).touchSlop;

function snapPoint(point: InkPoint, { gridSize, width, height }: InkSheet): InkPoint {
  if (!gridSize) {
    return roundPoint(point);
  }
  return {
    x: Math.min(width, Math.round(point.x / gridSize) * gridSize),
    y: Math.min(height, Math.round(point.y / gridSize) * gridSize),
  };
}

/** Returns the one mark that the pen, line or arrow tool draws, or none for a zero-length line. */
function drawMarks(trail: Trail, { tool, colour, sheet }: ToolContext): InkMark[] {
  if (tool !== 'line' && tool !== 'arrow') {
    return [createPenMark(trail, colour, sheet)];
  }
  const [first, last] = getEndpoints(trail);
  const start = snapPoint(first, sheet);
  const end = snapPoint(last, sheet);
  const isEmpty = isTap(trail, sheet) || getDistance(start, end) === 0;
  return isEmpty ? [] : [{ kind: tool, colour, start, end }];
}

/** Returns the topmost label under `point`. */
function findLabel(point: InkPoint, { marks, sheet }: ToolContext): IndexedLabel | undefined {
  const { touchSlop } = getInkMetrics(sheet);
  for (let index = marks.length - 1; index >= 0; index--) {
    const mark = marks[index];
    if (
      mark?.kind === 'label' &&
      isPointNearRectangle(point, layOutLabel(mark, sheet).bounds, touchSlop)
    ) {
      return { index, label: mark };
    }
  }
  return undefined;
}

function dragLabel(label: LabelMark, trail: Trail, sheet: InkSheet): LabelMark {
  const [start, end] = getEndpoints(trail);
  const { x, y, width, height } = layOutLabel(label, sheet).bounds;
  const centre = { x: x + width / 2 + end.x - start.x, y: y + height / 2 + end.y - start.y };
  return { ...label, centre: roundPoint(centre) };
}

/** A touch on empty space starts a label. On a label, a tap edits it and a drag moves it. */
function applyLabelTool(trail: Trail, context: ToolContext): ToolResult {
  const { marks, colour, sheet } = context;
  const [start, end] = getEndpoints(trail);
  const touched = findLabel(start, context);
  if (!touched) {
    const label: LabelMark = { kind: 'label', colour, centre: roundPoint(end), text: '' };
    return { labelToEdit: { index: marks.length, label } };
  }
  if (isTap(trail, sheet)) {
    return { labelToEdit: touched };
  }
  return { marks: saveLabel(marks, { ...touched, label: dragLabel(touched.label, trail, sheet) }) };
}

/** Writes `label` at `index`. A label with blank text is removed instead. */
export function saveLabel(marks: InkMark[], { index, label }: IndexedLabel): InkMark[] {
  const text = oneLine(label.text);
  const replacement = text ? [{ ...label, text }] : [];
  return [...marks.slice(0, index), ...replacement, ...marks.slice(index + 1)];
}

/** Applies a finished touch. */
export function applyTool(trail: Trail, context: ToolContext): ToolResult {
  switch (context.tool) {
    case 'label':
      return applyLabelTool(trail, context);
    case 'eraser':
      return { marks: eraseMarks(context.marks, trail, context.sheet) };
    default:
      return { marks: [...context.marks, ...drawMarks(trail, context)] };
  }
}

/** Builds the overlay for a touch in progress. It runs on every move, so it parses no stroke. */
export function buildToolPreview(trail: Trail, context: ToolContext): Drawing {
  const overlay = { width: context.sheet.width, height: context.sheet.height };
  switch (context.tool) {
    case 'label': {
      const touched = findLabel(trail[0], context);
      return buildMarkDrawing(touched ? [dragLabel(touched.label, trail, overlay)] : [], overlay);
    }
    case 'eraser': {
      const width = 2 * getInkMetrics(overlay).eraserRadius;
      const path = strokePath({ colour: eraserTrailColour, width, points: trail });
      return { ...overlay, paths: [path], labels: [] };
    }
    default:
      return buildMarkDrawing(drawMarks(trail, context), overlay);
  }
}
