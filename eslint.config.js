import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// A layer may import only the layers that follow it in its list.
const APP_LAYERS = [
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components', './src/hooks'],
  ['./src/stores', './src/services'],
  ['./src/utils', './src/constants', './src/locales'],
];
const BACKEND_LAYERS = [
  ['./backend/routes'],
  ['./backend/controllers', './backend/jobs'],
  ['./backend/services'],
  ['./backend/models'],
];

const APP_PATHS = ['./src', './App.js', './index.js'];

const DEVICE_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-picker/picker',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-restart',
  'react-native-vision-camera',
];

function buildLayerZones(layers) {
  return layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
  }));
}

const restrictedZones = [
  ...buildLayerZones(APP_LAYERS),
  ...buildLayerZones(BACKEND_LAYERS),
  {
    target: [...APP_PATHS, './backend', './domain'],
    from: ['./dev', './test', './benchmark'],
  },
  { target: [...APP_LAYERS.flat(), './App.js'], from: './src/device' },
  { target: [...APP_PATHS, './domain'], from: './backend' },
  { target: ['./backend', './domain'], from: './src' },
];

export default [
  { ignores: ['android/', 'ios/', 'coverage/', '.data/', '**/build/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin, react },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
    },
    settings: {
      react: { version: 'detect' },
      'import/ignore': ['node_modules/(?!@domelda)', '\\.json$'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/default': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      // The resolver does not read `exports`, and these packages have no `main`.
      'import/no-unresolved': [
        'error',
        { ignore: ['^eld/', '^file-type$', '^uuid$'] },
      ],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message:
            'React Native renders a string only inside a Text component.',
        },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    languageOptions: {
      globals: {
        __DEV__: 'readonly',
        AbortController: 'readonly',
        FormData: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        fetch: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
    rules: { 'no-console': 'error' },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_PACKAGES] },
  },
  {
    files: [
      'backend/**',
      'benchmark/**',
      'dev/**',
      'test/**',
      '.ci/**',
      '*.cjs',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['dev/preview/**', 'test/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
];
