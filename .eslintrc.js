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

const TEXT_PROP = `/^(${TRANSLATED_PROPS.join('|')})$/`;
const LETTER = '/[A-Za-z\\u0900-\\u0dff]/';
const TEXT = `:matches(Literal[value=${LETTER}][raw=/^['"]/], TemplateLiteral[quasis.0.value.raw=${LETTER}], TemplateLiteral[quasis.1.value.raw=${LETTER}])`;
// i18next/no-literal-string skips templates, object properties and JSX inside other props.
const UNTRANSLATED_TEXT = [
  `JSXText[value=${LETTER}]`,
  `JSXElement > JSXExpressionContainer > ${TEXT}`,
  `JSXAttribute[name.name=${TEXT_PROP}] > ${TEXT}`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer > ${TEXT}`,
  `Property[key.name=${TEXT_PROP}] > ${TEXT}`,
].map((selector) => ({ selector, message: 'Translate this text with t().' }));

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
        'no-restricted-syntax': ['error', ...UNTRANSLATED_TEXT],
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
