import equal from 'fast-deep-equal';
import type { ChangeHistory } from '../entities/VersionVector';
import {
  indexItems,
  isWithinPath,
  joinPath,
  orderKey,
  rootPath,
  toFieldMap,
  uniteKeys,
  type RecordTree,
  type Replica,
} from './RecordTree';

function listChangedPaths(path: string, before: unknown, after: unknown): string[] {
  if (before === after) {
    return [];
  }
  if (before instanceof Map && after instanceof Map) {
    return uniteKeys(before, after).flatMap(key =>
      listChangedPaths(joinPath(path, key), before.get(key), after.get(key)),
    );
  }
  const [itemsBefore, itemsAfter] = [indexItems(before), indexItems(after)];
  if (!itemsBefore || !itemsAfter) {
    return equal(before, after) ? [] : [path];
  }
  const itemPaths = uniteKeys(itemsBefore, itemsAfter).flatMap(id => {
    const [itemBefore, itemAfter] = [itemsBefore.get(id), itemsAfter.get(id)];
    return itemBefore && itemAfter
      ? listChangedPaths(joinPath(path, id), toFieldMap(itemBefore), toFieldMap(itemAfter))
      : [joinPath(path, id)];
  });
  const hasSameOrder = equal([...itemsBefore.keys()], [...itemsAfter.keys()]);
  return hasSameOrder ? itemPaths : [...itemPaths, joinPath(path, orderKey)];
}

/**
 * Returns the history of `before` once it is saved as `after`. `getWriterId` is called for each
 * changed part, and each distinct writer's count rises by one.
 */
export function stampChanges(
  before: Replica,
  after: RecordTree,
  getWriterId: () => string,
): ChangeHistory {
  const versionVector = { ...before.versionVector };
  const changedPaths = listChangedPaths(rootPath, before.tree, after);
  const changeStamps = Object.fromEntries(
    Object.entries(before.changeStamps).filter(
      ([path]) => !changedPaths.some(changedPath => isWithinPath(path, changedPath)),
    ),
  );
  for (const path of changedPaths) {
    const writerId = getWriterId();
    versionVector[writerId] = (before.versionVector[writerId] ?? 0) + 1;
    changeStamps[path] = `${writerId}:${versionVector[writerId]}`;
  }
  return { versionVector, changeStamps };
}
