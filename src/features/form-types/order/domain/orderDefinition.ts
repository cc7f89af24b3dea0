import type { FormDefinition } from '../../../../domain/FormDefinition';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { dayText } from '../../../../domain/services/calendar';
import { formatNumericInput } from '../../../../domain/services/numbers';
import { isBlankRow } from '../../../../domain/services/text';
import type { Suggestion } from '../../../../domain/Suggestion';
import {
  buildFittingBlocks,
  findFittingProblems,
  isBlankFitting,
  listMissingLengths,
  summarizeFitting,
  type Fitting,
} from '../../../fittings/domain';
import { deliveryMethodNames, orderSchema, type OrderData, type OrderLine } from './OrderData';
import { buildSketchBlock } from './sketch';

const listFilledLines = ({ lines }: OrderData): OrderLine[] =>
  lines.filter(line => !isBlankRow(line));

const listFilledFittings = ({ fittings }: OrderData): Fitting[] =>
  fittings.filter(fitting => !isBlankFitting(fitting));

const listDeliveryFacts = ({ neededBy, deliveryMethod, po }: OrderData): Fact[] => [
  { label: 'Needed by', value: neededBy ? dayText(neededBy) : '' },
  { label: 'Delivery', value: deliveryMethod ? deliveryMethodNames[deliveryMethod] : '' },
  { label: 'PO number', value: po },
];

/** A line without a quantity may have been abandoned in mid-word. */
const listItemSuggestions = ({ lines }: OrderData): Suggestion[] =>
  lines
    .filter(({ qty }) => qty !== null)
    .map(({ desc, unit }) => ({ text: desc, cells: { unit } }));

/** The first item, or else the first fitting, or else the sketch. */
function getListTitle({ lines, fittings, sketchStrokes }: OrderData): string {
  const firstLine = lines.find(({ desc }) => desc.trim());
  if (firstLine) {
    return firstLine.desc;
  }
  const firstFitting = fittings.find(fitting => !isBlankFitting(fitting));
  if (firstFitting) {
    return summarizeFitting(firstFitting);
  }
  return sketchStrokes.length > 0 ? 'Sketch' : '';
}

const formatNonZeroCount = (count: number): string => (count > 0 ? String(count) : '');

const listKeyDetails = (data: OrderData): Fact[] => [
  { label: 'Items', value: formatNonZeroCount(listFilledLines(data).length) },
  { label: 'Fittings', value: formatNonZeroCount(listFilledFittings(data).length) },
  { label: 'Sketch', value: data.sketchStrokes.length > 0 ? 'Included' : '' },
  ...listDeliveryFacts(data),
];

const buildOrderBlocks = (data: OrderData): PdfBlock[] => [
  { kind: 'facts', facts: listDeliveryFacts(data) },
  { kind: 'text', title: 'Notes', text: data.notes },
  {
    kind: 'table',
    title: 'Items',
    columns: [
      { heading: 'Qty', weight: 12, align: 'right' },
      { heading: 'Unit', weight: 13 },
      { heading: 'Description', weight: 75 },
    ],
    rows: listFilledLines(data).map(({ qty, unit, desc }) => [formatNumericInput(qty), unit, desc]),
  },
  buildSketchBlock(data.sketchStrokes),
  ...buildFittingBlocks(data.fittings, data),
];

export const orderDefinition: FormDefinition<OrderData> = {
  type: 'order',
  name: 'Order Form',
  purpose: 'Materials, a sketch and duct fittings',
  defaultPrefix: 'ORD-',
  schema: orderSchema,
  signedBy: { role: 'orderedBy', roleName: 'Ordered by', signer: 'from', optional: true },
  suggestions: [{ category: 'item', listSuggestions: listItemSuggestions }],

  blank: () => ({
    lines: [],
    sketchStrokes: [],
    sketchUri: null,
    fittings: [],
    material: '',
    liner: '',
    neededBy: null,
    deliveryMethod: null,
    po: '',
    notes: '',
  }),
  needsSignature: () => false,
  listTitle: getListTitle,
  keyDetails: listKeyDetails,
  blocks: buildOrderBlocks,
  problems: ({ fittings }) => findFittingProblems(fittings),
  listReviewItems: ({ fittings }) => listMissingLengths(fittings),
  files: ({ sketchUri }) => (sketchUri ? [sketchUri] : []),
  // The source's `neededBy` is usually in the past by the time an order is repeated.
  duplicate: data => ({ ...data, sketchUri: null, neededBy: null }),
  fieldKinds: { sketchUri: 'derived' },
};
