import { sampleOrder, sampleWorkOrder } from '../../../../../dev/samples/officeForms';
import { createFitting } from '../../../fittings/domain/Fitting';
import { standardFrame } from '../../../fittings/domain/drawing/drawFitting';
import { sketchSheet } from '../../../form-types/order/domain/sketch';
import {
  createInvoice,
  createRfi,
  findLabel,
  hazardAssessment,
  listTexts,
  printForm,
  rooftopStartup,
} from '../printedForms';

const pointsPerInch = 72;
const portrait = { width: 1200, height: 1600 };

/** The scale of the first drawing on `page`. */
const getDrawingScale = page =>
  Number(/scale\((.+?)\)/.exec(page.paths.find(({ transform }) => transform).transform)[1]);

describe.each(
  ['letter', 'a4'].flatMap(paper => ['en', 'es', 'fr'].map(language => ({ paper, language }))),
)('with a full letterhead on $paper paper in $language', company => {
  test.each([
    ['a signed invoice of ten items and labour', createInvoice(10)],
    ['a rooftop start-up', rooftopStartup],
    ['an assessment with five hazards and four signers', hazardAssessment],
    ['the sample work order', sampleWorkOrder],
  ])('%s takes one page', async (_name, form) => {
    expect((await printForm(form, company)).pages.length).toBe(1);
  });

  test('an RFI with ten portrait photos takes at most four pages', async () => {
    expect((await printForm(createRfi(10, portrait), company)).pages.length).toBeLessThanOrEqual(4);
  });
});

test('an invoice with a wide logo, five lines of terms and two lines takes one page', async () => {
  expect((await printForm(createInvoice(1))).pages.length).toBe(1);
});

test('the unit "container" prints whole', async () => {
  const items = [
    {
      desc: 'Refrigerant recovered from the old unit. '.repeat(4),
      qty: 1,
      unit: 'container',
      rate: 80,
    },
  ];
  const { pages } = await printForm({ type: 'workOrder', data: { items } });
  expect(listTexts(pages[0])).toContain('container');
});

describe('a document number', () => {
  async function printDocumentNumber(docNo) {
    const items = [{ desc: 'Level 2 duct shop drawings', docNo, revision: 'B', copies: 2 }];
    const { pages } = await printForm({ type: 'transmittal', data: { items } });
    return listTexts(pages[0]).filter(text => text.includes('MECH'));
  }

  test('widens its column', async () => {
    const docNo = '2614-HVC-MECH-SHOP-L02-0042';
    expect(await printDocumentNumber(docNo)).toEqual([docNo]);
  });

  test('breaks at a hyphen when no column could hold it', async () => {
    const lines = await printDocumentNumber(Array(9).fill('MECH0042').join('-'));
    expect(lines.join('\n')).toMatch(/^(MECH0042-)+\n(MECH0042-\n?)*MECH0042$/);
  });
});

test('readings and checks print two abreast', async () => {
  const { pages } = await printForm(rooftopStartup);
  expect(listTexts(pages[0]).filter(text => ['Parameter', 'Check'].includes(text))).toEqual([
    'Parameter',
    'Parameter',
    'Check',
    'Check',
  ]);
});

test('no text under four signatures abreast is smaller than 8.5 pt', async () => {
  const { pages } = await printForm(hazardAssessment);
  expect(Math.min(...pages[0].labels.map(({ size }) => size))).toBe(8.5);
});

test('an empty From box is left out', async () => {
  const { pages } = await printForm(createRfi(0), { name: '', yourName: '' });
  expect(listTexts(pages[0]).filter(text => ['Project', 'To', 'From'].includes(text))).toEqual([
    'Project',
    'To',
  ]);
});

describe('fittings', () => {
  const printFittings = async fittings =>
    (await printForm({ type: 'order', data: { fittings, printsPieceList: false } }, { footer: '' }))
      .pages;
  const createEndCap = (note = '') => createFitting('endCap', { widthIn: 24, heightIn: 12, note });

  test('a 600-character note does not shrink the drawing', async () => {
    const [expectedPage] = await printFittings([createEndCap()]);
    const [page] = await printFittings([createEndCap('Seal seams. '.repeat(50))]);
    expect(getDrawingScale(page)).toBe(getDrawingScale(expectedPage));
    expect(getDrawingScale(page) * standardFrame.width).toBeGreaterThan(3 * pointsPerInch);
  });

  test('print four to a page, starting on the first', async () => {
    const pages = await printFittings(Array.from({ length: 10 }, () => createEndCap()));
    expect(
      pages.map(page => listTexts(page).filter(text => text.includes('End cap')).length),
    ).toEqual([2, 4, 4]);
  });
});

describe('a sketch', () => {
  const { sketchStrokes } = sampleOrder.data;

  test('is over 5 in wide on an otherwise empty page', async () => {
    const { pages } = await printForm({ type: 'order', data: { sketchStrokes } }, { footer: '' });
    expect(getDrawingScale(pages[0]) * sketchSheet.width).toBeGreaterThan(5 * pointsPerInch);
  });

  test('shares a page with a short list', async () => {
    const lines = Array(5).fill({ qty: 2, unit: 'pail', desc: 'Duct sealant' });
    expect((await printForm({ type: 'order', data: { sketchStrokes, lines } })).pages.length).toBe(
      1,
    );
  });
});

describe('photos', () => {
  test.each([
    ['landscape', {}],
    ['portrait', portrait],
  ])('in %s print four to a page, starting on the first', async (_name, size) => {
    const rfi = createRfi(10, size);
    const { pages } = await printForm(
      { ...rfi, data: { ...rfi.data, hasResponseBox: false } },
      { footer: '' },
    );
    expect(pages.map(({ photos }) => photos.length)).toEqual([2, 4, 4]);
  });

  test('start on a first page that would otherwise be a third empty', async () => {
    expect((await printForm(createRfi(7))).pages[0].photos).toHaveLength(2);
  });

  test('keep their size under a long caption', async () => {
    const { pages } = await printForm(createRfi(1, { caption: 'Looking east. '.repeat(120) }));
    expect(pages.flatMap(({ photos }) => photos)[0].width).toBeGreaterThanOrEqual(259);
  });

  test('stand directly above their captions', async () => {
    const {
      pages: [page],
    } = await printForm(createRfi(1));
    const [{ x, y, height }] = page.photos;
    expect(findLabel(page, 'Looking east at C4')).toMatchObject({
      x,
      y: expect.closeTo(y + height + 3, 1),
    });
  });
});
