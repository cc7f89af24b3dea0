import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import { getNumericValue } from '../../../../domain/entities/NumericInput';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { fittingTypeNames, type Fitting } from '../Fitting';
import { listFilledFittings, type FittingOrder } from '../FittingOrder';
import { formatMainSizes } from '../fittingText';
import { findCommonEnd, formatShopOption, listEndFacts, type ShopContext } from '../shopText';
import { computeArea } from './computeArea';
import { findSheetWeight } from './sheetWeights';

const squareInchesPerSquareFoot = 144;

export const areaDecimals = 2;
export const weightDecimals = 1;

/** By the order's length unit. The factors convert from square feet and pounds. */
export const takeoffUnits = {
  inches: {
    sizeHeading: msg`Sizes, in`,
    areaHeading: msg`Area, ft²`,
    weightHeading: msg`Weight, lb`,
    areaFactor: 1,
    weightFactor: 1,
  },
  millimetres: {
    sizeHeading: msg`Sizes, mm`,
    areaHeading: msg`Area, m²`,
    weightHeading: msg`Weight, kg`,
    areaFactor: 0.09290304,
    weightFactor: 0.45359237,
  },
};

/** One line of the piece list. */
export interface Piece {
  fitting: Fitting;
  /** The same as on the drawing. */
  number: string;
  tag: string;
  typeName: string;
  sizes: string;
  gauge: string;
  /** In the order inlet, outlet, branch. */
  ends: string;
  quantity: string;
  /** For the whole quantity, rounded, in `takeoffUnits`. `null` is unknown. */
  area: Big | null;
  weight: Big | null;
}

function computeTakeoff(
  fitting: Fitting,
  order: FittingOrder,
  { locale }: ShopContext,
): Pick<Piece, 'area' | 'weight'> {
  const squareInches = computeArea(fitting);
  if (squareInches === null) {
    return { area: null, weight: null };
  }
  const { areaFactor, weightFactor } = takeoffUnits[locale.lengthUnit];
  const squareFeet = new Big(squareInches)
    .times(getNumericValue(fitting.qty) ?? 0)
    .div(squareInchesPerSquareFoot);
  const sheetWeight = findSheetWeight(order.material, fitting.gauge);
  return {
    area: squareFeet.times(areaFactor).round(areaDecimals),
    weight:
      sheetWeight === undefined
        ? null
        : squareFeet.times(sheetWeight).times(weightFactor).round(weightDecimals),
  };
}

export function listPieces(order: FittingOrder, context: ShopContext): Piece[] {
  const { locale } = context;
  return listFilledFittings(order).map(({ fitting, index }) => {
    const ends = listEndFacts(fitting, context);
    return {
      fitting,
      number: String(index + 1),
      tag: fitting.tag.trim(),
      typeName: locale.t(fittingTypeNames[fitting.type]),
      sizes: formatMainSizes(fitting, locale),
      gauge: formatShopOption(fitting.gauge, context),
      ends: findCommonEnd(ends) ?? ends.map(({ value }) => value).join(', '),
      quantity: formatNumericInput(fitting.qty, locale),
      ...computeTakeoff(fitting, order, context),
    };
  });
}
