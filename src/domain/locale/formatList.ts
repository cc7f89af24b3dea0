import { msg } from '@lingui/core/macro';
import type { Locale } from './Locale';

/** In Spanish, "y" becomes "e" before this sound: "agua e hidrógeno", but "agua y hielo". */
const leadingISound = /^h?[ií](?![aeoáéó])/i;

/** Joins `items` as "a, b and c". */
export function formatList(items: readonly string[], { t }: Locale): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2) {
    return lastItem;
  }
  const leadingItems = items.slice(0, -1).join(', ');
  return t(
    leadingISound.test(lastItem)
      ? msg({ message: `${leadingItems} and ${lastItem}`, context: 'before the sound i' })
      : msg`${leadingItems} and ${lastItem}`,
  );
}
