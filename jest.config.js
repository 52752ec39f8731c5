// Neither Kuwait's zone nor UTC, so that any use of the device's zone fails a test.
process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@sentry',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

// Tests of code that does not use React Native run once, in plain Node.
const NODE_TEST_PATTERN = '/__tests__/(utils|locales|constants|config|dev|scripts|feed)/';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  // Metro bundles the source of these two. Babel cannot compile the worklets of their CommonJS builds.
  '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
};

const setupFilesAfterEnv = ['<rootDir>/test/fail-on-console.ts'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [NODE_TEST_PATTERN],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv,
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper,
  };
}

module.exports = {
  // With a cold cache, the first screen test of a run compiles the whole app.
  testTimeout: 300_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: `${NODE_TEST_PATTERN}.*\\.test\\.ts$`,
      setupFilesAfterEnv,
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
      moduleNameMapper,
    },
  ],
};
