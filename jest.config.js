const {availableParallelism} = require('node:os');

// Server dependencies that ship only as ES modules, which Jest must transform.
const ESM_PACKAGES = [
  '@exodus',
  '@noble',
  '@peculiar',
  'asn1js',
  'bytestreamjs',
  'encoding-sniffer',
  'pkijs',
  'uuid',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.dev/'],
};

module.exports = {
  // The default leaves one core idle, although the server tests mostly wait for the emulators.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
  projects: [
    {...nodeProject, displayName: 'domain', testMatch: ['<rootDir>/domain/**/*.test.ts']},
    {
      ...nodeProject,
      displayName: 'server',
      moduleNameMapper: {'^pdfkit$': '<rootDir>/test/jest/loadPdfkit.js'},
      testMatch: ['<rootDir>/{functions/src,dev,test/rules,test/integration}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test/app}/**/*.test.{ts,tsx}'],
      resolver: '<rootDir>/test/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/jest/setupApp.ts'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|@shopify|@notifee|@bugsnag|@dr.pogodin|@?firebase|standard-navigation|uuid)/)',
      ],
      modulePathIgnorePatterns: ['<rootDir>/.dev/'],
    },
  ],
};
