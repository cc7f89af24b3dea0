import { msg, plural } from '@lingui/core/macro';
import linguiConfig from '../../../../lingui.config';
import { createTestLocale } from '../../../../test/standIns/testLocale';
import { languages, selectLanguage } from '../../locale';

test('each language has a catalogue', () => {
  expect(linguiConfig.locales).toEqual(languages);
});

test.each([
  [['en-CA'], 'CA', 'en'],
  [['en-US'], 'US', 'en-US'],
  [['en-US'], 'CA', 'en-US'],
  [['en'], 'US', 'en-US'],
  [['en-GB', 'fr-FR'], 'GB', 'en'],
  [['es-419', 'en-US'], '419', 'es'],
  [['de-CH', 'fr-CH'], 'CH', 'fr'],
  [['de-DE'], 'DE', 'en'],
  [['zh-Hans-US'], 'US', 'en-US'],
])('selects for %j in %s the language %s', (languageTags, country, expected) => {
  expect(selectLanguage({ languageTags, country })).toBe(expected);
});

test.each([
  ['en-US', 'letter', 'in'],
  ['fr-CA', 'letter', 'in'],
  ['es-419', 'letter', 'in'],
  ['es-MX', 'letter', 'mm'],
  ['en-GB', 'a4', 'mm'],
  ['de-DE', 'a4', 'mm'],
])('%s defaults to %s paper and the unit %s', (tag, defaultPaperSize, defaultLengthUnit) => {
  expect(createTestLocale(tag).region).toMatchObject({ defaultPaperSize, defaultLengthUnit });
});

test('each locale keeps its language while others are in use', () => {
  const locales = languages.map(language => createTestLocale('en-CA', language));
  expect(locales.map(({ t }) => t(msg`Labour`))).toEqual([
    'Labour',
    'Labor',
    'Mano de obra',
    'Main-d’œuvre',
  ]);
});

test('a value that looks like an escape sequence stays as typed', () => {
  const jobNumber = 'B\\x41\\u0042';
  expect(createTestLocale('es-US').t(msg`Job ${jobNumber}`)).toBe(`Obra ${jobNumber}`);
});

test('a message that is not extracted shows its English', () => {
  const count = 2;
  const message = msg`Found ${plural(count, { one: '# sample', other: '# samples' })}`;
  expect(createTestLocale('fr-CA').t(message)).toBe('Found 2 samples');
});
