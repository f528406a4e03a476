const ESM_PACKAGES = 'lucide-react-native|ofetch|destr|ufo|@shopify/flash-list'

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/src/testing/environment.js',
    setupFilesAfterEnv: ['<rootDir>/src/testing/native-mocks.js', '<rootDir>/src/testing/setup.ts'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
  }
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // The first test that renders the app also transforms every route.
  testTimeout: 120_000,
}
