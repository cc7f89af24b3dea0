import { msg } from '@lingui/core/macro';
import type { FormText } from '../../../domain/entities/FormText';
import type { PrintContext } from '../../../domain/FormDefinition';
import type { Fact } from '../../../domain/PdfBlock';
import type { Fitting } from './Fitting';
import { listEndFields } from './fittingFields';
import { getLengthUnit, type FittingOrder } from './FittingOrder';
import type { SizeLocale } from './lengths';

export type TextContext = Pick<PrintContext, 'locale' | 'resolveText'>;

/** Words one order for the shop, in the order's unit. */
export interface ShopContext extends TextContext {
  locale: SizeLocale;
}

export const createShopContext = (
  order: FittingOrder,
  { locale, resolveText }: TextContext,
): ShopContext => ({
  locale: { ...locale, lengthUnit: getLengthUnit(order) },
  resolveText,
});

export const formatShopOption = (text: FormText, { locale, resolveText }: TextContext): string =>
  resolveText(text).trim() || locale.t(msg`shop standard`);

/** A drain pan is never lined. */
export const formatLiner = (
  { type }: Fitting,
  { liner }: FittingOrder,
  { locale, resolveText }: TextContext,
): string => (type !== 'drainPan' && resolveText(liner).trim()) || locale.t(msg`none`);

export const listEndFacts = (fitting: Fitting, context: TextContext): Fact[] =>
  listEndFields(fitting).map(({ key, label }) => ({
    label: context.locale.t(label),
    value: formatShopOption(fitting[key], context),
  }));

/** The connection of `ends`, if there are several and all have the same. */
export function findCommonEnd([first, ...others]: Fact[]): string | undefined {
  return others.length > 0 && others.every(({ value }) => value === first?.value)
    ? first?.value
    : undefined;
}
