import { findCatalogErrors } from '../../scripts/catalogs/findCatalogErrors.mjs';

const formCount = '{count, plural, one {# form} other {# forms}}';

/** Returns the reasons reported for one message. An undefined argument omits that entry. */
function checkEntry(language: string, message?: string, translation?: string) {
  const sourceMessages = message === undefined ? {} : { id: { message } };
  const catalog = translation === undefined ? {} : { id: { message, translation } };
  return findCatalogErrors(sourceMessages, { [language]: catalog }).map(({ reason }) => reason);
}

test.each([
  ['not extracted', 'fr', 'Save', undefined],
  ['stale entry', 'fr', undefined, 'Enregistrer'],
  ['stale entry', 'en-US', undefined, 'Labor'],
  ['missing translation', 'es', 'Save', ''],
  ['mismatched placeholders', 'es', 'To {name}', 'Para {nombre}'],
  ['mismatched placeholders', 'es', 'Tap <0>Done</0>', 'Toque Listo'],
  ['mismatched placeholders', 'es', formCount, '{count} formularios'],
  ['mismatched placeholders', 'es', formCount, '{count, plural, other {# formularios}}'],
  ['mismatched placeholders', 'es', formCount, '{count, plural, one {uno} other {varios}}'],
  ['invalid ICU syntax', 'es', 'To {name}', 'Para {name'],
  ['straight apostrophe', 'fr', 'From {name}', "D'{name}"],
  ['straight apostrophe', 'en', "Delete '{name}'", "Delete '{name}'"],
  ['no US override for "labour"', 'en-US', 'Add labour', undefined],
  ['no US override for "Centred"', 'en-US', 'Centred colour', 'Centred color'],
])('reports %s in %s for %j translated as %j', (reason, language, message, translation) => {
  expect(checkEntry(language, message, translation)).toEqual([expect.stringContaining(reason)]);
});

test.each([
  ['fr', '{first} from {name}', 'D’{name} : {first}'],
  ['fr', formCount, '{count, plural, one {# fiche} many {# de fiches} other {# fiches}}'],
  ['en-US', 'Add labour', 'Add labor'],
  ['en-US', 'Your four hours: {labourHours}', undefined],
])('accepts in %s %j translated as %j', (language, message, translation) => {
  expect(checkEntry(language, message, translation)).toEqual([]);
});
