import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// The directories of src/, highest first. A directory imports none that precedes it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'data',
  'player',
  'bluetooth',
  'theme',
  'format',
  'i18n',
];

const SCREEN_NAMES = readdirSync(new URL('src/screens', import.meta.url))
  .filter(fileName => fileName.endsWith('Screen.js'))
  .map(fileName => fileName.replace('Screen.js', ''));

const TEXT_PROPS = [
  '.*[lL]abel',
  '.*[tT]itle',
  '.*[mM]essage',
  'hint',
  'accessibilityHint',
  'placeholder',
];
const TEST_FILES = ['**/*.test.js', 'testing/**'];

// Hermes lacks these, wholly or in part, which no test in Node or Chromium would notice.
const UNSUPPORTED_GLOBALS = ['crypto', 'Intl', 'localStorage', 'structuredClone'];

const PACKAGE_INDEX_PATTERN = {
  regex: '^(date-fns|lucide-react-native)$',
  message: 'Metro bundles a whole index. Import date-fns/NAME or lucide-react-native/icons/NAME.',
};
const DEV_CODE_PATTERN = createDirectoryPattern(
  ['dev', 'testing'],
  'Production code must work without dev/ and testing/.',
);
const NATIVE_ADAPTER_PATTERN = createDirectoryPattern(
  ['services'],
  'Only entry points import native adapters. Call useServices().',
);

function createDirectoryPattern(directories, message) {
  return { regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`, message };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [PACKAGE_INDEX_PATTERN, DEV_CODE_PATTERN, ...patterns] },
      ],
    },
  };
}

function listLayerPatterns(layer) {
  const higherLayerPatterns = LAYERS.slice(0, LAYERS.indexOf(layer)).map(higherLayer =>
    createDirectoryPattern([higherLayer], `src/${layer} is a lower layer than src/${higherLayer}.`),
  );
  return [NATIVE_ADAPTER_PATTERN, ...higherLayerPatterns];
}

function restrictLayerImports(layer) {
  return restrictImports([`src/${layer}/**`], listLayerPatterns(layer));
}

function restrictScreenImports(name) {
  const otherScreenPattern = {
    regex: `^(\\.\\.?/)+(?!${name}/)[A-Z]\\w*/`,
    caseSensitive: true,
    message: 'A part that two screens use belongs in src/components.',
  };
  return restrictImports(
    [`src/screens/${name}Screen.js`, `src/screens/${name}/**`],
    [...listLayerPatterns('screens'), otherScreenPattern],
  );
}

export default [
  { ignores: ['android/', 'ios/', 'server/', 'coverage/', '**/build/', 'src/data/generated/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  { ...reactHooks.configs.flat.recommended, files: ['**/*.js'] },
  {
    linterOptions: { noInlineConfig: true },
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        cancelAnimationFrame: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal[value=/[a-z]/]`,
          message: 'Text that riders see or hear goes through i18next.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message: 'A string outside Text is an error on a phone.',
        },
      ],
    },
  },
  ...LAYERS.map(restrictLayerImports),
  ...SCREEN_NAMES.map(restrictScreenImports),
  restrictImports(['src/services/**'], []),
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['dev/preview/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.mjs', '*.config.js', '.prettierrc.js', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
];
