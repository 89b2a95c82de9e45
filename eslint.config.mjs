import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

// A directory of src/ may import only from its own layer and those after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['sync'],
  ['storage'],
  ['services'],
  ['adapters'],
  ['domain'],
  ['helpers', 'i18n', 'constants', 'config', 'types'],
];

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/*',
  '@kingstinct/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-biometrics',
  'react-native-config',
  'react-native-health-connect',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-quick-*',
  'react-native-share',
];

function restrictImports(directory, upperDirectories) {
  const forbiddenDirectories = [...upperDirectories, 'dev', 'e2e', 'tests'].join('|');
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenDirectories})/`,
      message: `src/${directory} may import only from the layers below it.`,
    },
  ];
  if (directory !== 'adapters') {
    patterns.push(
      { group: NATIVE_ONLY_LIBRARIES, message: 'Use this library through an adapter.' },
      {
        regex: '^(\\.\\./)+adapters/',
        allowTypeImports: true,
        message: 'Only index.js constructs adapters.',
      },
    );
  }
  if (directory === 'domain') {
    patterns.push({ regex: '^(react|axios)', message: 'src/domain has no React and no I/O.' });
  }
  return {
    files: [`src/${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  { ignores: ['.cache', '.dev-data', 'android', 'build', 'ios', 'server', 'src/types/generated'] },
  ...typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    ignores: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js', '**/*.test.*', 'tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  ...LAYERS.flatMap((layer, index) =>
    layer.map(directory => restrictImports(directory, LAYERS.slice(0, index).flat())),
  ),
];
