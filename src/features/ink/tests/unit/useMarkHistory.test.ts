import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useMarkHistory } from '../../hooks/useMarkHistory';

const firstMark = { kind: 'pen', colour: 'black', points: '1,1' };
const secondMark = { kind: 'pen', colour: 'red', points: '2,2' };

let isChangeAccepted;

beforeEach(() => {
  isChangeAccepted = true;
});

function renderHistory(initialMarks) {
  return renderHook(() => {
    const [marks, setMarks] = useState(initialMarks);
    return useMarkHistory(marks, async nextMarks => {
      if (isChangeAccepted) {
        setMarks(nextMarks);
      }
      return isChangeAccepted;
    });
  }).result;
}

test('undo reverts one change at a time', async () => {
  const history = renderHistory([]);
  await act(() => history.current.commitMarks([firstMark]));
  await act(() => history.current.commitMarks([firstMark, secondMark]));

  await act(() => history.current.undoChange());
  expect(history.current.marks).toEqual([firstMark]);
  await act(() => history.current.undoChange());
  expect(history.current).toMatchObject({ marks: [], canUndo: false });
});

test('a commit that changes nothing adds no undo step', async () => {
  const history = renderHistory([firstMark]);
  await act(() => history.current.commitMarks([{ ...firstMark }]));
  expect(history.current.canUndo).toBe(false);
});

test('a change that the caller declines leaves no undo step', async () => {
  const history = renderHistory([firstMark]);
  isChangeAccepted = false;
  await act(() => history.current.commitMarks([firstMark, secondMark]));
  expect(history.current.canUndo).toBe(false);
});

test('an undo that the caller declines can be repeated', async () => {
  const history = renderHistory([firstMark]);
  await act(() => history.current.commitMarks([]));
  isChangeAccepted = false;
  await act(() => history.current.undoChange());
  isChangeAccepted = true;
  await act(() => history.current.undoChange());
  expect(history.current.marks).toEqual([firstMark]);
});
