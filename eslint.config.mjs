import js from '@eslint/js';
import imports from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// From the top down: a layer imports only itself and the layers below it.
const LAYERS = [
  'App.js',
  'navigation',
  'screens',
  'commands',
  'sheets',
  'components',
  'hooks',
  'providers',
  'actions',
  'db',
  'services',
  'rules',
  'config',
  'log.js',
].map((name) => `./src/${name}`);
const INTERFACE = LAYERS.slice(0, LAYERS.indexOf('./src/actions'));

const upwardImports = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports point down the layers; see docs/architecture.md.',
}));

const NOT_IN_HERMES = 'Hermes lacks this, though Node and Chromium have it.';

export default [
  { ignores: ['dist', 'out', 'coverage', 'android', 'ios', 'vendor'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: {
      ecmaVersion: 'latest',
      globals: globals['shared-node-browser'],
    },
    plugins: { 'import-x': imports, 'react-hooks': hooks },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      // Logs can be read off the phone, so only src/log.js writes any.
      'no-console': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImports,
            { target: './src', from: ['./preview', './testing', './e2e'] },
            {
              target: INTERFACE,
              from: ['./src/db', './src/services'],
              message: 'The interface goes through actions.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: String.raw`TemplateElement[value.raw=/\\[pP]\{/], Literal[raw=/^['"].*\\[pP]\{/]`,
          message:
            'Hermes may lack Unicode properties; see src/rules/characters.js.',
        },
        {
          selector:
            ':matches(JSXAttribute[name.name=/^sticky/], Property[key.name=/^sticky/])',
          message:
            'In a sticky header, a finger that moves at all cancels its press.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder'].map((name) => ({
          name,
          message: NOT_IN_HERMES,
        })),
        ...['fetch', 'WebSocket'].map((name) => ({
          name,
          message: 'Nothing leaves the phone.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((banned) => ({ ...banned, message: NOT_IN_HERMES })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/Buttons/Touchable.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: [
            'Button',
            'Pressable',
            'TouchableHighlight',
            'TouchableOpacity',
            'TouchableWithoutFeedback',
          ],
          message: 'Use Touchable, which guards against double taps.',
        },
      ],
    },
  },
  {
    files: ['src/{actions,rules,db,config}/**'],
    rules: {
      'no-restricted-imports': ['error', 'react', 'react-native'],
    },
  },
  {
    files: ['preview/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['*.config.js', '**/*.mjs', '{e2e,bench,release,billing}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'testing/**'],
    languageOptions: {
      globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' },
    },
  },
];
