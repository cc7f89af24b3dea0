import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useMarkHistory } from '../../hooks/useMarkHistory';

const firstMark = { kind: 'pen', colour: 'black', points: '1,1' };
const secondMark = { kind: 'pen', colour: 'red', points: '2,2' };

function renderHistory(initialMarks) {
  return renderHook(() => {
    const [marks, setMarks] = useState(initialMarks);
    return { ...useMarkHistory(marks, setMarks), setMarks };
  }).result;
}

test('undo reverts one change at a time', () => {
  const history = renderHistory([]);
  act(() => history.current.commitMarks([firstMark]));
  act(() => history.current.commitMarks([firstMark, secondMark]));

  act(() => history.current.undoChange());
  expect(history.current.marks).toEqual([firstMark]);
  act(() => history.current.undoChange());
  expect(history.current).toMatchObject({ marks: [], canUndo: false });
});

test('a commit that changes nothing adds no undo step', () => {
  const history = renderHistory([firstMark]);
  act(() => history.current.commitMarks([{ ...firstMark }]));
  expect(history.current.canUndo).toBe(false);
});

test('a change that the caller reverts leaves no undo step', () => {
  const history = renderHistory([firstMark]);
  act(() => history.current.commitMarks([firstMark, secondMark]));
  act(() => history.current.setMarks([{ ...firstMark }]));
  expect(history.current.canUndo).toBe(false);
});

test('an undo that the caller reverts can be repeated', () => {
  const history = renderHistory([firstMark]);
  act(() => history.current.commitMarks([]));
  act(() => history.current.undoChange());
  act(() => history.current.setMarks([]));

  act(() => history.current.undoChange());
  expect(history.current.marks).toEqual([firstMark]);
});
