module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/.venv', '*.generated.ts'],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-console': 'error',
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        // tsconfig.json's `lib` rejects the other APIs that Hermes lacks.
        'no-restricted-properties': [
          'error',
          ...['DisplayNames', 'Locale', 'RelativeTimeFormat'].map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
          {
            property: 'formatToParts',
            message: 'Hermes on iOS lacks it for numbers.',
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name=/^(notation|signDisplay)$/]',
            message: 'Hermes on iOS lacks this option of Intl.NumberFormat.',
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/dev/**', '**/test/**'],
                message: 'Stand-ins are passed in by an entry point.',
              },
              {
                group: ['**/services/native/**'],
                message: 'Only index.js imports native adapters.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['server/vanward/web/static/scripts/**'],
      env: { browser: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['scripts/**', 'benchmarks/**'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      rules: { 'no-console': 'off' },
    },
  ],
};
