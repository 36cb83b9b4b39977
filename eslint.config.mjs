import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'expo-asset',
  'expo-keep-awake',
  'react-native-device-info',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-share',
  'react-native-sound',
  'react-native-sqlite-storage',
  'react-native-webview',
];

const TEST_FILES = ['**/__tests__/**', '**/test/**', '**/jest.setup.js'];

const noReact = {
  regex: '^(react|react-dom|react-native.*|@react-native.*|expo.*)(/|$)',
  message: 'This code also runs without React and React Native.',
};
const noNode = { regex: '^node:', message: 'This code also runs outside Node.' };
const noTestCode = {
  regex: '(^|/)(test|__tests__)(/|$)',
  message: 'Source code must not import test code.',
};
const noDeviceLibraries = {
  group: DEVICE_LIBRARIES,
  message: 'Use PlatformServices; only src/platform/native imports this library.',
};
const onlyModelTypes = {
  regex: '^@spritefold/core$|/compiler(/|$)',
  allowTypeImports: true,
  message: 'The runtime imports only types from core and the compiler, to keep the player small.',
};
const onlyRuntime = {
  regex: '^@spritefold/engine$',
  allowTypeImports: true,
  message: 'Import @spritefold/engine/runtime, which leaves out the compiler.',
};

/** Returns a pattern that rejects every workspace except `names`. */
function allowWorkspaces(...names) {
  return {
    regex: `^@spritefold/(?!(${names.join('|')})(/|$))`,
    message: `This directory may import only these workspaces: ${names.join(', ') || 'none'}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const portable = [noReact, noNode, noTestCode];
const client = [
  allowWorkspaces('script', 'core', 'engine', 'player', 'content'),
  noNode,
  noTestCode,
];

export default defineConfig(
  globalIgnores([
    '**/{build,dist,generated,coverage,test-results,.expo}/',
    'client/{android,ios}/',
    'screenshots/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [...TEST_FILES, 'e2e/**'],
    languageOptions: {
      globals: { ...globals.jest, ...globals.node, requestAnimationFrame: 'readonly' },
    },
    // Tests are not type-checked, so nothing else finds an undefined name in them.
    rules: { 'no-undef': 'error' },
  },
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['{client,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['client/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it, although Node and browsers have it.' },
      ],
    },
  },

  restrictImports(['packages/script/src/**'], allowWorkspaces(), ...portable),
  restrictImports(['packages/core/src/**'], allowWorkspaces('script'), ...portable),
  restrictImports(['packages/engine/src/**'], allowWorkspaces('script', 'core'), ...portable),
  restrictImports(
    ['packages/engine/src/runtime/**'],
    allowWorkspaces('script', 'core'),
    onlyModelTypes,
    ...portable,
  ),
  restrictImports(['packages/player/src/**'], allowWorkspaces('engine'), onlyRuntime, ...portable),
  restrictImports(['client/{App.tsx,index.js}', 'client/src/**'], ...client, noDeviceLibraries),
  restrictImports(['client/src/platform/native/**'], ...client),
  restrictImports(['client/src/rendering/**'], ...client, noReact),
  restrictImports(['server/src/**'], allowWorkspaces('core'), noTestCode),
);
