import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { DeliveryAttempt, SentCopy } from '../../../domain/entities/SentCopy';

/** An arbitrary choice that does not depend on the order of the arguments. */
const chooseEither = <Value>(first: Value, second: Value): Value =>
  JSON.stringify(first) <= JSON.stringify(second) ? first : second;

/** Keeps the longer list's order, so the result does not depend on the order of the arguments. */
export function uniteById<Item extends { id: string }>(
  first: Item[],
  second: Item[],
  mergeItems: (first: Item, second: Item) => Item = chooseEither,
): Item[] {
  const joinIds = (items: Item[]): string => items.map(({ id }) => id).join();
  const isFirstLeading =
    first.length === second.length
      ? joinIds(first) <= joinIds(second)
      : first.length > second.length;
  const itemsById = new Map<string, Item>();
  for (const item of isFirstLeading ? [...first, ...second] : [...second, ...first]) {
    const existing = itemsById.get(item.id);
    itemsById.set(item.id, existing ? mergeItems(existing, item) : item);
  }
  return [...itemsById.values()];
}

/** An answer beats no answer, and "sent" beats "not sent". */
const mergeAttempts = (first: DeliveryAttempt, second: DeliveryAttempt): DeliveryAttempt =>
  first.state === 'confirmed' || second.state === 'pending' ? first : second;

const mergeCopies = (first: SentCopy, second: SentCopy): SentCopy => ({
  ...chooseEither(first, second),
  attempts: uniteById(first.attempts, second.attempts, mergeAttempts),
});

/** The lists from which no merge removes anything. */
export const uniteHistory = (
  first: FieldForm,
  second: FieldForm,
): Pick<FieldForm, 'sentCopies' | 'versions' | 'retiredRevisions'> => ({
  sentCopies: uniteById(first.sentCopies, second.sentCopies, mergeCopies),
  versions: uniteById(first.versions, second.versions),
  retiredRevisions: uniteById(first.retiredRevisions, second.retiredRevisions),
});
