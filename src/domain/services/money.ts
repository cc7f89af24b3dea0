import Big from 'big.js';

export const toCents = (amount: Big): Big => amount.round(2, Big.roundHalfUp);

export const sumMoney = (amounts: Big.BigSource[]): Big =>
  amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
