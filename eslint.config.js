import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each layer may import only from those after it.
const LAYERS = [
  'src/navigation',
  'src/screens',
  'src/components',
  'src/store',
  'src/services',
  'src/utils',
  'src/domain',
];
const SHIPPED = ['index.js', 'App.js', 'src', 'functions'];
const FIREBASE_AND_STORAGE = [
  'firebase',
  'firebase/*',
  '@react-native-async-storage/*',
  'expo-file-system',
  'expo-secure-store',
];

const zones = [
  ...LAYERS.slice(1).map((target, i) => ({ target, from: LAYERS.slice(0, i + 1) })),
  { target: SHIPPED, from: ['dev', 'test', 'bench'] },
  { target: ['src/screens', 'src/components', 'src/navigation'], from: 'src/services' },
  { target: 'src/store', from: 'src/services/device', message: 'An entry point hands these in.' },
  { target: ['src', 'functions/contract'], from: 'functions/src' },
  { target: 'functions', from: 'src' },
];

const forbid = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

export default defineConfig([
  globalIgnores(['**/.work', '**/.expo', 'android', 'ios']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default': 'off',
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'functions/**'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['src/{screens,components,navigation,store}/**'],
    rules: forbid(...FIREBASE_AND_STORAGE, 'react-native-maps'),
  },
  {
    files: ['src/domain/**', 'functions/contract/**'],
    rules: forbid(...FIREBASE_AND_STORAGE, 'react', 'react-*', 'expo*', 'node:*'),
  },
  {
    files: ['{functions,dev,test,bench,config}/**', '*.config.js', '**/*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
]);
