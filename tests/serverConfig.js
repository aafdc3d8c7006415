const path = require('node:path');
const { projects, ...shared } = require('../jest.config');

/** The server's Jest settings, for other test files. */
exports.serverConfig = (...globs) => ({
  ...shared,
  ...projects.find(project => project.displayName === 'server'),
  rootDir: path.join(__dirname, '..'),
  testMatch: globs.map(glob => (glob.startsWith('!') ? glob : `<rootDir>/${glob}`)),
});
