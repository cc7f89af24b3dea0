/**
 * Format 1 used the `{version, value}` envelope only in the store. A History version was
 * `{version, form}`, a backup's manifest held its own `version`, and its records were bare.
 */
export const wrapFormat1File = (json: object): { version: unknown; value: unknown } => ({
  version: 'version' in json ? json.version : 1,
  value: 'form' in json ? json.form : json,
});
