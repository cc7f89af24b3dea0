import { msg } from '@lingui/core/macro';
import type { FittingViews } from '../drawing/FittingView';
import { closePolygon, toRadians, type Vector } from '../drawing/geometry';
import { getTurnPoint } from '../elbowProfile';
import type { SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import { applyTurn, buildCurvedView, createRadiusNote, getDrawnAngle } from './elbowGeometry';
import { formatRadiusLabel } from './labelText';
import { createLengthClamp } from './proportions';

const maxDegPerGoreSeam = 22.5;

export function buildRoundElbowViews(fitting: ResolvedFitting, locale: SizeLocale): FittingViews {
  const { widthIn, radiusIn } = fitting;
  const throatIn = radiusIn - widthIn / 2;
  const clampLength = createLengthClamp([widthIn, throatIn]);
  const throat = clampLength(throatIn);
  const heel = throat + clampLength(widthIn);
  const sweepDeg = getDrawnAngle(fitting);

  // The two end gores are half gores, and every gore is tangent to the nominal arc.
  const seamCount = Math.ceil(sweepDeg / maxDegPerGoreSeam);
  const goreDeg = sweepDeg / seamCount;
  const seamAngles = Array.from({ length: seamCount }, (_, index) => (index + 0.5) * goreDeg);
  const getSeamPoint = (radius: number, turnDeg: number): Vector =>
    getTurnPoint(radius / Math.cos(toRadians(goreDeg / 2)), turnDeg);
  const traceEdge = (radius: number): Vector[] => [
    getTurnPoint(radius, 0),
    ...seamAngles.map(turnDeg => getSeamPoint(radius, turnDeg)),
    getTurnPoint(radius, sweepDeg),
  ];
  const radiusText = formatRadiusLabel(msg`Centre`, radiusIn, locale);
  const radiusNote = createRadiusNote(radiusText, (throat + heel) / 2, sweepDeg / 3, 'inside');
  const side = {
    ...buildCurvedView(fitting, throat, heel, heel, locale),
    title: locale.t(msg`SIDE`),
    outline: closePolygon([...traceEdge(heel), ...traceEdge(throat).reverse()]),
    seams: seamAngles.map(turnDeg => [getSeamPoint(throat, turnDeg), getSeamPoint(heel, turnDeg)]),
    leaderNotes: [{ ...radiusNote, clearance: (heel - throat) / 2 }],
  };
  return { main: applyTurn(side, fitting) };
}
