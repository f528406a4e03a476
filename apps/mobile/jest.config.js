const ESM_PACKAGES = 'lucide-react-native|ofetch|destr|ufo|@shopify/flash-list'
// Already CommonJS, so Babel has nothing to convert.
const COMMONJS_BUILD_PATTERN = '/node_modules/react-native-[a-z-]+/lib/commonjs/.+\\.js$'
const ALL_TESTS = ['<rootDir>/src/**/*.test.ts?(x)']
// Screens and device services. The other tests run no code that depends on the preset.
const PLATFORM_TESTS = ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/lib/services/*.test.ts']

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const babelOptions = {
    configFile: require.resolve('./src/testing/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/src/testing/environment.js',
    setupFilesAfterEnv: ['<rootDir>/src/testing/native-mocks.js', '<rootDir>/src/testing/setup.ts'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
      COMMONJS_BUILD_PATTERN,
    ],
  }
}

module.exports = {
  projects: [createProject('ios', ALL_TESTS), createProject('android', PLATFORM_TESTS)],
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // The first test that renders the app also transforms the routes that it opens.
  testTimeout: 120_000,
}
