import { formNumber, pdfFileName } from '../../services/numbering';

test.each([
  [7, 'WO-0007'],
  [10_000, 'WO-10000'],
])('formats sequence %i as %s', (sequence, expected) => {
  expect(formNumber('WO-', sequence)).toBe(expected);
});

test.each([
  ['WO-0007', 0, 'WO-0007.pdf'],
  ['WO-0007', 2, 'WO-0007 Rev 2.pdf'],
  ['W/O #0007', 0, 'W-O -0007.pdf'],
  ['../0007', 0, '0007.pdf'],
])('names the PDF of %s, revision %i, %s', (number, revision, expected) => {
  expect(pdfFileName({ number, revision })).toBe(expected);
});
