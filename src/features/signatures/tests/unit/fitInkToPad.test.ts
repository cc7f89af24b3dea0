import { fitInkToPad } from '../../domain/signatureInk';

const portrait = { width: 300, height: 500 };
const landscape = { width: 700, height: 200 };

const createLine = (x1, y1, x2, y2) => ({
  points: [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ],
});

test('strokes do not move while the pad size is unchanged', () => {
  const strokes = [createLine(10, 400, 210, 450)];
  expect(fitInkToPad({ padSize: portrait, strokes }, { ...portrait })).toBe(strokes);
});

test('strokes that fit the rotated pad are centred at their own size', () => {
  const ink = { padSize: portrait, strokes: [createLine(10, 400, 210, 450)] };
  expect(fitInkToPad(ink, landscape)).toEqual([createLine(250, 75, 450, 125)]);
});

test('strokes wider than the rotated pad are scaled down in proportion', () => {
  const ink = { padSize: landscape, strokes: [createLine(50, 50, 650, 150)] };
  expect(fitInkToPad(ink, portrait)).toEqual([createLine(0, 225, 300, 275)]);
});

test('a stroke of zero height is scaled by its width', () => {
  const ink = { padSize: landscape, strokes: [createLine(50, 50, 650, 50)] };
  expect(fitInkToPad(ink, portrait)).toEqual([createLine(0, 250, 300, 250)]);
});
