import type { ResolvedFitting } from '../resolveFitting';
import { computeTaper, getCentreShift } from '../taper';

const sampleCount = 64;

/** The integral of `getValue` from `start` to `end`, by the midpoint rule. */
function integrateFunction(
  start: number,
  end: number,
  getValue: (angle: number) => number,
): number {
  const step = (end - start) / sampleCount;
  let sum = 0;
  for (let index = 0; index < sampleCount; index++) {
    sum += getValue(start + (index + 0.5) * step);
  }
  return sum * step;
}

/** A cone's frustum, oblique if the reducer has a flat side. */
export function computeRoundReducerArea(fitting: ResolvedFitting, length: number): number {
  const [inletRadius, outletRadius] = [fitting.widthIn / 2, fitting.outWidthIn / 2];
  const eccentricity = getCentreShift(computeTaper(fitting, 'height'));
  return integrateFunction(
    0,
    2 * Math.PI,
    angle =>
      ((inletRadius + outletRadius) / 2) *
      Math.hypot(length, inletRadius - outletRadius - eccentricity * Math.cos(angle)),
  );
}

/** A flat triangle on each side, a quarter of an oblique cone from each corner, and the collar. */
export function computeSquareToRoundArea(fitting: ResolvedFitting, length: number): number {
  const { widthIn, heightIn, outWidthIn: diameter } = fitting;
  const collar = fitting.collarIn ?? 0;
  const rise = length - collar;
  const radius = diameter / 2;
  const centreX = getCentreShift(computeTaper(fitting, 'width'));
  const centreY = getCentreShift(computeTaper(fitting, 'height'));
  // The distances from the round end's centre to the planes of the sides.
  const xDistances = [widthIn / 2 - centreX, widthIn / 2 + centreX];
  const yDistances = [heightIn / 2 - centreY, heightIn / 2 + centreY];

  const areas = [
    ...xDistances.map(x => (heightIn / 2) * Math.hypot(rise, x - radius)),
    ...yDistances.map(y => (widthIn / 2) * Math.hypot(rise, y - radius)),
    ...xDistances.flatMap(x =>
      yDistances.map(y =>
        integrateFunction(
          0,
          Math.PI / 2,
          angle =>
            (radius / 2) * Math.hypot(rise, x * Math.cos(angle) + y * Math.sin(angle) - radius),
        ),
      ),
    ),
  ];
  return areas.reduce((sum, area) => sum + area, Math.PI * diameter * collar);
}

/** The branch wall that reaches down to a round run, less the opening that it covers. */
export function computeSaddleArea(runDiameter: number, branchDiameter: number): number {
  const runRadius = runDiameter / 2;
  const radius = Math.min(runDiameter, branchDiameter) / 2;
  return (
    4 *
    integrateFunction(0, Math.PI / 2, angle => {
      const runHeight = Math.sqrt(runRadius ** 2 - (radius * Math.sin(angle)) ** 2);
      return (
        radius * (runRadius - runHeight) - ((radius * Math.cos(angle)) ** 2 * runRadius) / runHeight
      );
    })
  );
}

/** The half cylinder that slopes across `lead` in `rise`, on the upstream side of a round tap. */
export const computeRoundRampArea = (diameter: number, lead: number, rise: number): number =>
  integrateFunction(
    -Math.PI / 2,
    Math.PI / 2,
    angle => (diameter / 2) * Math.hypot(rise, lead * Math.cos(angle)),
  );
