import equal from 'fast-deep-equal';
import { useState } from 'react';
import type { InkMark } from '../domain/InkMark';

export interface MarkHistory {
  marks: InkMark[];
  canUndo: boolean;
  /** Replaces the marks as one undoable step. Equal marks are ignored. */
  commitMarks(marks: InkMark[]): void;
  undoChange(): void;
}

const maximumUndoDepth = 100;

/** Adds undo to marks that the caller stores. The history lasts as long as the caller is mounted. */
export function useMarkHistory(
  marks: InkMark[],
  onChange: (marks: InkMark[]) => void,
): MarkHistory {
  const [snapshots, setSnapshots] = useState<InkMark[][]>([]);
  // The caller may revert a change, as Cancel on a sent form does. That leaves nothing to undo.
  const undoStack = equal(snapshots.at(-1), marks) ? snapshots.slice(0, -1) : snapshots;
  return {
    marks,
    canUndo: undoStack.length > 0,
    commitMarks: nextMarks => {
      if (!equal(nextMarks, marks)) {
        setSnapshots([...undoStack, marks].slice(-maximumUndoDepth));
        onChange(nextMarks);
      }
    },
    undoChange: () => {
      const previousMarks = undoStack.at(-1);
      if (previousMarks) {
        setSnapshots(undoStack.slice(0, -1));
        onChange(previousMarks);
      }
    },
  };
}
