import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import { getNumericValue } from '../../../../domain/entities/NumericInput';
import { formatDecimal, formatInteger, type Locale } from '../../../../domain/locale';
import { noBreakSpace } from '../../../../domain/locale/RegionFormat';
import type { PdfBlock } from '../../../../domain/PdfBlock';
import { listFilledFittings, type FittingOrder } from '../FittingOrder';
import { createShopContext, type TextContext } from '../shopText';
import { areaDecimals, listPieces, takeoffUnits, weightDecimals } from './pieceList';

const minFittingCount = 5;

/** An unknown value is "?", and adds "+ ?" to the total. With no known value the column is empty. */
function formatColumn(
  values: (Big | null)[],
  minimumFractionDigits: number,
  locale: Locale,
): { cells: string[]; total: string } {
  const knownValues = values.filter(value => value !== null);
  if (knownValues.length === 0) {
    return { cells: [], total: '' };
  }
  const formatCell = (value: Big | null): string =>
    value ? formatDecimal(value, locale, { minimumFractionDigits }) : '?';
  const sum = formatCell(knownValues.reduce((total, value) => total.plus(value), new Big(0)));
  return {
    cells: values.map(formatCell),
    total: knownValues.length < values.length ? `${sum} + ?` : sum,
  };
}

/** Puts the end sizes on a line of their own, and keeps each "24 × 12" or "Ø 8" whole. */
const setSizeLineBreaks = (sizes: string): string =>
  sizes.replace(', ', '\n').replace(/ × |Ø /g, symbol => symbol.replace(/ /g, noBreakSpace));

/** For `FormDefinition.blocks`. An order with few fittings has no piece list. */
export function buildPieceListBlocks(order: FittingOrder, textContext: TextContext): PdfBlock[] {
  if (!order.printsPieceList || listFilledFittings(order).length < minFittingCount) {
    return [];
  }
  const context = createShopContext(order, textContext);
  const { locale } = context;
  const { t } = locale;
  const { sizeHeading, areaHeading, weightHeading } = takeoffUnits[locale.lengthUnit];
  const pieces = listPieces(order, context);
  const areas = formatColumn(
    pieces.map(({ area }) => area),
    areaDecimals,
    locale,
  );
  const weights = formatColumn(
    pieces.map(({ weight }) => weight),
    weightDecimals,
    locale,
  );
  const pieceCount = pieces.reduce(
    (sum, { fitting }) => sum + (getNumericValue(fitting.qty) ?? 0),
    0,
  );
  const totals = [
    '',
    t(msg`Total`),
    '',
    '',
    '',
    formatInteger(pieceCount, locale),
    areas.total,
    weights.total,
  ];

  return [
    {
      kind: 'table',
      title: t(msg`Piece list`),
      columns: [
        { heading: t(msg`Tag`), weight: 11 },
        { heading: t(msg`Type`), weight: 15 },
        { heading: t(sizeHeading), weight: 26 },
        { heading: t(msg`Gauge`), weight: 11 },
        { heading: t(msg`Ends`), weight: 13 },
        { heading: t(msg`Qty`), weight: 7, align: 'right' },
        { heading: t(areaHeading), weight: 10, align: 'right', optional: true },
        { heading: t(weightHeading), weight: 11, align: 'right', optional: true },
      ],
      rows: [
        ...pieces.map(({ number, tag, typeName, sizes, gauge, ends, quantity }, index) => [
          `${number}. ${tag}`,
          typeName,
          setSizeLineBreaks(sizes),
          gauge,
          ends,
          quantity,
          areas.cells[index] ?? '',
          weights.cells[index] ?? '',
        ]),
        totals.map(text => ({ text, bold: true as const })),
      ],
    },
    {
      kind: 'text',
      title: '',
      text: t(
        msg`Areas and weights are for each line’s quantity, in bare metal, without seams or waste.`,
      ),
    },
  ];
}
