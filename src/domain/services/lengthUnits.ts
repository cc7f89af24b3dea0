import Big from 'big.js';

/** The unit in which a length is typed and shown. Every length is stored in inches. */
export type LengthUnit = 'inches' | 'millimetres';

export const isLengthUnit = (kind: string): kind is LengthUnit =>
  kind === 'inches' || kind === 'millimetres';

export const millimetresPerInch = 25.4;

/** To two decimals. */
export const toMillimetres = (inches: number): Big =>
  new Big(inches).times(millimetresPerInch).round(2);

/**
 * Six decimals keep sums and halves of lengths exact to 0.01 mm. Four are the fewest that
 * `toMillimetres` converts back unchanged, and are used where `shownUnit` would show the decimals.
 */
export const toInches = (millimetres: Big, shownUnit: LengthUnit): Big =>
  millimetres
    .round(2)
    .div(millimetresPerInch)
    .round(shownUnit === 'inches' ? 4 : 6);
