import { redactError } from '../../domain/CrashReport';

function createError(message, frames) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames.map(frame => `    ${frame}`)].join('\n');
  return error;
}

const hermesFrame = 'at renderRow (address at index.android.bundle:1:48211)';

test('returns the error type and the stack frames', () => {
  expect(redactError(createError('Dana owes 210.00', [hermesFrame]))).toEqual({
    errorName: 'TypeError',
    stackFrames: [hermesFrame],
  });
});

test('drops a message line that resembles a stack frame', () => {
  const error = createError('Meet Dana\nat the north gate 10:30:00', [hermesFrame]);

  expect(redactError(error).stackFrames).toEqual([hermesFrame]);
});

test('drops the content of a thrown value that is not an Error', () => {
  expect(redactError('Dana owes 210.00')).toEqual({ errorName: 'Thrown string', stackFrames: [] });
});

test('limits a stack overflow to 30 frames', () => {
  const error = createError('Maximum call stack size exceeded', Array(500).fill(hermesFrame));

  expect(redactError(error).stackFrames).toHaveLength(30);
});
