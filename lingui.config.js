const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'en-US', 'es', 'fr'],
  fallbackLocales: { 'en-US': 'en' },
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}',
      include: ['<rootDir>/App.tsx', '<rootDir>/src'],
      exclude: ['**/tests/**', '**/*.d.ts', '<rootDir>/src/locales/**'],
    },
  ],
  // Without origins, moving code changes no catalogue.
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  orderBy: 'message',
  compileNamespace: 'ts',
};
