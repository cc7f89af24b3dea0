import {
  labelLeading,
  type Drawing,
  type DrawnLabel,
  type DrawnPath,
} from '../../../../domain/Drawing';
import type { Extent } from '../../../../domain/Scene';
import { textWidth } from '../../../../domain/services/textWidth';
import type { LineStyle, Polyline } from './FittingView';
import { labelFontSize, type PositionedLabel } from './positionLabels';
import { measureRendering, titleFontSize, translateRendering, type Rendering } from './renderViews';

export interface DrawingColours {
  /** The outline and the dimension text. */
  foreground: string;
  /** Dimension lines, centrelines and view titles. */
  annotation: string;
  airflow: string;
}

type PathStyle = Omit<DrawnPath, 'd'>;

/** In painting order. */
const listPathStyles = ({
  foreground,
  annotation,
  airflow,
}: DrawingColours): [LineStyle, PathStyle][] => [
  ['centreline', { stroke: annotation, width: 0.6, dash: [9, 2.5, 2, 2.5] }],
  ['dimension', { stroke: annotation, width: 0.6 }],
  ['arrowhead', { fill: annotation }],
  ['seam', { stroke: foreground, width: 0.8 }],
  ['outline', { stroke: foreground, width: 1.8, round: true }],
  ['airflow', { fill: airflow }],
];

const toPathData = ({ points }: Polyline): string =>
  `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;

/** One DrawnLabel for each line of text, centred in the label's bounds. */
function toDrawnLabels(
  { text, bounds }: PositionedLabel,
  font: Pick<DrawnLabel, 'size' | 'colour' | 'bold'>,
): DrawnLabel[] {
  return text.split('\n').map((line, index) => ({
    ...font,
    text: line,
    x: (bounds.left + bounds.right - textWidth(line, font.size, font.bold)) / 2,
    y: bounds.top + index * font.size * labelLeading,
  }));
}

/** Centres `rendering` in `frame` and applies line weights, fonts and colours. */
export function toDrawing(rendering: Rendering, frame: Extent, colours: DrawingColours): Drawing {
  const { left, top, right, bottom } = measureRendering(rendering);
  const { lines, labels, titles } = translateRendering(rendering, {
    x: (frame.width - left - right) / 2,
    y: (frame.height - top - bottom) / 2,
  });
  const paths = listPathStyles(colours).map(([style, pathStyle]) => ({
    ...pathStyle,
    d: lines
      .filter(line => line.style === style)
      .map(toPathData)
      .join(''),
  }));
  const labelFont = { size: labelFontSize, colour: colours.foreground };
  const titleFont = { size: titleFontSize, colour: colours.annotation, bold: true };
  return {
    ...frame,
    paths: paths.filter(({ d }) => d !== ''),
    labels: [
      ...labels.flatMap(label => toDrawnLabels(label, labelFont)),
      ...titles.flatMap(title => toDrawnLabels(title, titleFont)),
    ],
  };
}
