import { includesStamp, isEmptyVector, type ChangeHistory } from '../entities/VersionVector';
import { computeDigest } from '../services/digest';

/**
 * A record divided into the parts that change independently. A `Map` divides by key. An array whose
 * items each have an id divides by item, and each item by field. Any other value is one part.
 */
export type RecordTree = Map<string, unknown>;

/** One copy of a record. */
export interface Replica extends ChangeHistory {
  tree: RecordTree;
}

export const rootPath = '';
/** The child of a list's path whose stamp is that of the list's order. No id contains `#`. */
export const orderKey = '#';

export const joinPath = (path: string, key: string): string => (path ? `${path}/${key}` : key);

export const getParentPath = (path: string): string =>
  path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const isWithinPath = (path: string, ancestorPath: string): boolean =>
  path === ancestorPath || path.startsWith(`${ancestorPath}/`);

export const toFieldMap = (fields: object): RecordTree => new Map(Object.entries(fields));

export const uniteKeys = (first: Map<string, unknown>, second: Map<string, unknown>): string[] => [
  ...new Set([...first.keys(), ...second.keys()]),
];

/** Returns `undefined` unless `value` is an array whose items have distinct ids. */
export function indexItems(value: unknown): Map<string, object> | undefined {
  if (!Array.isArray(value)) {
    return undefined;
  }
  const items = new Map<string, object>();
  for (const item of value) {
    const id: unknown = item?.id ?? item?.signatureId;
    if (typeof id !== 'string' || items.has(id)) {
      return undefined;
    }
    items.set(id, item);
  }
  return items;
}

/** A part without its own stamp has that of its nearest ancestor. */
export function getStamp(stamps: ChangeHistory['changeStamps'], path: string): string | undefined {
  return stamps[path] ?? (path === rootPath ? undefined : getStamp(stamps, getParentPath(path)));
}

/** The stamps of the changes to `path` or its descendants that `other` does not include. */
export function listUnseenStamps(
  history: ChangeHistory,
  other: ChangeHistory,
  path: string,
): string[] {
  const paths = Object.keys(history.changeStamps).filter(each => isWithinPath(each, path));
  const stamps = [path, ...paths].flatMap(each => getStamp(history.changeStamps, each) ?? []);
  return [...new Set(stamps)].filter(stamp => !includesStamp(other.versionVector, stamp));
}

/**
 * A record with an unknown history counts as one save by a writer named for its digest. Equal
 * records therefore share an ancestor, and unequal ones have concurrent changes to every part.
 */
export function createReplica(
  tree: RecordTree,
  { versionVector, changeStamps }: ChangeHistory,
): Replica {
  if (!isEmptyVector(versionVector)) {
    return { tree, versionVector, changeStamps };
  }
  const writerId = computeDigest(toPlainValue(tree)) || 'blank';
  return { tree, versionVector: { [writerId]: 1 }, changeStamps: { [rootPath]: `${writerId}:1` } };
}

/** Replaces each `Map` of a tree with an object. */
export const toPlainValue = (value: unknown): unknown =>
  value instanceof Map
    ? Object.fromEntries([...value].map(([key, child]) => [key, toPlainValue(child)]))
    : value;

/** Returns a copy of `node` with `value` at `path`. A list item that is absent stays absent. */
export function replacePart(node: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) {
    return value;
  }
  if (node instanceof Map) {
    return new Map(node).set(key, replacePart(node.get(key), rest, value));
  }
  const items = indexItems(node);
  return items
    ? [...items].map(([id, item]) =>
        id === key ? toPlainValue(replacePart(toFieldMap(item), rest, value)) : item,
      )
    : node;
}
