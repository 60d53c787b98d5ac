/** Ordered from the top layer to the bottom layer. A layer imports only the layers after it. */
const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

const NATIVE_ONLY_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-date-picker',
  'react-native-localize',
  'react-native-quick-crypto',
  'react-native-share',
];

const BARREL_MODULES = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.7 MB of bytecode.',
    allowTypeImports: true,
  },
  {
    name: 'date-fns',
    message: 'Import date-fns/<function>: Metro does not remove unused exports.',
    allowTypeImports: true,
  },
];

const restrictImports = (directories, modules = []) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      paths: [
        ...BARREL_MODULES,
        ...modules.map(name => ({ name, message: 'Only src/native imports native-only modules.' })),
      ],
      patterns: [
        {
          group: directories.map(directory => `../**/${directory}/**`),
          message: `Imports point one way: ${LAYERS.join(' > ')}.`,
          allowTypeImports: true,
        },
      ],
    },
  ],
});

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import', 'simple-import-sort'],
  ignorePatterns: ['android/', 'build/', 'ios/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'error',
    'import/no-duplicates': 'error',
    'no-console': 'error',
    'no-nested-ternary': 'error',
    'react-native/no-color-literals': 'error',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { fixStyle: 'inline-type-imports' },
        ],
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-import-type-side-effects': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
      },
    },
    ...LAYERS.map((layer, index) => ({
      files: [`src/${layer}/**`],
      excludedFiles: TEST_FILES,
      rules: restrictImports(
        [...LAYERS.slice(0, index), 'native', 'dev', 'test'],
        NATIVE_ONLY_MODULES,
      ),
    })),
    {
      files: ['src/native/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(['app', 'screens', 'widgets', 'dev', 'test']),
    },
    { files: ['test/**', 'jest.setup.js'], env: { jest: true, node: true } },
    { files: ['dev/**', 'test/e2e/**'], env: { browser: true } },
    {
      files: ['bench/**', 'scripts/**', 'dev/*.js'],
      env: { node: true },
      rules: { 'no-console': 'off' },
    },
  ],
};
