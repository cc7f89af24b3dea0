import { testLocale } from '../../../../../../test/standIns/testLocale';
import { testPrintContext } from '../../../../../../test/standIns/testPrintContext';
import { formatListTitle } from '../../../../../domain/services/listing';
import { createFitting } from '../../../../fittings';
import { orderDefinition } from '../../domain/orderDefinition';

const createOrder = (values = {}) => ({ ...orderDefinition.blank(), ...values });

const line = { qty: 3, unit: 'box', desc: 'Flex duct' };
const blankLine = { qty: null, unit: '', desc: ' ' };
const stroke = { kind: 'pen', colour: 'black', points: '20,20 80,80' };
const endCap = createFitting('endCap', { widthIn: 24, heightIn: 12, lengthIn: 1 });

const listFilledSections = data =>
  orderDefinition
    .blocks(data, testPrintContext)
    .filter(block => block.drawing || (block.rows ?? block.figures ?? block.text ?? []).length > 0)
    .map(block => block.title);

test('a blank order matches the schema', () => {
  expect(orderDefinition.schema.parse(createOrder())).toEqual(createOrder());
});

test.each([
  [[], { lines: [blankLine], fittings: [createFitting('tee')], material: 'Stainless' }],
  [['Items'], { lines: [line] }],
  [['Sketch'], { sketchStrokes: [stroke] }],
  [['HVAC fittings'], { fittings: [endCap] }],
])('the PDF has content in only the used parts: %j', (expectedTitles, values) => {
  expect(listFilledSections(createOrder(values))).toEqual(expectedTitles);
});

test.each([
  ['Flex duct', { lines: [blankLine, line], fittings: [endCap] }],
  ['End cap 24 × 12', { fittings: [endCap], sketchStrokes: [stroke] }],
  ['Sketch', { sketchStrokes: [stroke] }],
])('the list title names the first used part: %s', (expectedTitle, values) => {
  const title = orderDefinition.listTitle(createOrder(values));
  expect(formatListTitle(title, orderDefinition, testLocale)).toContain(expectedTitle);
});

test('the e-mail summary counts items and fittings without the blank ones', () => {
  const data = createOrder({
    lines: [line, blankLine, line],
    fittings: [endCap, createFitting('tee')],
  });
  expect(orderDefinition.keyDetails(data, testPrintContext).filter(fact => fact.value)).toEqual([
    { label: 'Items', value: '2' },
    { label: 'Fittings', value: '1' },
  ]);
});

test('a fitting without a length is listed in the review', () => {
  const data = createOrder({ fittings: [{ ...endCap, lengthIn: null }] });
  expect(orderDefinition.listReviewItems(data)).toMatchObject([{ path: 'fittings.0.lengthIn' }]);
});

test('Duplicate drops only the thumbnail file and the needed-by date', () => {
  const content = { lines: [line], sketchStrokes: [stroke], fittings: [endCap], po: '77' };
  const source = createOrder({ ...content, sketchUri: 'images/a.png', neededBy: '2027-03-12' });
  expect(orderDefinition.duplicate(source)).toEqual(createOrder(content));
});
