import { msg, plural } from '@lingui/core/macro';
import linguiConfig from '../../../../lingui.config';
import { createTestLocale } from '../../../../test/standIns/testLocale';
import { getI18n, languages, selectLanguage } from '../../locale';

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

test('locales of one language share an i18n instance', () => {
  expect(createTestLocale('es-MX').i18n).toBe(createTestLocale('es-US').i18n);
});

test('each i18n instance keeps its language while others are in use', () => {
  expect(languages.map(getI18n).map(({ locale }) => locale)).toEqual(languages);
});

test('a message that is not extracted shows its English', () => {
  const count = 2;
  const message = msg`Found ${plural(count, { one: '# sample', other: '# samples' })}`;
  expect(getI18n('fr')._(message)).toBe('Found 2 samples');
});
