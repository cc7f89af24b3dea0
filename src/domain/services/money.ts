import Big from 'big.js';
import { decimalText } from './numbers';
import { groupDigits } from './text';

export const toCents = (amount: Big): Big => amount.round(2, Big.roundHalfUp);

/** "$1,250.00" or "-CHF 0.01". A rate keeps any decimals past the cents. */
export function moneyText(amount: Big | number, currency: string): string {
  const value = new Big(amount);
  const [whole = '', decimals] = decimalText(value.abs(), 2).split('.');
  const symbol = !currency || /\p{Sc}$/u.test(currency) ? currency : `${currency}\u00a0`;
  return `${value.lt(0) ? '-' : ''}${symbol}${groupDigits(whole)}.${decimals}`;
}
