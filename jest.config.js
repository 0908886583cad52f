// These packages ship ES modules or Flow, so Jest must transform them.
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-error-boundary',
  'uuid',
  'd3-[a-z-]+',
  'internmap',
  'htmlparser2',
  'entities',
  'dom[a-z-]+',
];

const serverConfig = {
  globalSetup: '<rootDir>/__tests__/support/startServer.ts',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.ts',
};

const sharedConfig = {
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
};

module.exports = {
  testTimeout: 60_000,
  // The tests with a server spend much of their time waiting for it.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/{domain,database,services,store,project}/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'sqlite-3.8',
      testMatch: ['<rootDir>/__tests__/{database,services}/**/*.test.ts'],
      globals: { usesLegacySqlite: true },
    },
    {
      ...sharedConfig,
      ...serverConfig,
      displayName: 'with-server',
      testMatch: ['<rootDir>/__tests__/integration/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      ...serverConfig,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/unmountAfterEach.ts'],
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/__tests__/screens/**/*.test.tsx'],
    },
  ],
};
