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
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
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
