import type { Fitting } from './Fitting';
import { formatInches } from './inches';
import { computeSteps, resolveFitting, type Alignment } from './resolveFitting';

const alignmentNames: Record<Alignment, string> = {
  centred: 'centred',
  left: 'flat left',
  right: 'flat right',
  top: 'flat on top',
  bottom: 'flat on bottom',
};

const sideNames = {
  Width: ['left side', 'right side'],
  Height: ['top', 'bottom'],
  Diameter: ['top', 'bottom'],
  Depth: ['top (cheek shown)', 'bottom'],
} as const;

/** "Width: flat left; left side steps in 0, right side 12". */
function describeSteps(
  dimension: keyof typeof sideNames,
  inletSize: number,
  outletSize: number,
  alignment: Alignment,
): string {
  if (inletSize === outletSize) {
    return `${dimension}: no change`;
  }
  const [firstSide, secondSide] = sideNames[dimension];
  const [firstStep, secondStep] = computeSteps(inletSize, outletSize, alignment).map(formatInches);
  const direction = outletSize < inletSize ? 'in' : 'out';
  return `${dimension}: ${alignmentNames[alignment]}; ${firstSide} steps ${direction} ${firstStep}, ${secondSide} ${secondStep}`;
}

/** Names the outlet or branch dimensions that were left blank, if any. */
function getDefaultedOutletSide({ shape, outWidthIn, outHeightIn }: Fitting): string | undefined {
  if (outWidthIn === null) {
    return shape === 'round' || outHeightIn === null ? 'size' : 'width';
  }
  return shape === 'rectangular' && outHeightIn === null ? 'height' : undefined;
}

function describeThroat(fitting: Fitting): string {
  if (fitting.throat === 'square') {
    return `Square throat and heel, ${fitting.hasVanes ? 'with' : 'no'} turning vanes`;
  }
  const { radiusIn, widthIn, outWidthIn } = resolveFitting(fitting);
  const inletHeel = formatInches(radiusIn + widthIn);
  const heel =
    widthIn === outWidthIn
      ? inletHeel
      : `blends from ${inletHeel} to ${formatInches(radiusIn + outWidthIn)}`;
  return `Throat radius ${formatInches(radiusIn)}, heel radius ${heel}`;
}

/** How a valid fitting is built, one line for each fact that its sizes do not state. */
export function listConstructionNotes(fitting: Fitting): string[] {
  const { widthIn, heightIn, outWidthIn, outHeightIn, radiusIn } = resolveFitting(fitting);
  const { type, shape, horizontalAlignment, verticalAlignment } = fitting;
  switch (type) {
    case 'rectangularElbow':
      return heightIn === outHeightIn
        ? [describeThroat(fitting)]
        : [
            describeThroat(fitting),
            describeSteps('Depth', heightIn, outHeightIn, verticalAlignment),
          ];
    case 'roundElbow':
      return [`Centreline radius ${formatInches(radiusIn)}, gores to shop standard`];
    case 'transition':
    case 'reducer':
      return shape === 'round'
        ? [describeSteps('Diameter', widthIn, outWidthIn, verticalAlignment)]
        : [
            describeSteps('Width', widthIn, outWidthIn, horizontalAlignment),
            describeSteps('Height', heightIn, outHeightIn, verticalAlignment),
          ];
    case 'offset':
      return [`Offset across the ${fitting.offsetAxis}, same edge to same edge`];
    case 'endCap':
      return [];
    case 'tee':
      return [`Branch at 90°, centred on the run’s ${shape === 'round' ? 'axis' : 'height'}`];
  }
}

/** One phrase for each blank dimension that `resolveFitting` gave a default. */
export function listAssumptions(fitting: Fitting): string[] {
  const { type, throat, radiusIn, offsetIn } = fitting;
  const outletSide = getDefaultedOutletSide(fitting);
  const assumptions: string[] = [];
  if (type === 'rectangularElbow' && outletSide) {
    assumptions.push(`outlet ${outletSide} as inlet`);
  }
  if (type === 'rectangularElbow' && throat === 'radius' && radiusIn === null) {
    assumptions.push('throat radius = width');
  }
  if (type === 'roundElbow' && radiusIn === null) {
    assumptions.push('centreline radius = 1.5 × diameter');
  }
  if (type === 'tee' && outletSide) {
    assumptions.push(`branch ${outletSide} as run`);
  }
  if (type === 'tee' && offsetIn === null) {
    assumptions.push('branch at middle of run');
  }
  return assumptions;
}
