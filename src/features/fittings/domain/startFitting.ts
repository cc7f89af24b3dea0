import type { BuiltInText, FormText } from '../../../domain/entities/FormText';
import { matchesEntry } from '../../../domain/services/matchesEntry';
import { isBlankCell } from '../../../domain/services/text';
import {
  createFitting,
  hasShapeChoice,
  type DuctShape,
  type Fitting,
  type FittingType,
} from './Fitting';
import { listEndFields } from './fittingFields';
import type { FittingOrder } from './FittingOrder';
import { validateFitting } from './fittingValidation';
import { resolveFitting } from './resolveFitting';
import { ductEndVocabulary } from './shopOptions';

const { crimp, plain, coupling } = ductEndVocabulary.entries;

const isEnd = (end: FormText, entry: BuiltInText): boolean =>
  matchesEntry(end, entry, ductEndVocabulary);

const findFilledText = (...texts: FormText[]): FormText =>
  texts.find(text => !isBlankCell(text)) ?? '';

const getDefaultEnd = (order: FittingOrder, shape: DuctShape): FormText =>
  shape === 'round' ? order.defaultRoundEnd : order.defaultRectangularEnd;

/** A crimp or a coupling fits inside a plain end. */
const isInsertedEnd = (end: FormText): boolean => isEnd(end, crimp) || isEnd(end, coupling);

/** The inlet that joins `outletEnd`. Every rectangular connection joins its own kind. */
function getMatingEnd(outletEnd: FormText, order: FittingOrder): FormText {
  if (isEnd(outletEnd, plain)) {
    return findFilledText(order.defaultRoundEnd, crimp);
  }
  return isInsertedEnd(outletEnd) ? plain : outletEnd;
}

/** The open ends of `fitting` as the order's defaults set them. */
function getDefaultEnds(fitting: Fitting, order: FittingOrder): Partial<Fitting> {
  return Object.fromEntries(
    listEndFields(fitting).map(({ key, shape }) => {
      const end = getDefaultEnd(order, shape);
      return [key, key === 'inletEnd' && isInsertedEnd(end) ? plain : end];
    }),
  );
}

/** A new fitting with the order's default gauge and ends. */
export function startFitting(
  type: FittingType,
  order: FittingOrder,
  overrides: Partial<Fitting> = {},
): Fitting {
  const fitting = createFitting(type, { gauge: order.defaultGauge, ...overrides });
  return { ...fitting, ...getDefaultEnds(fitting, order) };
}

/** The fields that change with `shape`. A connection suits one shape, so the ends start again. */
export const getShapeChanges = (
  fitting: Fitting,
  shape: DuctShape,
  order: FittingOrder,
): Partial<Fitting> =>
  shape === fitting.shape ? {} : { shape, ...getDefaultEnds({ ...fitting, shape }, order) };

export interface Outlet {
  shape: DuctShape;
  widthIn: number;
  /** `null` if round. */
  heightIn: number | null;
}

/** `undefined` if the fitting is invalid or has no open outlet. A tee's outlet is its run's. */
export function findOutlet(fitting: Fitting): Outlet | undefined {
  const shape = listEndFields(fitting).find(({ key }) => key === 'outletEnd')?.shape;
  if (!shape || validateFitting(fitting).length > 0) {
    return undefined;
  }
  const { type, widthIn, heightIn, outWidthIn, outHeightIn } = resolveFitting(fitting);
  const [width, height] = type === 'tee' ? [widthIn, heightIn] : [outWidthIn, outHeightIn];
  return { shape, widthIn: width, heightIn: shape === 'round' ? null : height };
}

/**
 * A new fitting with the gauge of `previous`. If its inlet can take the shape of that fitting's
 * outlet, it also has the outlet's size and the end that mates with it.
 */
export function startNextPiece(type: FittingType, previous: Fitting, order: FittingOrder): Fitting {
  const outlet = findOutlet(previous);
  const fitting = startFitting(type, order, {
    gauge: findFilledText(previous.gauge, order.defaultGauge),
    ...(outlet && hasShapeChoice(type) && { shape: outlet.shape }),
  });
  const matchingEnds = listEndFields(fitting).filter(({ shape }) => shape === outlet?.shape);
  if (!matchingEnds.some(({ key }) => key === 'inletEnd')) {
    return fitting;
  }
  const ends = matchingEnds.map(({ key }) => [
    key,
    key === 'inletEnd'
      ? getMatingEnd(previous.outletEnd, order)
      : findFilledText(fitting[key], previous.outletEnd),
  ]);
  return { ...fitting, ...outlet, ...Object.fromEntries(ends) };
}
