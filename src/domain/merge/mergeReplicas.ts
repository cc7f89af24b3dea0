import equal from 'fast-deep-equal';
import { descendsFrom, includesStamp, mergeVectors } from '../entities/VersionVector';
import { serializeCanonically } from '../services/digest';
import {
  getParentPath,
  getStamp,
  indexItems,
  isWithinPath,
  joinPath,
  listUnseenStamps,
  orderKey,
  rootPath,
  toFieldMap,
  uniteKeys,
  type RecordTree,
  type Replica,
} from './RecordTree';

type Pair<Value> = [first: Value, second: Value];
export type SideIndex = 0 | 1;

/** A part that each side changed, to a different value, without having seen the other's change. */
export interface PartConflict {
  path: string;
  values: Pair<unknown>;
}

export interface ReplicaMerge extends Replica {
  /** `tree` holds the first value of each. */
  conflicts: PartConflict[];
}

const isBlankPart = (value: unknown): boolean =>
  value !== false && serializeCanonically(value) === '';

class ReplicaMerger {
  readonly changeStamps: Replica['changeStamps'] = {};
  readonly conflicts: PartConflict[] = [];
  private readonly mergedPaths = new Set<string>();
  private readonly containerPaths = new Set<string>();

  constructor(
    private readonly sides: Pair<Replica>,
    private readonly forcedSides: Map<string, SideIndex>,
  ) {}

  mergeFields(path: string, [first, second]: Pair<RecordTree>): RecordTree {
    this.openContainer(path);
    return new Map(
      uniteKeys(first, second).map(key => [
        key,
        this.mergePart(joinPath(path, key), [first.get(key), second.get(key)]),
      ]),
    );
  }

  /** Keeps the stamps of removed parts, so that the removals reach a third replica. */
  copyRemovalStamps(): void {
    for (const path of this.sides.flatMap(side => Object.keys(side.changeStamps))) {
      if (!this.mergedPaths.has(path) && this.containerPaths.has(getParentPath(path))) {
        this.copyStamp(path, this.chooseStampSide(path));
      }
    }
  }

  private mergePart(path: string, values: Pair<unknown>): unknown {
    const forcedSide = this.forcedSides.get(path);
    if (forcedSide !== undefined) {
      this.copyStampsWithin(path, forcedSide);
      return values[forcedSide];
    }
    const [first, second] = values;
    if (first instanceof Map && second instanceof Map) {
      return this.mergeFields(path, [first, second]);
    }
    const [firstItems, secondItems] = values.map(indexItems);
    if (firstItems && secondItems) {
      return this.mergeItems(path, [firstItems, secondItems]);
    }
    const { side, isConflict } = this.chooseValue(path, values);
    if (isConflict) {
      this.conflicts.push({ path, values });
    }
    this.copyStamp(path, side);
    return values[side];
  }

  private mergeItems(path: string, [first, second]: Pair<Map<string, object>>): object[] {
    this.openContainer(path);
    const orderPath = joinPath(path, orderKey);
    const side = this.chooseOrderSide(orderPath, [[...first.keys()], [...second.keys()]]);
    this.copyStamp(orderPath, side);
    return (side === 0 ? uniteKeys(first, second) : uniteKeys(second, first)).flatMap(
      id => this.mergeItem(joinPath(path, id), [first.get(id), second.get(id)]) ?? [],
    );
  }

  /** A removal holds only if it had seen every change to the item. */
  private mergeItem(path: string, [first, second]: Pair<object | undefined>): object | undefined {
    if (first && second) {
      return Object.fromEntries(this.mergeFields(path, [toFieldMap(first), toFieldMap(second)]));
    }
    const [holder, other] = first ? ([0, 1] as const) : ([1, 0] as const);
    const isRemoved =
      this.hasUnseenChange(other, path) &&
      listUnseenStamps(this.sides[holder], this.sides[other], path).length === 0;
    this.copyStampsWithin(path, isRemoved ? other : holder);
    return isRemoved ? undefined : (first ?? second);
  }

  private chooseValue(
    path: string,
    [first, second]: Pair<unknown>,
  ): { side: SideIndex; isConflict?: true } {
    const isFirstUnseen = this.hasUnseenChange(0, path);
    if (isFirstUnseen !== this.hasUnseenChange(1, path) || equal(first, second)) {
      return { side: this.chooseStampSide(path) };
    }
    if (isBlankPart(first) !== isBlankPart(second)) {
      return { side: isBlankPart(first) ? 1 : 0 };
    }
    if (isFirstUnseen) {
      return { side: 0, isConflict: true };
    }
    // Earlier merges settled the same changes differently. A total order makes them converge.
    return { side: JSON.stringify([first]) >= JSON.stringify([second]) ? 0 : 1 };
  }

  /** Earlier merges append items without a stamp, so one stamp can go with several orders. */
  private chooseOrderSide(path: string, [firstIds, secondIds]: Pair<string[]>): SideIndex {
    const [first, second] = this.sides;
    if (getStamp(first.changeStamps, path) !== getStamp(second.changeStamps, path)) {
      return this.chooseStampSide(path);
    }
    const isFirstComplete = descendsFrom(first.versionVector, second.versionVector);
    if (isFirstComplete !== descendsFrom(second.versionVector, first.versionVector)) {
      return isFirstComplete ? 0 : 1;
    }
    return firstIds.join() >= secondIds.join() ? 0 : 1;
  }

  private chooseStampSide(path: string): SideIndex {
    const isFirstUnseen = this.hasUnseenChange(0, path);
    if (isFirstUnseen !== this.hasUnseenChange(1, path)) {
      return isFirstUnseen ? 0 : 1;
    }
    const [first = '', second = ''] = this.sides.map(side => getStamp(side.changeStamps, path));
    return first >= second ? 0 : 1;
  }

  private hasUnseenChange(side: SideIndex, path: string): boolean {
    const other = this.sides[side === 0 ? 1 : 0];
    return !includesStamp(other.versionVector, getStamp(this.sides[side].changeStamps, path));
  }

  private openContainer(path: string): void {
    this.containerPaths.add(path);
    this.copyStamp(path, this.chooseStampSide(path));
  }

  private copyStamp(path: string, side: SideIndex): void {
    const stamp = getStamp(this.sides[side].changeStamps, path);
    this.mergedPaths.add(path);
    if (stamp !== undefined && stamp !== getStamp(this.changeStamps, path)) {
      this.changeStamps[path] = stamp;
    }
  }

  private copyStampsWithin(path: string, side: SideIndex): void {
    const paths = Object.keys(this.sides[side].changeStamps).filter(each =>
      isWithinPath(each, path),
    );
    // Sorted, so that each ancestor precedes its descendants.
    [path, ...paths.sort()].forEach(each => this.copyStamp(each, side));
  }
}

/**
 * Merges two copies of a record part by part. A change beats what it had seen, and a blank never
 * beats a concurrent value. Each path in `forcedSides` is taken whole from the side that it names.
 */
export function mergeReplicas(
  first: Replica,
  second: Replica,
  forcedSides = new Map<string, SideIndex>(),
): ReplicaMerge {
  const merger = new ReplicaMerger([first, second], forcedSides);
  const tree = merger.mergeFields(rootPath, [first.tree, second.tree]);
  merger.copyRemovalStamps();
  return {
    tree,
    versionVector: mergeVectors(first.versionVector, second.versionVector),
    changeStamps: merger.changeStamps,
    conflicts: merger.conflicts,
  };
}
