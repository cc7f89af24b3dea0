import fc from 'fast-check';
import { describeConstruction } from '../../domain/constructionNotes';
import { drawFitting } from '../../domain/drawing/drawFitting';
import { createFitting } from '../../domain/Fitting';
import { createValidFittingArbitrary } from '../fittingArbitraries';
import { listOutlines, measureEdgeDrops } from '../outlines';
import { inchLocale, millimetreLocale } from '../sizeLocales';

/** The true moves of [left, right] or [top, bottom]. Positive is right or down. */
function listStatedMoves(alignment, shift, distance, reduction) {
  if (alignment !== 'measured') {
    const firstMove =
      { centred: reduction / 2, right: reduction, bottom: reduction }[alignment] ?? 0;
    return [firstMove, firstMove - reduction];
  }
  const move = /(Right|Down)$/.test(shift) ? distance : -distance;
  return /^(left|top)/.test(shift) ? [move, move - reduction] : [move + reduction, move];
}

const toSigns = values => values.map(value => (Math.abs(value) < 1e-9 ? 0 : Math.sign(value)));

/** The ends of the throat and the inlet end of the heel, by their order in an elbow's outline. */
function findElbowCorners(outline, { type, throat }) {
  if (throat === 'square') {
    return { inletThroat: outline[1], inletHeel: outline[2], outletThroat: outline[5] };
  }
  const throatPointCount = type === 'roundElbow' ? (outline.length - 1) / 2 : 33;
  return {
    inletThroat: outline.at(-2),
    inletHeel: outline[0],
    outletThroat: outline.at(-1 - throatPointCount),
  };
}

describe.each([inchLocale, millimetreLocale])('in $lengthUnit', locale => {
  const sampleOutlines = type =>
    fc
      .sample(createValidFittingArbitrary(type), { seed: 17, numRuns: 60 })
      .map(fitting => ({ fitting, outlines: listOutlines(drawFitting(fitting, locale)) }));

  test.each(['transition', 'reducer', 'squareToRound'])(
    'each side of a %s is drawn moving as stated',
    type => {
      for (const { fitting, outlines } of sampleOutlines(type)) {
        const { shape, widthIn, outWidthIn } = fitting;
        const height = shape === 'round' ? widthIn : fitting.heightIn;
        const outHeight =
          shape === 'round' || type === 'squareToRound' ? outWidthIn : fitting.outHeightIn;
        const planMoves = listStatedMoves(
          fitting.horizontalAlignment,
          fitting.horizontalShift,
          fitting.horizontalShiftIn,
          widthIn - outWidthIn,
        );
        const elevationMoves = listStatedMoves(
          fitting.verticalAlignment,
          fitting.verticalShift,
          fitting.verticalShiftIn,
          height - outHeight,
        );
        const expected = shape === 'round' ? [elevationMoves] : [planMoves, elevationMoves];

        expect(outlines.map(measureEdgeDrops).map(toSigns)).toEqual(expected.map(toSigns));
      }
    },
  );

  test('an offset is drawn dropping only if it moves down or right', () => {
    for (const { fitting, outlines } of sampleOutlines('offset')) {
      const expected = ['down', 'right'].includes(fitting.offsetDirection) ? 1 : -1;

      expect(toSigns(measureEdgeDrops(outlines[0]))).toEqual([expected, expected]);
    }
  });

  test.each(['rectangularElbow', 'roundElbow'])(
    'a %s has its throat and outlet on the side of its turn',
    type => {
      for (const { fitting, outlines } of sampleOutlines(type)) {
        const { inletThroat, inletHeel, outletThroat } = findElbowCorners(outlines[0], fitting);
        const expected = fitting.turn === 'left' ? -1 : 1;

        expect(toSigns([inletThroat[0] - inletHeel[0], outletThroat[0] - inletThroat[0]])).toEqual([
          expected,
          expected,
        ]);
      }
    },
  );
});

test('an offset that drops 6 is drawn dropping, in elevation', () => {
  const fields = { widthIn: 24, heightIn: 12, offsetIn: 6, offsetDirection: 'down' };
  const drawing = drawFitting(createFitting('offset', fields), inchLocale);

  expect(toSigns(measureEdgeDrops(listOutlines(drawing)[0]))).toEqual([1, 1]);
  expect(drawing.labels.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['6 down', 'ELEVATION', '12 × 24']),
  );
});

describe('a reducing elbow', () => {
  const createElbow = fields => createFitting('rectangularElbow', { heightIn: 12, ...fields });
  const traceOutline = elbow => listOutlines(drawFitting(elbow, inchLocale))[0];

  test.each([
    [30, 10, 90],
    [10, 30, 90],
    [30, 24, 45],
    [30, 10, 135],
    [30, 10, 180],
    [200, 1, 90],
  ])(
    'from %d to %d through %d° stays within the lines of its ends',
    (widthIn, outWidthIn, angleDeg) => {
      const outline = traceOutline(createElbow({ widthIn, outWidthIn, angleDeg, radiusIn: 4 }));
      const angle = (angleDeg * Math.PI) / 180;
      const getOutletReach = ([x, y]) => -x * Math.cos(angle) - y * Math.sin(angle);
      const outletHeel = outline[(outline.length - 1) / 2 - 1];

      expect(Math.min(...outline.map(([x]) => x))).toBe(outline[0][0]);
      expect(Math.max(...outline.map(getOutletReach))).toBeCloseTo(getOutletReach(outletHeel), 1);
    },
  );

  test.each([
    [4, 'Square throat, straight heel', 0],
    [12, 'Square throat and heel', 45],
    [null, 'Square throat and heel', 45],
  ])(
    'from 24 to 12 through 45° with legs of %s is a "%s" that turns %d°',
    (leg, caption, heelTurnDeg) => {
      const elbow = createElbow({
        widthIn: 24,
        outWidthIn: 12,
        angleDeg: 45,
        throat: 'square',
        inletLegIn: leg,
        outletLegIn: leg,
      });
      const [inletHeel, corner, outletHeel] = traceOutline(elbow).slice(2);
      const getHeadingDeg = ([ax, ay], [bx, by]) => (Math.atan2(by - ay, bx - ax) * 180) / Math.PI;

      expect(describeConstruction(elbow, inchLocale)[0]).toContain(caption);
      expect(getHeadingDeg(corner, outletHeel) - getHeadingDeg(inletHeel, corner)).toBeCloseTo(
        heelTurnDeg,
        0,
      );
    },
  );
});
