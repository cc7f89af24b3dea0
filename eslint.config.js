const reactNative = require('@react-native/eslint-config/flat');
const boundaries = require('eslint-plugin-boundaries');
const linguiConfigs = require('./eslint.lingui');

/** The features that each feature may import, through their barrels. */
const featureImports = {
  backup: ['billing'],
  billing: ['company', 'delivery', 'form-types'],
  delivery: ['attachments'],
  export: ['delivery'],
  forms: [
    'billing',
    'form-types',
    'search',
    'export',
    'attachments',
    'photos',
    'projects',
    'signatures',
    'delivery',
  ],
  'form-types': ['ink', 'fittings', 'attachments', 'signatures'],
  signatures: ['ink', 'documents'],
  documents: ['attachments', 'photos'],
  photos: ['ink'],
  'start-day': ['forms', 'form-types', 'signatures', 'delivery'],
};

/** From the top down. A layer may import those after it. */
const layers = [
  'app',
  'feature',
  'components',
  'hooks',
  'navigation',
  'theme',
  'infrastructure',
  'application',
  'domain',
];

const element = (type, more) => ({ element: { type, ...more } });
/** The two inner barrels are React-free, for other features' domain and application code. */
const matchBarrels = name =>
  element('feature', {
    captured: { name },
    fileInternalPath: ['index.ts', 'domain/index.ts', 'application/index.ts'],
  });

const policies = [
  ...layers.map((layer, index) => ({
    from: element(layer),
    allow: {
      to: layers
        .slice(index)
        .filter(type => type !== 'feature')
        .map(type => element(type)),
    },
  })),
  { from: element('app'), allow: { to: matchBarrels('*') } },
  {
    from: element('device'),
    allow: { to: ['infrastructure', 'application', 'domain'].map(type => element(type)) },
  },

  ...Object.entries(featureImports).map(([name, others]) => ({
    from: element('feature', { captured: { name } }),
    allow: { to: others.map(matchBarrels) },
  })),
];

const restrictedImports = (...more) => [
  'error',
  {
    paths: [
      {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message: 'The barrel adds megabytes. Import from lucide-react-native/icons/….',
      },
    ],
    patterns: [
      { regex: '^\\.[./]*/(dev|test|bench)/', message: 'An entry point hands stand-ins in.' },
      ...more,
    ],
  },
];
const wiringOnly = { group: ['tsyringe'], message: 'Only assembleServices uses the container.' };
const useCasesOnly = [
  {
    regex: '/application/Core$',
    message: 'UI code gets a service by its token, never the stores or the ports.',
  },
  {
    regex: '/application/ServiceToken$',
    importNames: ['createServiceToken'],
    message: 'Declare a token beside its service, in an application directory.',
  },
];
const notInHermes = 'Hermes lacks it.';

module.exports = [
  { ignores: ['android', 'ios', 'dist', 'test-results', 'playwright-report'] },
  ...reactNative,
  ...linguiConfigs,
  { rules: { 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['test/jest*.js'],
    languageOptions: { globals: { jest: 'readonly', afterAll: 'readonly', afterEach: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    plugins: { '@typescript-eslint': require('@typescript-eslint/eslint-plugin') },
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['App.tsx', '{src,dev,bench}/**/*.{ts,tsx,mts}'],
    ignores: ['**/tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    plugins: { boundaries },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } },
      'boundaries/elements': [
        { type: 'feature', pattern: 'src/features/*', capture: ['name'] },
        { type: 'device', pattern: 'src/infrastructure/device' },
        ...layers
          .filter(type => type !== 'feature')
          .map(type => ({ type, pattern: `src/${type}` })),
      ],
    },
    rules: {
      'boundaries/dependencies': ['error', { default: 'disallow', policies }],
      '@typescript-eslint/no-restricted-imports': restrictedImports(wiringOnly),
      'no-restricted-globals': [
        'error',
        ...[
          'TextDecoder',
          'structuredClone',
          'crypto',
          'Buffer',
          'window',
          'document',
          'navigator',
        ].map(name => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({
          property,
          message: notInHermes,
        })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: notInHermes,
        },
      ],
    },
  },
  {
    files: ['src/**/{app,components,hooks,screens}/**/*.{ts,tsx}'],
    ignores: ['**/tests/**', 'src/components/serviceTokens.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': restrictedImports(wiringOnly, ...useCasesOnly),
    },
  },
  {
    files: ['src/app/assembleServices.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': restrictedImports() },
  },
  {
    files: ['src/**/{domain,application}/**/*.ts'],
    ignores: ['**/tests/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': restrictedImports(
        wiringOnly,
        {
          regex:
            '^[^.].*react|^react|^nativewind|/(components|hooks|navigation|theme|screens|infrastructure)(/|$)',
          message: 'Rules and use cases run in plain Node.',
        },
        {
          regex: `^(\\.\\./)+(${Object.values(featureImports).flat().join('|')})$`,
          message: "A feature's main barrel imports React Native. Import its domain barrel.",
        },
      ),
    },
  },
];
