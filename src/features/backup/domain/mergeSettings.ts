import equal from 'fast-deep-equal';
import type { ChangeHistory } from '../../../domain/entities/VersionVector';
import { mergeReplicas, type PartConflict } from '../../../domain/merge/mergeReplicas';
import { replacePart, type RecordTree } from '../../../domain/merge/RecordTree';
import {
  fromSettingsReplica,
  toSettingsReplica,
  type TreeLayout,
} from '../../../domain/merge/settingsTrees';

/** The parts of a company or a project that both phones changed. Each holds the local value first. */
export const listSettingsConflicts = <Value extends ChangeHistory>(
  local: Value,
  incoming: Value,
  layout: TreeLayout<Value>,
): PartConflict[] =>
  mergeReplicas(toSettingsReplica(local, layout), toSettingsReplica(incoming, layout)).conflicts;

export interface ConflictResolver {
  isIncomingChosen(path: string): boolean;
  newId(): string;
}

/**
 * Merges a company or a project field by field, and returns `local` itself if nothing changes. Each
 * choice is stamped as a new change, so the other phone takes it without asking again.
 */
export function mergeSettings<Value extends ChangeHistory>(
  local: Value,
  incoming: Value,
  layout: TreeLayout<Value>,
  { isIncomingChosen, newId }: ConflictResolver,
): Value {
  const localReplica = toSettingsReplica(local, layout);
  const merge = mergeReplicas(localReplica, toSettingsReplica(incoming, layout));
  for (const { path, values } of merge.conflicts) {
    const writerId = newId();
    merge.versionVector[writerId] = 1;
    merge.changeStamps[path] = `${writerId}:1`;
    if (isIncomingChosen(path)) {
      merge.tree = replacePart(merge.tree, path.split('/'), values[1]) as RecordTree;
    }
  }
  const merged = fromSettingsReplica(merge, local, layout);
  return equal(merged, fromSettingsReplica(localReplica, local, layout)) ? local : merged;
}
