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

/**
 * Adds undo to marks that the caller stores. `requestChange` resolves whether it accepted them. The
 * history lasts until the caller unmounts or `marks` is replaced from outside, as by a restore.
 */
export function useMarkHistory(
  marks: InkMark[],
  requestChange: (marks: InkMark[]) => Promise<boolean>,
): MarkHistory {
  // Each state of the marks, oldest first. The last is the one that this hook set most recently.
  const [states, setStates] = useState<InkMark[][]>([]);
  const undoStack = equal(states.at(-1), marks) ? states.slice(0, -1) : [];
  return {
    marks,
    canUndo: undoStack.length > 0,
    commitMarks: async nextMarks => {
      if (!equal(nextMarks, marks) && (await requestChange(nextMarks))) {
        setStates([...undoStack, marks, nextMarks].slice(-maximumUndoDepth - 1));
      }
    },
    undoChange: async () => {
      const previousMarks = undoStack.at(-1);
      if (previousMarks && (await requestChange(previousMarks))) {
        setStates(undoStack);
      }
    },
  };
}
