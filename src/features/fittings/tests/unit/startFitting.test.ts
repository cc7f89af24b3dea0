import { createFitting } from '../../domain/Fitting';
import { createFittingOrder } from '../../domain/FittingOrder';
import { ductEndVocabulary } from '../../domain/shopOptions';
import { getShapeChanges, startFitting, startNextPiece } from '../../domain/startFitting';

const { tdc, raw, crimp, plain, coupling } = ductEndVocabulary.entries;
const blankOrder = createFittingOrder();
const order = createFittingOrder({
  defaultGauge: '24',
  defaultRectangularEnd: tdc,
  defaultRoundEnd: crimp,
});
const inlet = { widthIn: 24, heightIn: 12 };

describe('a new fitting', () => {
  test.each([
    ['tee', [tdc, tdc, tdc]],
    ['roundPipe', [plain, crimp, '']],
    ['squareToRound', [tdc, crimp, '']],
    ['drainPan', ['', '', '']],
  ])(
    'of type %s takes the order’s gauge and the ends for its shapes',
    (type, [inletEnd, outletEnd, branchEnd]) => {
      expect(startFitting(type, order)).toMatchObject({
        gauge: '24',
        inletEnd,
        outletEnd,
        branchEnd,
      });
    },
  );

  test('has no gauge or end unless the order sets one', () => {
    expect(startFitting('roundPipe', blankOrder)).toEqual(createFitting('roundPipe'));
  });

  test('takes the ends of its new shape', () => {
    expect(getShapeChanges(startFitting('reducer', order), 'rectangular', order)).toEqual({
      shape: 'rectangular',
      inletEnd: tdc,
      outletEnd: tdc,
    });
  });
});

describe('the next piece', () => {
  test.each([
    ['transition', { outWidthIn: 16, outHeightIn: 10 }, ['rectangular', 16, 10]],
    ['rectangularElbow', { outWidthIn: 16 }, ['rectangular', 16, 12]],
    ['tee', { outWidthIn: 8, outHeightIn: 8 }, ['rectangular', 24, 12]],
    ['squareToRound', { outWidthIn: 10 }, ['round', 10, null]],
    ['endCap', {}, ['rectangular', null, null]],
    ['plenum', { cappedEnd: 'outlet' }, ['rectangular', null, null]],
  ])('after a 24 × 12 %s with %j has the inlet %j', (type, fields, [shape, widthIn, heightIn]) => {
    const previous = createFitting(type, { ...inlet, ...fields });

    expect(startNextPiece('tee', previous, order)).toMatchObject({ shape, widthIn, heightIn });
  });

  test.each([
    [crimp, plain],
    [plain, crimp],
    [coupling, plain],
    ['crimp', plain],
    ['Van Stone', 'Van Stone'],
    ['', ''],
  ])('mates a round outlet of %j with %j', (outletEnd, expected) => {
    const previous = createFitting('roundPipe', { widthIn: 8, outletEnd });

    expect(startNextPiece('roundElbow', previous, blankOrder).inletEnd).toEqual(expected);
  });

  test('keeps the last gauge, and returns to the order’s end at its outlet', () => {
    const previous = createFitting('straightDuct', {
      ...inlet,
      gauge: '22',
      outletEnd: raw,
      tag: 'D1',
      qty: 3,
    });

    expect(startNextPiece('offset', previous, order)).toEqual(
      createFitting('offset', { ...inlet, gauge: '22', inletEnd: raw, outletEnd: tdc }),
    );
  });

  test('takes no size from an outlet of another shape', () => {
    expect(startNextPiece('roundPipe', createFitting('straightDuct', inlet), order)).toEqual(
      startFitting('roundPipe', order),
    );
  });
});
