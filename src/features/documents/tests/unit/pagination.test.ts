import fc from 'fast-check';
import { testLocale } from '../../../../../test/standIns/testLocale';
import { labelLeading } from '../../../../domain/Drawing';
import { blankCompany, letterheadOf } from '../../../../domain/entities/Company';
import { textWidth } from '../../../../domain/services/textWidth';
import { layOutPages } from '../../domain/layOutPages';
import { margin, papers } from '../../domain/pageStyle';

/** Label coordinates are rounded to 0.01 pt. */
const tolerance = 0.02;

function createHeading(text = 'Northline') {
  return {
    locale: testLocale,
    name: 'Work Order',
    number: 'WO-0001',
    date: 'Mar 10, 2027',
    letterhead: letterheadOf({ ...blankCompany, name: text, addressLines: [text], footer: text }),
    project: { name: text, jobNumber: '', siteAddress: '' },
    to: null,
    from: text,
    keyDetails: [],
  };
}

const createTable = rows => ({
  kind: 'table',
  title: 'Items',
  columns: [
    { heading: 'Description', weight: 3 },
    { heading: 'Amount', weight: 1, align: 'right' },
  ],
  rows,
});

const createSignatures = name => ({
  kind: 'signatures',
  title: 'Signature',
  boxes: [{ role: 'Customer', name, detail: '', signed: null }],
});

/** Each factory returns a block that prints `text` exactly once. */
const blockFactories = [
  text => ({ kind: 'notice', text }),
  text => ({ kind: 'text', title: 'Notes', text }),
  text => ({ kind: 'facts', facts: [{ label: 'Terms', value: text }] }),
  text => ({ kind: 'checklist', title: 'PPE', items: [{ label: text, ticked: true }] }),
  text => ({ kind: 'totals', rows: [{ label: text, value: '$1.00' }] }),
  text => createTable([[text, '$1.00']]),
  text => createTable([['Filter', text]]),
  text => ({
    kind: 'figures',
    title: 'Photos',
    perPage: 2,
    figures: [{ heading: 'Photo', caption: text, image: { path: 'a', width: 4, height: 3 } }],
  }),
  createSignatures,
];

const paperArbitrary = fc.constantFrom(papers.letter, papers.a4);

function createTextArbitrary(characterArbitrary) {
  const unit = fc.oneof(
    { arbitrary: characterArbitrary, weight: 8 },
    { arbitrary: fc.constantFrom(' ', ' ', '   ', '\t', '\n', '\r\n'), weight: 1 },
  );
  return fc
    .tuple(fc.string({ unit, maxLength: 40, size: 'max' }), fc.integer({ min: 1, max: 50 }))
    .map(([text, repeatCount]) => text.repeat(repeatCount));
}

const anyTextArbitrary = createTextArbitrary(
  fc.oneof(
    fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
);

const pagesArbitrary = fc
  .tuple(
    anyTextArbitrary,
    fc.array(fc.tuple(fc.constantFrom(...blockFactories), anyTextArbitrary), { maxLength: 6 }),
    paperArbitrary,
  )
  .map(([headingText, entries, paper]) =>
    layOutPages(
      createHeading(headingText),
      entries.map(([createBlock, text]) => createBlock(text)),
      paper,
    ),
  );

const getBounds = ({ text, x, y, size, bold }) => ({
  left: x,
  right: x + textWidth(text, size, bold),
  top: y,
  bottom: y + size * labelLeading,
});

const hasOverlap = (first, second) =>
  Math.min(first.right, second.right) - Math.max(first.left, second.left) > tolerance &&
  Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > tolerance;

const listTexts = page => page.labels.map(label => label.text);

test('pagination prints every character once and in order', () => {
  // The layout adds only ASCII, "·" and direction marks, so the rest is the generated text.
  const removeFixedText = text => text.normalize('NFD').replace(/[\s -~·\u200e\u200f]/g, '');
  const textArbitrary = createTextArbitrary(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...blockFactories), textArbitrary), { maxLength: 6 }),
      paperArbitrary,
      (entries, paper) => {
        const blocks = entries.map(([createBlock, text]) => createBlock(text));
        const printed = layOutPages(createHeading(), blocks, paper).flatMap(listTexts).join('');
        const expected = entries.map(([, text]) => text).join('');
        expect(removeFixedText(printed)).toBe(removeFixedText(expected));
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('pagination draws no text outside the margins', () => {
  fc.assert(
    fc.property(pagesArbitrary, pages => {
      for (const page of pages) {
        const outOfBounds = page.labels.filter(label => {
          const { left, right, top, bottom } = getBounds(label);
          return Math.min(left, top, page.width - right, page.height - bottom) < margin - tolerance;
        });
        expect(outOfBounds).toEqual([]);
      }
    }),
    { seed: 2, numRuns: 100 },
  );
});

test('pagination overlaps no two lines', () => {
  fc.assert(
    fc.property(pagesArbitrary, pages => {
      for (const page of pages) {
        const bounds = page.labels.map(getBounds);
        const overlapping = bounds.filter((first, index) =>
          bounds.slice(index + 1).some(second => hasOverlap(first, second)),
        );
        expect(overlapping).toEqual([]);
      }
    }),
    { seed: 3, numRuns: 40 },
  );
});

describe('a table of 60 rows, with a 2,000-character cell and a 200-character word', () => {
  const descriptions = Array.from({ length: 60 }, (_, index) => `Part ${index + 1}`);
  descriptions[10] = 'zzzz zzzzz'.repeat(200);
  descriptions[20] = 'Q'.repeat(200);
  const pages = layOutPages(
    createHeading(),
    [
      createTable(descriptions.map(description => [description, '$1.00'])),
      { kind: 'totals', rows: [{ label: 'Total', value: '$60.00' }] },
    ],
    papers.letter,
  ).map(listTexts);
  const texts = pages.flat();

  test('prints every row in full', () => {
    expect(texts.filter(text => text.startsWith('Part '))).toHaveLength(58);
    expect(texts.join('').match(/z/g)).toHaveLength(1800);
    expect(texts.join('').match(/Q/g)).toHaveLength(200);
  });

  test('repeats the headings on every page', () => {
    expect(pages.length).toBeGreaterThan(2);
    pages.forEach(page => expect(page).toContain('Description'));
  });

  test('prints the total once', () => {
    expect(texts.filter(text => text === 'Total')).toHaveLength(1);
  });

  test('numbers every page', () => {
    pages.forEach((page, index) =>
      expect(page.slice(-2)).toEqual([
        'Work Order WO-0001',
        `Page ${index + 1} of ${pages.length}`,
      ]),
    );
  });
});

test('a signature is never alone on a page', () => {
  for (let rowCount = 1; rowCount <= 70; rowCount++) {
    const table = createTable(Array.from({ length: rowCount }, () => ['Filter', '$1.00']));
    const pages = layOutPages(createHeading(), [table, createSignatures('Dana')], papers.letter);
    expect(listTexts(pages.at(-1))).toEqual(expect.arrayContaining(['Filter', 'Not signed']));
  }
});
