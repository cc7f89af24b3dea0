import { msg } from '@lingui/core/macro';
import { getNumericValue } from '../../../../domain/entities/NumericInput';
import { formatFact } from '../../../../domain/locale';
import type { CsvCell } from '../../../../domain/services/csv';
import { joinParts } from '../../../../domain/services/text';
import { describeConstruction } from '../constructionNotes';
import type { Fitting } from '../Fitting';
import { listDimensionFields } from '../fittingFields';
import type { FittingOrder } from '../FittingOrder';
import { formatLength, type SizeLocale } from '../lengths';
import { createShopContext, formatLiner, formatShopOption, type TextContext } from '../shopText';
import { listPieces, takeoffUnits } from './pieceList';

/** The legs and branch length, which the PDF gives only on the drawing. */
const listSecondaryLengths = (fitting: Fitting, locale: SizeLocale): string[] =>
  listDimensionFields(fitting)
    .filter(({ key, whenBlank }) => whenBlank === 'unknown' && key !== 'lengthIn')
    .map(({ key, label }) =>
      formatFact(
        { label: locale.t(label), value: formatLength(getNumericValue(fitting[key]), locale) },
        locale,
      ),
    );

/** The headings and a row for each fitting of a valid order. It has no total, so that it sorts. */
export function buildPieceListCsv(order: FittingOrder, textContext: TextContext): CsvCell[][] {
  const context = createShopContext(order, textContext);
  const { locale } = context;
  const { t } = locale;
  const { sizeHeading, areaHeading, weightHeading } = takeoffUnits[locale.lengthUnit];
  const headings = [
    ...[msg`Number`, msg`Tag`, msg`Type`, sizeHeading, msg`Gauge`, msg`Ends`, msg`Qty`].map(t),
    ...[areaHeading, weightHeading]
      .map(t)
      .map(heading => t(msg`${heading} (bare metal, without seams or waste)`)),
    ...[msg`Material`, msg`Liner`, msg`Pressure class`, msg`Details`, msg`Note`].map(t),
  ];

  const rows = listPieces(order, context).map(({ fitting, area, weight, ...piece }) => [
    piece.number,
    piece.tag,
    piece.typeName,
    piece.sizes,
    piece.gauge,
    piece.ends,
    piece.quantity,
    area ? { amount: area } : '',
    weight ? { amount: weight } : '',
    formatShopOption(order.material, context),
    formatLiner(fitting, order, context),
    context.resolveText(order.pressureClass),
    joinParts([...listSecondaryLengths(fitting, locale), ...describeConstruction(fitting, locale)]),
    fitting.note,
  ]);
  return [headings, ...rows];
}
