import { msg } from '@lingui/core/macro';
import type { ListTitle } from '../../../../domain/entities/FormRow';
import type { FormDefinition, PrintContext } from '../../../../domain/FormDefinition';
import { formatCalendarDate, type Locale } from '../../../../domain/locale';
import type { Fact, PdfBlock } from '../../../../domain/PdfBlock';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { isBlankRow } from '../../../../domain/services/text';
import type { Suggestion } from '../../../../domain/Suggestion';
import { defineVocabulary } from '../../../../domain/Vocabulary';
import {
  buildFittingBlocks,
  findFittingProblems,
  fittingSchema,
  fittingVocabularies,
  isBlankFitting,
  listMissingLengths,
  removeFittingText,
  summarizeFitting,
  type Fitting,
} from '../../../fittings/domain';
import { unitVocabulary } from '../../units';
import { linerVocabulary, materialVocabulary } from './materials';
import { deliveryMethodNames, orderSchema, type OrderData, type OrderLine } from './OrderData';
import { buildSketchBlock } from './sketch';

const listFilledLines = ({ lines }: OrderData): OrderLine[] =>
  lines.filter(line => !isBlankRow(line));

const listFilledFittings = ({ fittings }: OrderData): Fitting[] =>
  fittings.filter(fitting => !isBlankFitting(fitting));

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
function getListTitle({ lines, fittings, sketchStrokes }: OrderData): ListTitle {
  const firstLine = lines.find(({ desc }) => desc.trim());
  if (firstLine) {
    return firstLine.desc;
  }
  const firstFitting = fittings.find(fitting => !isBlankFitting(fitting));
  if (firstFitting) {
    return { data: removeFittingText(firstFitting) };
  }
  return sketchStrokes.length > 0 ? titleVocabulary.entries.sketch : '';
}

function formatFittingTitle(data: unknown, locale: Locale): string {
  const result = fittingSchema.safeParse(data);
  return result.success ? summarizeFitting(result.data, locale) : '';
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
    ...buildFittingBlocks(data.fittings, data, context),
  ];
}

export const orderDefinition: FormDefinition<OrderData> = {
  type: 'order',
  name: msg`Order Form`,
  purpose: msg`Materials, a sketch and duct fittings`,
  standingRecipientsLabel: msg`Use for every Order Form on this project`,
  defaultPrefix: 'ORD-',
  schema: orderSchema,
  vocabularies: [
    unitVocabulary,
    materialVocabulary,
    linerVocabulary,
    titleVocabulary,
    ...fittingVocabularies,
  ],
  signedBy: { role: 'orderedBy', roleName: msg`Ordered by`, signer: 'from', optional: true },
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
  formatTitleData: formatFittingTitle,
  keyDetails: (data, { locale }) => listKeyDetails(data, locale),
  blocks: buildOrderBlocks,
  problems: ({ fittings }) => findFittingProblems(fittings),
  listReviewItems: ({ fittings }) => listMissingLengths(fittings),
  files: ({ sketchUri }) => (sketchUri ? [sketchUri] : []),
  // The source's `neededBy` is usually in the past by the time an order is repeated.
  duplicate: data => ({ ...data, sketchUri: null, neededBy: null }),
  fieldKinds: { sketchUri: 'derived' },
};
