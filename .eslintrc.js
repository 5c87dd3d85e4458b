const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/.dev/', '/android/', '/ios/', '/coverage/', '**/functions/lib/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['index.ts', 'src/**', 'domain/**', 'functions/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {target: ['index.ts', 'src', 'domain', 'functions'], from: ['dev', 'test']},
              {target: ['src', 'domain'], from: 'functions'},
              {target: ['functions', 'domain'], from: 'src'},
              {
                target: ['src/screens', 'src/components'],
                from: ['src/stores', 'src/services', 'src/containers'],
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      },
    },
    {
      files: ['domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@react-*', 'firebase', 'firebase-*']},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: [
              "MemberExpression[object.name='Date'][property.name='now']",
              "NewExpression[callee.name='Date'][arguments.length=0]",
              "CallExpression[callee.name='dayjs'][arguments.length=0]",
            ].join(', '),
            message: 'domain/ does not read the clock. Take `today` or `nowMs` as a parameter.',
          },
        ],
      },
    },
    {
      files: [...TEST_FILES, 'test/jest/**'],
      env: {jest: true},
      rules: {
        'jest/consistent-test-it': ['error', {fn: 'test', withinDescribe: 'test'}],
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'assert*']}],
      },
    },
  ],
};
