/** htmlparser2 and what it imports, which are ES modules only. */
const HTML_PARSER = 'htmlparser2|domhandler|domutils|domelementtype|dom-serializer|entities';

const shared = {
  // Tests run on the starter dictionary, whatever build/content.db holds.
  moduleNameMapper: { '/build/content\\.json$': '<rootDir>/build/test/content.json' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
};

module.exports = {
  globalSetup: '<rootDir>/scripts/content/buildStarter.cjs',
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/core,src/data,scripts}/**/*.test.js'],
      transformIgnorePatterns: [`node_modules/(?!${HTML_PARSER}|quick-lru)`],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/testing/native/setup.js'],
      testMatch: ['<rootDir>/src/**/*.test.js'],
      testPathIgnorePatterns: ['/src/core/', '/src/data/'],
      transform: { '\\.m?js$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!(${HTML_PARSER}|@react-native|@react-navigation|@reduxjs|@notifee|@dr.pogodin|(lucide-)?react-native|react-redux|react-error-boundary|immer|standard-navigation))`,
      ],
    },
  ],
};
