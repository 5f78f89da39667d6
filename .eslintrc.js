const TRANSLATED_PROPS = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'description',
  'error',
  'hint',
  'message',
  'placeholder',
  'title',
  '.*[lL]abel',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['node_modules/', 'build/', 'dist/', '!.*.js'],
  parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: ['src/**/*.tsx'],
      plugins: ['i18next'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          { mode: 'jsx-only', 'jsx-attributes': { include: TRANSLATED_PROPS } },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': ['error', '__DEV__'],
        'no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            message:
              'Import lucide-react-native/icons/<name>: Metro does not tree-shake.',
          },
        ],
      },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
      rules: {
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
      },
    },
  ],
};
