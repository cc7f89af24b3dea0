import fc from 'fast-check';
import { createFitting } from '../domain/Fitting';
import { validateFitting } from '../domain/fittingValidation';

const toSixteenths = maxInches =>
  fc.integer({ min: 1, max: maxInches * 16 }).map(count => count / 16);

/** 1/16 to 200 in: sixteenths, the bounds, and the longest text that the parser keeps. */
const inches = fc.oneof(
  toSixteenths(200),
  toSixteenths(36),
  fc.constantFrom(1 / 16, 1, 199 + 15 / 16, 200),
  fc.integer({ min: 62_500, max: 200_000_000 }).map(millionths => millionths / 1e6),
);
const optionalInches = fc.option(inches, { freq: 4 });
const degrees = fc.oneof(
  fc.constantFrom(1, 45, 90, 180),
  fc.integer({ min: 100, max: 18_000 }).map(hundredths => hundredths / 100),
);
const shape = fc.constantFrom('rectangular', 'round');
const verticalAlignment = fc.constantFrom('centred', 'top', 'bottom');

const inlet = { widthIn: inches, heightIn: inches };
const optionalOutlet = { outWidthIn: optionalInches, outHeightIn: optionalInches };
const taper = {
  ...inlet,
  outWidthIn: inches,
  outHeightIn: inches,
  lengthIn: optionalInches,
  horizontalAlignment: fc.constantFrom('centred', 'left', 'right'),
  verticalAlignment,
};

const measurableTaper = {
  ...taper,
  horizontalAlignment: fc.constantFrom('centred', 'left', 'right', 'measured', 'measured'),
  verticalAlignment: fc.constantFrom('centred', 'top', 'bottom', 'measured', 'measured'),
  horizontalShift: fc.constantFrom(
    'leftSideLeft',
    'leftSideRight',
    'rightSideLeft',
    'rightSideRight',
  ),
  verticalShift: fc.constantFrom('topUp', 'topDown', 'bottomUp', 'bottomDown'),
  horizontalShiftIn: inches,
  verticalShiftIn: inches,
};
const straight = { ...inlet, lengthIn: optionalInches };
const turn = fc.constantFrom(null, 'left', 'right');

const fieldsByType = {
  rectangularElbow: {
    turn,
    ...inlet,
    ...optionalOutlet,
    angleDeg: degrees,
    throat: fc.constantFrom('radius', 'square'),
    hasVanes: fc.boolean(),
    radiusIn: optionalInches,
    inletLegIn: optionalInches,
    outletLegIn: optionalInches,
    verticalAlignment,
  },
  roundElbow: { widthIn: inches, angleDeg: degrees, radiusIn: optionalInches, turn },
  transition: measurableTaper,
  offset: {
    ...inlet,
    offsetIn: inches,
    lengthIn: optionalInches,
    offsetDirection: fc.constantFrom(null, 'left', 'right', 'up', 'down'),
    offsetAxis: fc.constantFrom('width', 'height'),
  },
  reducer: { ...taper, shape },
  endCap: { ...inlet, shape, lengthIn: optionalInches },
  tee: {
    ...inlet,
    ...optionalOutlet,
    shape,
    lengthIn: optionalInches,
    offsetIn: optionalInches,
    branchLengthIn: optionalInches,
  },
  straightDuct: straight,
  roundPipe: { ...straight, seam: fc.constantFrom(null, 'snapLock', 'spiral') },
  squareToRound: { ...measurableTaper, collarIn: optionalInches },
  shoeTap: { ...straight, shape, leadIn: optionalInches, flangeIn: optionalInches },
  plenum: { ...straight, cappedEnd: fc.constantFrom(null, 'inlet', 'outlet', 'both') },
  drainPan: {
    ...straight,
    hemIn: optionalInches,
    drainSide: fc.constantFrom(null, 'front', 'back', 'left', 'right'),
    drainSizeIn: inches,
    drainOffsetIn: optionalInches,
  },
};

export const createValidFittingArbitrary = type =>
  fc
    .record(fieldsByType[type])
    .map(fields => createFitting(type, fields))
    .filter(fitting => validateFitting(fitting).length === 0);
