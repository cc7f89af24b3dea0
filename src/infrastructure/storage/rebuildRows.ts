import { decodeRecord } from '../../domain/format/codec';
import type { CollectionSpec } from './CollectionSpec';
import type { Disk } from './Disk';

/** Rebuilds every index row from the records. An unreadable record yields `spec.damagedRow`. */
export async function rebuildRows<Item, Row>(
  disk: Disk,
  spec: CollectionSpec<Item, Row>,
): Promise<Row[]> {
  const prefix = `${spec.recordType}/`;
  const rows: Row[] = [];
  await disk.forEachValue(await disk.listKeys(prefix), (key, text) => {
    try {
      rows.push(spec.rowOf(decodeRecord(text, spec)));
    } catch {
      rows.push(spec.damagedRow(key.slice(prefix.length)));
    }
  });
  return rows;
}
