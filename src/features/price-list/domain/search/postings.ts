/**
 * A set of slots, as `blockIndex,bitmask` pairs joined by commas. It is a string so that reading a
 * bucket parses only the postings in use, and a word that is in every entry takes few pairs.
 */
export type Posting = string;

/* eslint-disable no-bitwise -- A posting is a sparse bitmap. */

/** Keeps each bitmask a small positive integer. */
const blockSize = 30;

/** `slots` must be in ascending order. */
export function encodePosting(slots: number[]): Posting {
  const numbers: number[] = [];
  let previousBlockIndex = -1;
  for (const slot of slots) {
    const blockIndex = Math.floor(slot / blockSize);
    if (blockIndex !== previousBlockIndex) {
      numbers.push(blockIndex, 0);
      previousBlockIndex = blockIndex;
    }
    numbers[numbers.length - 1]! |= 1 << (slot % blockSize);
  }
  return numbers.join();
}

/** A binary search of `numbers`, which are pairs in ascending order of block index. */
function findBitmask(numbers: number[], blockIndex: number): number {
  let low = 0;
  let high = numbers.length / 2;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (numbers[middle * 2]! < blockIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return numbers[low * 2] === blockIndex ? numbers[low * 2 + 1]! : 0;
}

/** Returns the lowest `maxCount` slots that are in all of `postings`, in ascending order. */
export function intersectPostings(postings: Posting[], maxCount = Infinity): number[] {
  if (postings.includes('')) {
    return [];
  }
  const [shortest = [], ...others] = postings
    .map((posting): number[] => JSON.parse(`[${posting}]`))
    .sort((first, second) => first.length - second.length);
  const slots: number[] = [];
  for (let index = 0; index < shortest.length && slots.length < maxCount; index += 2) {
    const blockIndex = shortest[index]!;
    let bitmask = others.reduce(
      (mask, other) => mask && mask & findBitmask(other, blockIndex),
      shortest[index + 1]!,
    );
    for (let slot = blockIndex * blockSize; bitmask > 0; slot++, bitmask >>= 1) {
      if (bitmask & 1) {
        slots.push(slot);
      }
    }
  }
  return slots.slice(0, maxCount);
}

export const decodePosting = (posting: Posting): number[] => intersectPostings([posting]);
