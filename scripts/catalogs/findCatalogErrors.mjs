import { findCanadianSpelling } from './findCanadianSpelling.mjs';
import { parseMessage } from './parseMessage.mjs';

/** The one catalogue that holds only the messages that differ from the source. */
const overrideLanguage = 'en-US';

function findTextError(language, message, translation) {
  if (/'[{}]/.test(translation)) {
    return 'straight apostrophe before a brace; write ’';
  }
  let expected, actual;
  try {
    [expected, actual] = [message, translation].map(parseMessage);
  } catch (error) {
    return `invalid ICU syntax (${error.message.split('\n')[0]})`;
  }
  if (actual.placeholders.join() !== expected.placeholders.join()) {
    return `mismatched placeholders: expected [${expected.placeholders}], found [${actual.placeholders}]`;
  }
  const canadianWord = language === overrideLanguage && findCanadianSpelling(actual.text);
  return canadianWord ? `no US override for "${canadianWord}"` : undefined;
}

function findEntryError(language, sourceEntry, catalogEntry) {
  if (!sourceEntry) {
    return 'stale entry, no longer in the source';
  }
  const { message } = sourceEntry;
  if (language === overrideLanguage) {
    return findTextError(language, message, catalogEntry?.translation || message);
  }
  if (!catalogEntry || catalogEntry.obsolete) {
    return 'not extracted; run "npm run i18n:extract"';
  }
  return catalogEntry.translation?.trim()
    ? findTextError(language, message, catalogEntry.translation)
    : 'missing translation';
}

/** `sourceMessages` has Lingui's entries by message id, and `catalogs` the same for each language. */
export function findCatalogErrors(sourceMessages, catalogs) {
  return Object.entries(catalogs).flatMap(([language, catalog]) =>
    Object.entries({ ...catalog, ...sourceMessages }).flatMap(([id, { message }]) => {
      const reason = findEntryError(language, sourceMessages[id], catalog?.[id]);
      return reason ? [{ language, message, reason }] : [];
    }),
  );
}
