const NATIVE_ONLY_PACKAGES = [
  '@react-native-community/netinfo',
  'react-native-blob-util',
  'react-native-get-random-values',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-tcp-socket',
  'react-native-vision-camera',
];
const REACT_PACKAGES = ['react', 'react-*', '@react-*/*', '@reduxjs/*'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'viewer', 'bench', 'scripts'];

/** Returns patterns that match relative imports from any of `directories`. */
const matchDirectories = directories =>
  directories.flatMap(directory => [`./**/${directory}/**`, `../**/${directory}/**`]);

const NATIVE_IMPORTS = [...NATIVE_ONLY_PACKAGES, ...matchDirectories(['native', 'specs'])];

/** Returns an override that forbids `files` to import from `directories` or `packages`. */
const restrictImports = (files, directories, packages) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...matchDirectories([...TOOLING_DIRECTORIES, ...directories]), ...packages],
            message: 'This import breaks the layer order in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const ABOVE_STORE = ['screens', 'navigation', 'components', 'hooks'];
const ABOVE_SERVICES = [...ABOVE_STORE, 'store'];
const ABOVE_DOMAIN = [...ABOVE_SERVICES, 'services'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: [
    'dist/',
    'android/',
    'ios/',
    'test-results/',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  rules: { 'no-bitwise': 'off' },
  overrides: [
    { files: ['*.mts', '*.mjs'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
    restrictImports(['App.tsx', 'src/**'], [], NATIVE_IMPORTS),
    restrictImports(['src/components/**', 'src/hooks/**'], ['screens'], NATIVE_IMPORTS),
    restrictImports(['src/store/**'], ABOVE_STORE, NATIVE_IMPORTS),
    restrictImports(['src/services/**'], ABOVE_SERVICES, NATIVE_IMPORTS),
    restrictImports(['src/services/native/**'], ABOVE_SERVICES, []),
    restrictImports(['src/domain/**', 'src/config/**'], ABOVE_DOMAIN, [
      ...NATIVE_IMPORTS,
      ...REACT_PACKAGES,
    ]),
    restrictImports(
      ['viewer/**'],
      ABOVE_DOMAIN.map(directory => `src/${directory}`),
      REACT_PACKAGES,
    ),
  ],
};
