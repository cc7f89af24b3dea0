/** The kinds of stored value that a migration can change. */
export type ValueKind = 'form' | 'formRows' | 'project' | 'company';

/** Parsed JSON in an earlier format. A migration declares its shape, and today's schema checks the result. */
type UncheckedValue = never;

/** Converts values from one format version to the next. A kind that it omits is unchanged. */
export type Migration = Partial<Record<ValueKind, (value: UncheckedValue) => unknown>>;
