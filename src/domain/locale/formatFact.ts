import { msg } from '@lingui/core/macro';
import type { Locale } from './Locale';

/** "Total: $20.00". French puts a space before the colon. */
export function formatFact(
  { label, value }: { label: string; value: string },
  { t }: Locale,
): string {
  return t(msg`${label}: ${value}`);
}
