import type { MessageDescriptor } from '@lingui/core';
import type { BuiltInText } from './entities/FormText';

/** A group of built-in texts. Keys are stored, so never rename or remove a released entry. */
export interface Vocabulary<Name extends string = string> {
  /** The value to store, by entry name. */
  entries: Record<Name, BuiltInText>;
  /** The same values, in display order. */
  options: BuiltInText[];
  /** By stored key. */
  messages: Map<string, MessageDescriptor>;
}

/** Each key is `<namespace>.<name>`, such as `hazard.ladder`. */
export function defineVocabulary<Name extends string>(
  namespace: string,
  messagesByName: Record<Name, MessageDescriptor>,
): Vocabulary<Name> {
  const entries = {} as Record<Name, BuiltInText>;
  const messages = new Map<string, MessageDescriptor>();
  for (const name of Object.keys(messagesByName) as Name[]) {
    const key = `${namespace}.${name}`;
    entries[name] = { key };
    messages.set(key, messagesByName[name]);
  }
  return { entries, options: Object.values(entries), messages };
}
