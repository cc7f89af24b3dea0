import { msg } from '@lingui/core/macro';
import type { ListTitle } from '../../../../domain/entities/FormRow';
import type { FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import { formatCalendarDate, type Locale } from '../../../../domain/locale';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import type { Suggestion } from '../../../../domain/Suggestion';
import { defineVocabulary } from '../../../../domain/Vocabulary';
import {
  buildFittingBlock,
  buildPieceListBlocks,
  createFittingOrder,
  findFittingProblems,
  fittingOrderFieldKinds,
  fittingVocabularies,
  fittingTypeNames,
  formatFittingTitleData,
  getFittingTitleData,
  listFilledFittings,
  listFittingReviewItems,
} from '../../../fittings/domain';
import { unitVocabulary } from '../../units';
import { deliveryMethodNames, listFilledLines, orderSchema, type OrderData } from './OrderData';
import { buildSketchBlock } from './sketch';

const listDeliveryFacts = ({ neededBy, deliveryMethod, po }: OrderData, locale: Locale): Fact[] => [
  { label: locale.t(msg`Needed by`), value: neededBy ? formatCalendarDate(neededBy, locale) : '' },
  {
    label: locale.t(msg`Delivery`),
    value: deliveryMethod ? locale.t(deliveryMethodNames[deliveryMethod]) : '',
  },
  { label: locale.t(msg`PO number`), value: po },
];

/** A line without a quantity may have been abandoned in mid-word. */
const listItemSuggestions = ({ lines }: OrderData): Suggestion[] =>
  lines
    .filter(({ qty }) => qty !== null)
    .map(({ desc, unit }) => ({ text: desc, cells: { unit } }));

const titleVocabulary = defineVocabulary('orderTitle', { sketch: msg`Sketch` });

/** The first item, or else the first fitting, or else the sketch. */
function getListTitle(order: OrderData): ListTitle {
  const firstLine = order.lines.find(({ desc }) => desc.trim());
  if (firstLine) {
    return firstLine.desc;
  }
  const data = getFittingTitleData(order);
  if (data) {
    return { data };
  }
  return order.sketchStrokes.length > 0 ? titleVocabulary.entries.sketch : '';
}

const formatNonZeroCount = (count: number): string => (count > 0 ? String(count) : '');

const listKeyDetails = (data: OrderData, locale: Locale): Fact[] => [
  { label: locale.t(msg`Items`), value: formatNonZeroCount(listFilledLines(data).length) },
  { label: locale.t(msg`Fittings`), value: formatNonZeroCount(listFilledFittings(data).length) },
  {
    label: locale.t(msg`Sketch`),
    value: data.sketchStrokes.length > 0 ? locale.t(msg`Included`) : '',
  },
  ...listDeliveryFacts(data, locale),
];

function buildOrderBlocks(data: OrderData, context: PrintContext): PdfBlock[] {
  const { locale, resolveText } = context;
  const { t } = locale;
  return [
    { kind: 'facts', facts: listDeliveryFacts(data, locale) },
    { kind: 'text', title: t(msg`Notes`), text: data.notes },
    ...buildPieceListBlocks(data, context),
    {
      kind: 'table',
      title: t(msg`Items`),
      columns: [
        { heading: t(msg`Qty`), weight: 12, align: 'right' },
        { heading: t(msg`Unit`), weight: 13 },
        { heading: t(msg`Description`), weight: 75 },
      ],
      rows: listFilledLines(data).map(({ qty, unit, desc }) => [
        formatNumericInput(qty, locale),
        resolveText(unit),
        desc,
      ]),
    },
    buildSketchBlock(data.sketchStrokes, locale),
    buildFittingBlock(data, context),
  ];
}

export const orderDefinition: FormDefinition<OrderData> = {
  type: 'order',
  name: msg`Order Form`,
  purpose: msg`Materials, a sketch and duct fittings`,
  standingRecipientsLabel: msg`Use for every Order Form on this project`,
  defaultPrefix: 'ORD-',
  schema: orderSchema,
  vocabularies: [unitVocabulary, titleVocabulary, ...fittingVocabularies],
  signedBy: { role: 'orderedBy', roleName: msg`Ordered by`, signer: 'from', optional: true },
  suggestions: [{ category: 'item', listSuggestions: listItemSuggestions }],

  blank: () => ({
    lines: [],
    sketchStrokes: [],
    sketchUri: null,
    ...createFittingOrder(),
    neededBy: null,
    deliveryMethod: null,
    po: '',
    notes: '',
  }),
  needsSignature: () => false,
  listTitle: getListTitle,
  formatTitleData: formatFittingTitleData,
  listSearchLabels: ({ fittings }) => fittings.map(({ type }) => fittingTypeNames[type]),
  keyDetails: (data, { locale }) => listKeyDetails(data, locale),
  blocks: buildOrderBlocks,
  problems: findFittingProblems,
  listReviewItems: listFittingReviewItems,
  files: ({ sketchUri }) => (sketchUri ? [sketchUri] : []),
  // The source's `neededBy` is usually in the past by the time an order is repeated.
  duplicate: data => ({ ...data, sketchUri: null, neededBy: null }),
  fieldKinds: { sketchUri: 'derived', ...fittingOrderFieldKinds },
};
