import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'apps/*/test/**'];
const APP_NAMES = ['phone', 'companion', 'diagnostics'];

/** Imports run dev, e2e, bench → apps → packages. `devExceptions` are relative to `dev/`. */
function createImportRule(devExceptions) {
  const zones = [
    { target: './packages', from: './apps' },
    { target: './packages/protocol', from: './packages/client' },
    { target: ['./apps', './packages'], from: ['./e2e', './bench'] },
    { target: ['./apps', './packages'], from: './dev', except: devExceptions },
    ...APP_NAMES.map((name) => ({ target: `./apps/${name}`, from: './apps', except: [name] })),
  ];
  return { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] };
}

const NATIVE_ONLY_MODULES = [
  '@react-native-community/netinfo',
  'expo-clipboard',
  'expo-constants',
  'expo-device',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-local-authentication',
  'expo-secure-store',
  'react-native-quick-crypto',
  'react-native-vision-camera*',
  '**/modules/**',
];

export default defineConfig(
  globalIgnores([
    'test-results/',
    '**/dist',
    '**/.expo',
    '.dev-data',
    '.toolchains',
    'apps/phone/{ios,android}',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptConfigs.strict.at(-1).rules,
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      // TypeScript checks these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      ...createImportRule([]),
    },
  },
  {
    files: TEST_FILES,
    rules: { ...createImportRule(['fakes']), '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['dev/fakes/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', 'vitest', '@jest/globals', '@playwright/test'] },
  },
  {
    // Hermes lacks these.
    files: ['packages/**', 'apps/phone/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter' },
        { property: 'toSorted' },
      ],
    },
  },
  {
    files: ['apps/phone/src/**'],
    ignores: ['apps/phone/src/platform/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: NATIVE_ONLY_MODULES,
              message: 'Only src/platform imports native-only modules. Use Services.',
            },
          ],
        },
      ],
    },
  },
);
