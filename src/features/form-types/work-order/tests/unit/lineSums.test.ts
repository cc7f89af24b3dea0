import { sumLines } from '../../domain/lineSums';

test.each([{ desc: 'Belt' }, { qty: 3 }, { rate: 7 }, { isUntaxed: true }])(
  'cached sums equal fresh sums after the edit %j',
  changes => {
    const lines = Array.from({ length: 40 }, () => ({ desc: '', qty: 2, unit: '', rate: 5 }));
    sumLines(lines);

    const editedLines = lines.map((line, index) => (index === 20 ? { ...line, ...changes } : line));

    expect(sumLines(editedLines)).toEqual(sumLines(editedLines.map(line => ({ ...line }))));
  },
);
