import { labelLeading } from '../../../../domain/Drawing';
import { textWidth } from '../../../../domain/services/textWidth';
import {
  createAirflowArrow,
  renderAngularDimension,
  renderLeaderNote,
  renderLinearDimension,
} from './annotations';
import type { FittingView, FittingViews, LineStyle, Polyline } from './FittingView';
import {
  getBounds,
  listCorners,
  movePoint,
  scaleVector,
  type Bounds,
  type Vector,
} from './geometry';
import { positionLabels, type PositionedLabel } from './positionLabels';

export const titleFontSize = 9;
const titleGap = 3;
const viewGap = { below: 9, right: 20 };

/** Lines and text in drawing units, before they are centred in a frame and given colours. */
export interface Rendering {
  lines: Polyline[];
  labels: PositionedLabel[];
  titles: PositionedLabel[];
}

export const measureRendering = ({ lines, labels, titles }: Rendering): Bounds =>
  getBounds([
    ...lines.flatMap(({ points }) => points),
    ...[...labels, ...titles].flatMap(({ bounds }) => listCorners(bounds)),
  ]);

export function translateRendering(
  { lines, labels, titles }: Rendering,
  offset: Vector,
): Rendering {
  const translatePoints = (points: Vector[]): Vector[] =>
    points.map(point => movePoint(point, offset));
  const translateLabel = ({ text, bounds }: PositionedLabel): PositionedLabel => ({
    text,
    bounds: getBounds(translatePoints(listCorners(bounds))),
  });
  return {
    lines: lines.map(({ style, points }) => ({ style, points: translatePoints(points) })),
    labels: labels.map(translateLabel),
    titles: titles.map(translateLabel),
  };
}

const scaleLines = (style: LineStyle, lines: Vector[][], scale: number): Polyline[] =>
  lines.map(points => ({ style, points: points.map(point => scaleVector(point, scale)) }));

/** The part itself, without annotations. */
export const renderPart = ({ outline, seams = [] }: FittingView, scale: number): Polyline[] => [
  ...scaleLines('outline', [outline], scale),
  ...scaleLines('seam', seams, scale),
];

function renderView(view: FittingView, scale: number): Rendering {
  const { title, airflow, angle, leaderNotes = [] } = view;
  // Leader notes come first, because a leader needs a clear path to its target.
  const annotations = [
    ...leaderNotes.map(note => renderLeaderNote(note, scale)),
    ...view.dimensions.map(dimension => renderLinearDimension(dimension, scale)),
    ...(angle ? [renderAngularDimension(angle, scale)] : []),
  ];
  const lines = [
    ...renderPart(view, scale),
    ...scaleLines('centreline', view.centrelines, scale),
    ...(airflow
      ? [createAirflowArrow(scaleVector(airflow.position, scale), airflow.direction)]
      : []),
    ...annotations.flatMap(annotation => annotation.lines),
  ];
  const requests = annotations.map(({ label }) => label);
  const { labels, leaders } = positionLabels(requests, lines);

  const part = getBounds(view.outline);
  const centreX = ((part.left + part.right) / 2) * scale;
  const halfWidth = textWidth(title, titleFontSize, true) / 2;
  const top = measureRendering({ lines, labels, titles: [] }).bottom + titleGap;
  const bottom = top + titleFontSize * labelLeading;
  const bounds = { left: centreX - halfWidth, top, right: centreX + halfWidth, bottom };
  return { lines: [...lines, ...leaders], labels, titles: [{ text: title, bounds }] };
}

/** Renders the views at `scale` drawing units per model unit, aligned and not overlapping. */
export function renderViews({ main, secondary }: FittingViews, scale: number): Rendering {
  const first = renderView(main, scale);
  if (!secondary) {
    return first;
  }
  const unpositioned = renderView(secondary.view, scale);
  const firstBounds = measureRendering(first);
  const secondBounds = measureRendering(unpositioned);
  const second = translateRendering(
    unpositioned,
    secondary.position === 'below'
      ? { x: 0, y: firstBounds.bottom + viewGap.below - secondBounds.top }
      : { x: firstBounds.right + viewGap.right - secondBounds.left, y: 0 },
  );
  return {
    lines: [...first.lines, ...second.lines],
    labels: [...first.labels, ...second.labels],
    titles: [...first.titles, ...second.titles],
  };
}
