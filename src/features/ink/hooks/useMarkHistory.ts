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
 * history lasts as long as the caller is mounted.
 */
export function useMarkHistory(
  marks: InkMark[],
  requestChange: (marks: InkMark[]) => Promise<boolean>,
): MarkHistory {
  const [undoStack, setUndoStack] = useState<InkMark[][]>([]);
  return {
    marks,
    canUndo: undoStack.length > 0,
    commitMarks: async nextMarks => {
      if (!equal(nextMarks, marks) && (await requestChange(nextMarks))) {
        setUndoStack(stack => [...stack, marks].slice(-maximumUndoDepth));
      }
    },
    undoChange: async () => {
      const previousMarks = undoStack.at(-1);
      if (previousMarks && (await requestChange(previousMarks))) {
        setUndoStack(undoStack.slice(0, -1));
      }
    },
  };
}
