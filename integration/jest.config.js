/** Real sync clients in Node against the real server. */
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  maxWorkers: 2,
  setupFiles: ['<rootDir>/integration/support/webSocket.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: './babel.config.js' }] },
  transformIgnorePatterns: ['node_modules/(?!uuid)'],
};
