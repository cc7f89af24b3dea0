import Big from 'big.js';

export const toCents = (amount: Big): Big => amount.round(2, Big.roundHalfUp);
