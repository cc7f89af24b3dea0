import Big from 'big.js';

/** Raises the last number in `tag`, keeping its width: "RTU-09" gives "RTU-10". No number gives ''. */
export function incrementTag(tag: string): string {
  const [, prefix, digits, suffix] = /^(.*\D|)(\d+)(\D*)$/.exec(tag.trim()) ?? [];
  return digits
    ? `${prefix}${new Big(digits).plus(1).toFixed().padStart(digits.length, '0')}${suffix}`
    : '';
}
