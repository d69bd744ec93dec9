import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** What each folder of src may import from the others. */
const MAY_IMPORT = {
  navigations: ['screens', 'components', 'context', 'core'],
  screens: ['components', 'context', 'core'],
  components: ['context', 'core'],
  context: ['core', 'data', 'platform'],
  data: ['core'],
  core: [],
  platform: [],
};

const importRules = Object.entries(MAY_IMPORT).map(([folder, allowed]) => {
  const barred = Object.keys(MAY_IMPORT).filter((f) => f !== folder && !allowed.includes(f));
  const pattern = {
    regex: `^(\\.\\./)+(${barred.join('|')}|scripts|testing)/`,
    message: `src/${folder} may import: ${allowed.join(', ') || 'no other folder'}.`,
  };
  return {
    files: [`src/${folder}/**/*.js`],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
});

/** Tests build on the scripts, so a script must run without them. */
const scriptImportRule = {
  files: ['scripts/**/*.js'],
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: '^(\\.\\./)+(e2e|testing)/',
            message: 'e2e and testing import from scripts, and never the other way.',
          },
        ],
      },
    ],
  },
};

const NOT_IN_HERMES = 'Hermes, the engine on phones, lacks this.';

export default [
  { ignores: ['build/', '.cache/', 'android/', 'ios/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { eqeqeq: 'error', 'prefer-const': 'error', 'no-var': 'error' },
  },
  { files: ['src/**/*.js'], ...reactHooks.configs.flat.recommended },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['**/*.web.js', '**/*.test.js'],
    languageOptions: {
      globals: {
        console: 'readonly',
        setTimeout: 'readonly',
        setInterval: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
        TextDecoder: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    // Other gaps (crypto, Array.fromAsync, RegExp.escape) fall to no-undef and tsconfig's lib.
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXOpeningElement[name.name!="AppText"] > JSXAttribute[name.name="aria-live"]',
          message: 'iOS has no live regions. Put aria-live on an AppText, which announces itself.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
        {
          selector: '[callee.name="RegExp"][arguments.1.value=/v/]',
          message: NOT_IN_HERMES,
        },
      ],
    },
  },
  ...importRules,
  scriptImportRule,
  { files: ['web/**/*.js', 'src/**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['*.config.{js,cjs}', '{scripts,testing,e2e}/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'scripts/{bench,browser,screens}/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['testing/**', '**/*.test.js'], languageOptions: { globals: globals.jest } },
];
