import { isInvalidInput } from '../entities/NumericInput';
import type { FieldProblem, FormDefinition } from '../FormDefinition';

import { numberProblemMessages } from './numbers';

/** Objects with no invalid input in them. A session's data is immutable, so each is walked once. */
const validObjects = new WeakSet<object>();

function collectRejected(value: object, path: string, found: FieldProblem[]): void {
  if (isInvalidInput(value)) {
    found.push({ path: path.slice(1), message: numberProblemMessages[value.problem] });
    return;
  }
  const previousCount = found.length;
  // `Object.entries` would allocate a pair for every row on each keystroke.
  for (const key in value) {
    const child = (value as Record<string, unknown>)[key];
    if (typeof child === 'object' && child !== null && !validObjects.has(child)) {
      collectRejected(child, `${path}.${key}`, found);
    }
  }
  if (found.length === previousCount) {
    validObjects.add(value);
  }
}

/** Every red field in a form's data, one problem to a field. */
export function listFieldProblems(data: unknown, definition: FormDefinition): FieldProblem[] {
  const rejected: FieldProblem[] = [];
  collectRejected(data as object, '', rejected);
  const across = definition.problems?.(data) ?? [];
  return [
    ...rejected,
    ...across.filter(({ path }) => !rejected.some(found => found.path === path)),
  ];
}
