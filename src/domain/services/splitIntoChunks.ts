/** Splits `items` into consecutive arrays of `chunkSize` items. The last may be shorter. */
export function splitIntoChunks<Item>(chunkSize: number, items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
