import fc from 'fast-check';
import { testLocale } from '../../../../../test/standIns/testLocale';
import { labelLeading } from '../../../../domain/Drawing';
import { blankCompany, letterheadOf } from '../../../../domain/entities/Company';
import { textWidth } from '../../../../domain/services/textWidth';
import { layOutPages } from '../../domain/layOutPages';
import { pageStyles, papers } from '../../domain/pageStyle';

const { margin } = pageStyles.tight;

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
    ...createTable([
      ['Filter', '$1.00'],
      [text, '$1.00'],
    ]),
    isShortList: true,
  }),
  text => ({
    kind: 'figures',
    title: 'Photos',
    captionLineCount: 2,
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

describe('tables of 1 to 130 rows over a signature', () => {
  const layouts = Array.from({ length: 130 }, (_, index) =>
    layOutPages(
      createHeading(),
      [
        createTable(Array(index + 1).fill(['Filter', '$1.00'])),
        { ...createSignatures('Dana'), statement: 'I accept.' },
      ],
      papers.letter,
    ),
  );
  const listRowLabels = page => page.labels.filter(({ text }) => text === 'Filter');
  const singlePages = layouts.filter(pages => pages.length === 1).flat();

  test('type shrinks in steps to 8.5 pt before the form takes a second page', () => {
    const sizes = singlePages.map(page => listRowLabels(page)[0].size);
    expect([...new Set(sizes)]).toEqual([10, 9.25, 8.5]);
  });

  test('the rows of the fullest single page are 14 pt high', () => {
    const [first, second] = listRowLabels(singlePages.at(-1));
    expect(second.y - first.y).toBeCloseTo(14, 1);
  });

  test('a form that cannot save a page keeps the regular type', () => {
    const [page] = layouts.find(pages => pages.length === 2);
    expect(listRowLabels(page)[0].size).toBe(10);
  });

  test('a page is filled before its table continues', () => {
    const continuedPages = layouts.flatMap(pages =>
      pages.filter(page => listRowLabels(page).length > 0).slice(0, -1),
    );
    // From the last row's text to the footer's: under two rows of 21 pt and a 14 pt divider.
    const gaps = continuedPages.map(page => page.labels.at(-3).y - listRowLabels(page).at(-1).y);
    expect(Math.max(...gaps)).toBeLessThan(2 * 21 + 14);
  });

  test('a signature on a page of its own stands under what was signed', () => {
    const signaturePages = layouts.flat().filter(page => listRowLabels(page).length === 0);
    expect(new Set(signaturePages.map(page => listTexts(page)[2]))).toEqual(
      new Set(['Signatures for Work Order WO-0001 of Mar 10, 2027']),
    );
  });

  test('the statement stays with the signature', () => {
    layouts.forEach(pages => expect(listTexts(pages.at(-1))).toContain('I accept.'));
  });
});
