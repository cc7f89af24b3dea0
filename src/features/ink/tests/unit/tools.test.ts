import { parsePenPoints } from '../../domain/InkMark';
import { applyTool, buildToolPreview, saveLabel } from '../../domain/tools';

const gridSheet = { width: 360, height: 440, gridSize: 20 };
const plainSheet = { width: 360, height: 440 };

const parseTrail = points => parsePenPoints({ points });
const applyTouch = (tool, points, marks = [], sheet = gridSheet) =>
  applyTool(parseTrail(points), { tool, colour: 'red', sheet, marks });

const stroke = { kind: 'pen', colour: 'blue', points: '20,100 220,100' };
const line = { kind: 'line', colour: 'black', start: { x: 20, y: 100 }, end: { x: 220, y: 100 } };
const label = { kind: 'label', colour: 'black', centre: { x: 120, y: 100 }, text: '23 5/8"' };

describe('pen', () => {
  test('adds a simplified, rounded stroke in the selected colour', () => {
    expect(applyTouch('pen', '10.1,10.4 30,10.5 50.2,10.6 50.2,40.9').marks).toEqual([
      { kind: 'pen', colour: 'red', points: '10,10.5 50,10.5 50,41' },
    ]);
  });

  test('adds a dot for a tap', () => {
    expect(applyTouch('pen', '10,10').marks).toMatchObject([{ points: '10,10' }]);
  });
});

describe('line', () => {
  test('joins the grid intersections nearest to the ends of the touch', () => {
    expect(applyTouch('line', '23,38 90,200 151,44').marks).toEqual([
      { kind: 'line', colour: 'red', start: { x: 20, y: 40 }, end: { x: 160, y: 40 } },
    ]);
  });

  test('does not snap on a sheet without a grid', () => {
    expect(applyTouch('line', '23,38 151,44', [], plainSheet).marks).toMatchObject([
      { start: { x: 23, y: 38 }, end: { x: 151, y: 44 } },
    ]);
  });

  test('adds nothing when both ends snap to one intersection', () => {
    expect(applyTouch('line', '33,33 47,47').marks).toEqual([]);
  });
});

describe('arrow', () => {
  test('ends where the finger lifts', () => {
    expect(applyTouch('arrow', '23,38 151,44', [], plainSheet).marks).toMatchObject([
      { kind: 'arrow', end: { x: 151, y: 44 } },
    ]);
  });

  test('adds nothing for a tap', () => {
    expect(applyTouch('arrow', '23,38 25,39', [], plainSheet).marks).toEqual([]);
  });
});

describe('eraser', () => {
  test.each([stroke, line])('cuts a gap in a $kind mark and keeps both ends', mark => {
    expect(applyTouch('eraser', '120,40 120,160', [mark]).marks).toEqual([
      { kind: 'pen', colour: mark.colour, points: '20,100 107,100' },
      { kind: 'pen', colour: mark.colour, points: '133,100 220,100' },
    ]);
  });

  test('removes a stroke that it covers', () => {
    expect(applyTouch('eraser', '15,104 225,97', [stroke]).marks).toEqual([]);
  });

  test('removes a dot', () => {
    expect(applyTouch('eraser', '52,52', [{ ...stroke, points: '50,50' }]).marks).toEqual([]);
  });

  test.each([{ ...line, kind: 'arrow' }, label])(
    'removes the whole $kind that it touches',
    mark => {
      expect(applyTouch('eraser', '120,100', [mark]).marks).toEqual([]);
    },
  );

  test('leaves marks outside its radius unchanged', () => {
    const marks = [stroke, line, label];
    expect(applyTouch('eraser', '20,120 220,120', marks).marks).toEqual(marks);
  });
});

describe('label', () => {
  test('a tap on empty space starts a label there', () => {
    expect(applyTouch('label', '200,300', [label]).labelToEdit).toEqual({
      index: 1,
      label: { kind: 'label', colour: 'red', centre: { x: 200, y: 300 }, text: '' },
    });
  });

  test('a tap on a label edits it', () => {
    expect(applyTouch('label', '125,102', [stroke, label]).labelToEdit).toEqual({
      index: 1,
      label,
    });
  });

  test('a drag from a label moves it', () => {
    expect(applyTouch('label', '125,102 165,202', [label]).marks).toEqual([
      { ...label, centre: { x: 160, y: 200 } },
    ]);
  });

  test('blank text removes the label', () => {
    expect(saveLabel([label, stroke], { index: 0, label: { ...label, text: ' ' } })).toEqual([
      stroke,
    ]);
  });
});

test.each(['pen', 'line', 'arrow', 'eraser'])(
  'the %s preview omits the grid and the finished marks',
  tool => {
    const context = { tool, colour: 'red', sheet: gridSheet, marks: [stroke, line, label] };
    expect(buildToolPreview(parseTrail('20,20 80,80'), context).paths).toHaveLength(1);
  },
);
