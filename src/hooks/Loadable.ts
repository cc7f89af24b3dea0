/** The part of a query's result that a screen needs for its loading, error and full states. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** Joins several reads into one that has data once they all do. */
export function together<Parts extends object>(parts: {
  [Name in keyof Parts]: Loadable<Parts[Name]>;
}): Loadable<Parts> {
  const entries: [string, Loadable<unknown>][] = Object.entries(parts);
  const failed = entries.map(([, part]) => part).filter(part => part.error);
  const ready = entries.every(([, part]) => part.data !== undefined);
  return {
    data: ready
      ? (Object.fromEntries(entries.map(([name, part]) => [name, part.data])) as Parts)
      : undefined,
    error: failed[0]?.error ?? null,
    refetch: () => failed.forEach(part => part.refetch()),
  };
}
