import { useState } from 'react';

export interface IdSet {
  ids: ReadonlySet<string>;
  setIncluded(id: string, isIncluded: boolean): void;
}

export function useIdSet(initialIds: ReadonlySet<string> = new Set()): IdSet {
  const [ids, setIds] = useState(initialIds);
  return {
    ids,
    setIncluded: (id, isIncluded) =>
      setIds(
        current =>
          new Set(isIncluded ? [...current, id] : [...current].filter(other => other !== id)),
      ),
  };
}
