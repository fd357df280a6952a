/** Packages that ship untranspiled ES modules or JSX. */
const TRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  '@10play',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
  'marked',
  'gifted-charts-core',
  'd3-',
  'internmap',
  'htmlparser2',
  'entities',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist', '/functions/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
    '<rootDir>/generated/vendor/',
  ],
};

function createBabelTransform(platform) {
  const options = {
    // The caller that Metro passes. Without `engine`, Babel rewrites named groups in patterns.
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
    // Jest runs CommonJS, where `import()` needs an experimental Node flag.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    '\\.[jt]sx?$': ['babel-jest', options],
    '\\.mjs$': ['babel-jest', options],
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: createBabelTransform(platform),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
      transform: createBabelTransform('ios'),
    },
    {
      ...sharedConfig,
      displayName: 'emulator',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.emulator.test.ts'],
      transform: createBabelTransform('ios'),
      setupFiles: ['<rootDir>/test/emulator/setupEnvironment.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
