const { projects } = require('../../jest.config');

// `npm run test:sync` starts the server and sets SYNC_SERVER_URL.
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/sync/*.test.ts'],
  moduleNameMapper: projects[0].moduleNameMapper,
  testTimeout: 60_000,
  // One test terminates the server's database connections, which would fail a parallel test.
  maxWorkers: 1,
};
