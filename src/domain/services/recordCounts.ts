import { msg, plural } from '@lingui/core/macro';
import { formatInteger, type Locale } from '../locale';

/** "1 form", "1,200 forms". */
export function formatFormCount(count: number, locale: Locale): string {
  const formattedCount = formatInteger(count, locale);
  return locale.t(
    msg`${plural(count, { one: `${formattedCount} form`, other: `${formattedCount} forms` })}`,
  );
}

export function formatProjectCount(count: number, locale: Locale): string {
  const formattedCount = formatInteger(count, locale);
  return locale.t(
    msg`${plural(count, { one: `${formattedCount} project`, other: `${formattedCount} projects` })}`,
  );
}
