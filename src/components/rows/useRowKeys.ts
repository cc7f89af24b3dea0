import { useCallback, useMemo, useState } from 'react';

interface RowKeys {
  keys: string[];
  /** Call when the row at `index` is removed, so that the rows after it keep their keys. */
  removeKey(index: number): void;
}

/** The first `rowCount` integers that are not in `removedKeys`. */
function listRowKeys(rowCount: number, removedKeys: string[]): string[] {
  return Array.from({ length: rowCount + removedKeys.length }, (_, index) => String(index))
    .filter(key => !removedKeys.includes(key))
    .slice(0, rowCount);
}

/** Stable React keys for rows that have no ids. */
export function useRowKeys(rowCount: number): RowKeys {
  const [removedKeys, setRemovedKeys] = useState<string[]>([]);
  return {
    keys: useMemo(() => listRowKeys(rowCount, removedKeys), [removedKeys, rowCount]),
    removeKey: useCallback(
      index => setRemovedKeys(keys => [...keys, ...listRowKeys(index + 1, keys).slice(index)]),
      [],
    ),
  };
}
