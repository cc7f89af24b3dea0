import { byteLength } from '../../../../domain/limits';
import { textWidth } from '../../../../domain/services/textWidth';
import { listSegments, measureDistanceToSegment } from '../../domain/geometry';
import { createPenMark, getInkMetrics, inkMarksSchema, parsePenPoints } from '../../domain/InkMark';
import { buildMarkDrawing, createDrawingBuilder } from '../../domain/markDrawing';
import { generateFingerTrails } from '../fingerTrails';

const sheet = { width: 360, height: 440 };
const createSketch = strokeCount =>
  generateFingerTrails(strokeCount).map(trail => createPenMark(trail, 'black', sheet));

describe('storage', () => {
  test('a 100-stroke sketch stores in under 40 kB', () => {
    expect(byteLength(JSON.stringify(createSketch(100)))).toBeLessThan(40_000);
  });

  test('a stored stroke is within half a stroke width of every touch point', () => {
    const errors = generateFingerTrails(12).flatMap(trail => {
      const segments = listSegments(parsePenPoints(createPenMark(trail, 'black', sheet)));
      return trail.map(point =>
        Math.min(...segments.map(segment => measureDistanceToSegment(point, segment))),
      );
    });
    expect(Math.max(...errors)).toBeLessThan(getInkMetrics(sheet).strokeWidth / 2);
  });

  test('marks survive a JSON round trip through the schema', () => {
    const marks = createSketch(8);
    expect(inkMarksSchema.parse(JSON.parse(JSON.stringify(marks)))).toEqual(marks);
  });

  test.each(['', '10', '10,20 30', 'NaN,4'])('the schema rejects the point list "%s"', points => {
    expect(inkMarksSchema.safeParse([{ kind: 'pen', colour: 'red', points }]).success).toBe(false);
  });
});

describe('buildMarkDrawing', () => {
  test('draws a grid line every gridSize units', () => {
    expect(buildMarkDrawing([], { width: 40, height: 20, gridSize: 20 }).paths).toMatchObject([
      { d: 'M0 0V20M20 0V20M40 0V20M0 0H40M0 20H40' },
    ]);
  });

  test('keeps a right-angle corner between long sides sharp', () => {
    const corner = { kind: 'pen', colour: 'black', points: '0,0 200,0 200,200' };
    expect(buildMarkDrawing([corner], sheet).paths[0].d).toContain('L196.5 0Q200 0 200 3.5');
  });

  test('puts the arrowhead at the end point', () => {
    const arrow = { kind: 'arrow', colour: 'red', start: { x: 0, y: 50 }, end: { x: 100, y: 50 } };
    expect(buildMarkDrawing([arrow], sheet).paths[0].d).toContain('M100 50L84 56.4L84 43.6Z');
  });

  test('scales the stroke width with the sheet', () => {
    const getStrokeWidth = size => buildMarkDrawing(createSketch(1), size).paths[0].width;
    expect(getStrokeWidth({ width: 1440, height: 1760 })).toBe(4 * getStrokeWidth(sheet));
  });

  test.each([
    { x: 0, y: 0 },
    { x: 360, y: 440 },
  ])('keeps all of a long label at $x,$y on the sheet', centre => {
    const text = 'Field measure before cutting, flange out on all four sides, 23 5/8 clear';
    const { labels } = buildMarkDrawing([{ kind: 'label', colour: 'red', centre, text }], sheet);

    expect(labels.map(line => line.text).join(' ')).toBe(text);
    for (const line of labels) {
      expect(Math.min(line.x, line.y)).toBeGreaterThan(0);
      expect(line.x + textWidth(line.text, line.size, line.bold)).toBeLessThan(sheet.width);
      expect(line.y + line.size).toBeLessThan(sheet.height);
    }
  });
});

test('a mark keeps its path when an earlier mark is erased', () => {
  const buildDrawing = createDrawingBuilder({ width: 360, height: 440 });
  const marks = ['0,0 9,9', '20,0 29,9'].map(points => ({ kind: 'pen', colour: 'red', points }));
  const [, secondPath] = buildDrawing(marks).paths;

  expect(buildDrawing(marks.slice(1)).paths[0]).toBe(secondPath);
});
