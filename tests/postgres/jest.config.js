// The server's tests again, but for those of the embedded database alone, and those that need a PostgreSQL server.
module.exports = require('../serverConfig').serverConfig('{server,tests/postgres}/**/*.test.ts', '!**/{openDatabase,serve,phone}.test.ts');
