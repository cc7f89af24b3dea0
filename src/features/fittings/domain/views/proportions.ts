/** No drawn length is more than this many times another. */
const maxLengthRatio = 5;

/**
 * Returns a function from real to drawn lengths. It is the identity while `lengths` are within
 * `maxLengthRatio` of each other. Otherwise it adds a constant, which preserves their order.
 */
export function createLengthClamp(lengths: number[]): (length: number) => number {
  const excess = Math.max(...lengths) - maxLengthRatio * Math.min(...lengths);
  const padding = Math.max(0, excess / (maxLengthRatio - 1));
  return length => length + padding;
}
