import type { Drawing, DrawnPath } from '../../../domain/Drawing';
import type { Extent } from '../../../domain/Scene';
import { getDistance } from '../../../domain/services/math';
import { formatPathPoint, moveToward } from './geometry';
import { getInkMetrics, inkColours, parsePenPoints, type InkMark, type LineMark } from './InkMark';
import { strokePath } from './InkStroke';
import { layOutLabel } from './labelLayout';

/** A drawing surface. With a `gridSize` it is ruled, and straight lines snap to the grid. */
export interface InkSheet extends Extent {
  gridSize?: number;
}

const gridColour = '#cbd5e1';
const labelBackground = '#ffffff';

function buildGridPath({ width, height }: Extent, gridSize: number): DrawnPath {
  const commands: string[] = [];
  for (let x = 0; x <= width; x += gridSize) {
    commands.push(`M${x} 0V${height}`);
  }
  for (let y = 0; y <= height; y += gridSize) {
    commands.push(`M0 ${y}H${width}`);
  }
  return { d: commands.join(''), stroke: gridColour, width: 0.6 };
}

function formatArrowhead({ start, end }: LineMark, sheet: Extent): string {
  const length = Math.min(getInkMetrics(sheet).arrowheadLength, getDistance(start, end) / 2);
  const base = moveToward(end, start, length);
  const halfWidth = { x: (base.y - end.y) * 0.4, y: (end.x - base.x) * 0.4 };
  const corners = [
    end,
    { x: base.x + halfWidth.x, y: base.y + halfWidth.y },
    { x: base.x - halfWidth.x, y: base.y - halfWidth.y },
  ];
  return `M${corners.map(formatPathPoint).join('L')}Z`;
}

/** A label's path is the white box that keeps its text legible on any background. */
function buildMarkPath(mark: InkMark, sheet: Extent): DrawnPath {
  if (mark.kind === 'label') {
    const { x, y, width, height } = layOutLabel(mark, sheet).bounds;
    return { d: `M${x} ${y}h${width}v${height}h${-width}Z`, fill: labelBackground };
  }
  const pen = { colour: inkColours[mark.colour], width: getInkMetrics(sheet).strokeWidth };
  if (mark.kind === 'pen') {
    return strokePath({ ...pen, points: parsePenPoints(mark) });
  }
  const line = strokePath({ ...pen, points: [mark.start, mark.end] });
  return mark.kind === 'arrow'
    ? { ...line, d: line.d + formatArrowhead(mark, sheet), fill: pen.colour }
    : line;
}

/** Converts stored marks to the geometry that the screen and the PDF both draw. */
export function buildMarkDrawing(
  marks: InkMark[],
  sheet: InkSheet,
  getPath = buildMarkPath,
): Drawing {
  const gridPaths = sheet.gridSize ? [buildGridPath(sheet, sheet.gridSize)] : [];
  return {
    width: sheet.width,
    height: sheet.height,
    paths: [...gridPaths, ...marks.map(mark => getPath(mark, sheet))],
    labels: marks.flatMap(mark => (mark.kind === 'label' ? layOutLabel(mark, sheet).lines : [])),
  };
}

/** A `buildMarkDrawing` for an editor. A mark keeps its path and that path's `id` between calls. */
export function createDrawingBuilder(sheet: InkSheet): (marks: InkMark[]) => Drawing {
  const pathCache = new WeakMap<InkMark, DrawnPath>();
  let pathCount = 0;
  const getPath = (mark: InkMark): DrawnPath => {
    const path = pathCache.get(mark) ?? { ...buildMarkPath(mark, sheet), id: `mark${pathCount++}` };
    pathCache.set(mark, path);
    return path;
  };
  return marks => buildMarkDrawing(marks, sheet, getPath);
}
