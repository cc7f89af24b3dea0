import { Signal } from '../../../domain/Signal';

const getChild = (parent: unknown, key: string): unknown =>
  (parent as Record<string, unknown> | null | undefined)?.[key];

/**
 * A tree of listeners, by path into an immutable value. A change visits only the branches whose
 * references differ, so its cost does not depend on the number of listeners elsewhere.
 */
export class PathSubscriptions {
  private readonly changes = new Signal();
  private readonly children = new Map<string, PathSubscriptions>();

  subscribe([key, ...remainingKeys]: string[], listener: () => void): () => void {
    if (key === undefined) {
      return this.changes.subscribe(listener);
    }
    const child = this.children.get(key) ?? new PathSubscriptions();
    this.children.set(key, child);
    return child.subscribe(remainingKeys, listener);
  }

  /** Calls the listeners of each path at which `previous` and `next` differ. */
  notifyChanges(previous: unknown, next: unknown): void {
    if (previous !== next) {
      this.changes.emit();
      this.children.forEach((child, key) =>
        child.notifyChanges(getChild(previous, key), getChild(next, key)),
      );
    }
  }
}
