const problemKeys: Record<string, string> = {
  'Not a number': 'notNumber',
  'Enter one number, or a fraction like 1 1/2': 'ambiguousFraction',
  'Cannot be negative': 'negative',
  'Enter a whole number': 'notInteger',
  'Must be over 0': 'notPositive',
  'Cannot be over 100': 'overPercentLimit',
  'Use at most three decimals': 'tooManyDecimals',
  'Cannot be over 200 in': 'overInchLimit',
  'Must be from 1 to 180°': 'angleOutOfRange',
  'Over the limit of 999,999,999.99': 'overAmountLimit',
};

/** Replaces the English message of each invalid number field, at any depth, with its key. */
export function migrateFormData(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(migrateFormData);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if ('typed' in value && 'problem' in value) {
    return { ...value, problem: problemKeys[String(value.problem)] };
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, member]) => [key, migrateFormData(member)]),
  );
}
