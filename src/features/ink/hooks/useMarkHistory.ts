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

interface LastChange {
  marksBefore: InkMark[];
  stackBefore: InkMark[][];
  stackAfter: InkMark[][];
}

const maximumUndoDepth = 100;
const noChange: LastChange = { marksBefore: [], stackBefore: [], stackAfter: [] };

/** Adds undo to marks that the caller stores. The history lasts as long as the caller is mounted. */
export function useMarkHistory(
  marks: InkMark[],
  onChange: (marks: InkMark[]) => void,
): MarkHistory {
  const [{ marksBefore, stackBefore, stackAfter }, setLastChange] = useState(noChange);
  // The caller may revert a commit or an undo, as Cancel on a sent form does.
  const undoStack = equal(marks, marksBefore) ? stackBefore : stackAfter;
  const applyChange = (nextMarks: InkMark[], nextStack: InkMark[][]): void => {
    setLastChange({ marksBefore: marks, stackBefore: undoStack, stackAfter: nextStack });
    onChange(nextMarks);
  };
  return {
    marks,
    canUndo: undoStack.length > 0,
    commitMarks: nextMarks => {
      if (!equal(nextMarks, marks)) {
        applyChange(nextMarks, [...undoStack, marks].slice(-maximumUndoDepth));
      }
    },
    undoChange: () => {
      const previousMarks = undoStack.at(-1);
      if (previousMarks) {
        applyChange(previousMarks, undoStack.slice(0, -1));
      }
    },
  };
}
