const lingui = require('eslint-plugin-lingui');

/** The files in which all user-visible text must be marked for translation. */
const localizedFiles = ['App.tsx', 'src/**/*.{ts,tsx}'];

const tailwindPrefixes =
  'bg|text|font|border|rounded|flex|items|justify|self|gap|opacity|overflow|inset|min|max|[wh]|[pm][xytblr]?';

/** A template literal is matched with its expressions removed. */
const nonTextPatterns = [
  // An identifier, key, path, extension or MIME type: no spaces, and no leading capital.
  '^[a-z0-9_.:/@#-][\\w.:/@#*+?=&%-]*$',
  // A constant or a native error code.
  '^[A-Z0-9]+(_[A-Z0-9]+)+$',
  // Names that are the same in every language.
  '^(UTC|PDF|CSV|Triplicate|Ø|L/2)$',
  // A route or class name.
  '^([A-Z][a-z]+){2,}$',
  // A list of Tailwind classes.
  `^(?=(.* )?([a-z]+:)?-?(${tailwindPrefixes})-)[a-z0-9 :/.%\\[\\]-]+$`,
  // SVG path data, transforms and colours.
  '^[MLQ][MLHVQCAZlhvaz\\d .,-]*$',
  '^(translate|scale|rotate|rgba)\\(',
  '^px px$',
  // A font or a form number's prefix.
  '^(Inter-\\w+|[A-Z]+-)$',
];

const nonTextNames = [
  { regex: { pattern: '([cC]lassName|[pP]attern)$' } },
  'testID',
  'initialRouteName',
  'screen',
  'fontFamily',
  'd',
  'transform',
  'viewBox',
];

const nonTextFunctions = [
  // For developers. An error that users read is a typed error.
  'Error',
  'TypeError',
  'RangeError',
  'console.*',
  'RegExp',
  'Symbol',
  '*.format',
  '*.normalize',
  '*.startsWith',
  '*.endsWith',
  '*.includes',
  'navigate',
  '{navigation,*.navigation,stack}.*',
];

// `nonTextPatterns` takes a lone lower-case word for an identifier. In these positions it is text.
const textName =
  '/^(label|title|subtitle|heading|placeholder|hint|caption|message|text|suffix|noun|what|alt|aria-label|aria-valuetext)$|[a-z](Label|Title|(?<!Key)Hint|Placeholder|Caption|Message|Text|Noun)$/';
const lowerCaseWord = '/^\\s*[a-z][a-z-]*[.:]?\\s*$/';
const textPositions = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${textName}]`,
  `JSXAttribute[name.name=${textName}] > JSXExpressionContainer`,
  `Property[key.name=${textName}]`,
].join(', ');
const wordLiteral = `:matches(Literal[raw=/^['"]/][value=${lowerCaseWord}], TemplateLiteral:has(> TemplateElement[value.raw=${lowerCaseWord}]))`;
const insideMessage =
  'TaggedTemplateExpression[tag.name="msg"] *, CallExpression[callee.name="msg"] *';

const unlocalizedWordRestrictions = [
  `JSXText[value=${lowerCaseWord}]`,
  `:matches(${textPositions}) > ${wordLiteral}`,
  `:matches(${textPositions}) > :matches(ConditionalExpression, LogicalExpression) > ${wordLiteral}`,
].map(selector => ({
  selector: `${selector}:not(${insideMessage})`,
  message: 'Word not marked for translation.',
}));

const globalInstanceMessage =
  "It uses Lingui's global instance, which has no language. Use locale.t(msg`…`).";

const bareChoiceRestriction = {
  selector: `CallExpression[callee.name=/^(plural|select|selectOrdinal)$/][arguments.1.type="ObjectExpression"]:not(${insideMessage})`,
  message: `Nest this macro in a message. ${globalInstanceMessage}`,
};

module.exports = [
  { ignores: ['src/locales/*.ts'] },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { lingui },
    rules: {
      'lingui/no-expression-in-message': 'error',
      'no-restricted-imports': [
        'error',
        { name: '@lingui/core/macro', importNames: ['t'], message: globalInstanceMessage },
        { name: '@lingui/core', importNames: ['i18n'], message: globalInstanceMessage },
      ],
      'no-restricted-syntax': ['error', bareChoiceRestriction],
    },
  },
  {
    files: localizedFiles,
    // Migrations hold the English of earlier formats, and the two modules only PDF syntax.
    ignores: [
      '**/tests/**',
      'src/domain/format/migrations/**',
      'src/features/documents/**/{writePdf,TextLayer}.ts',
    ],
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        { ignore: nonTextPatterns, ignoreNames: nonTextNames, ignoreFunctions: nonTextFunctions },
      ],
      'no-restricted-syntax': ['error', bareChoiceRestriction, ...unlocalizedWordRestrictions],
    },
  },
];
