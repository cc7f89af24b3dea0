import { tombstone, type CollectionSpec } from './CollectionSpec';
import type { Disk } from './Disk';
import { unseal } from './envelope';

/** Records can be 1 MB each, so few are held at once. */
const batchSize = 50;

/** Makes every row again from the records themselves. An unreadable record is still listed. */
export async function rowsFromRecords<Item, Row>(
  disk: Disk,
  spec: CollectionSpec<Item, Row>,
): Promise<Row[]> {
  const prefix = `${spec.noun}/`;
  const keys = (await disk.port.getAllKeys()).filter(key => key.startsWith(prefix));
  const rows: Row[] = [];
  for (let start = 0; start < keys.length; start += batchSize) {
    const batch = await disk.port.getMany(keys.slice(start, start + batchSize));
    for (const [key, text] of Object.entries(batch)) {
      if (text === null || text === tombstone) {
        continue;
      }
      try {
        rows.push(spec.rowOf(unseal(text, spec.schema, spec.noun)));
      } catch {
        rows.push(spec.damagedRow(key.slice(prefix.length)));
      }
    }
  }
  return rows;
}
