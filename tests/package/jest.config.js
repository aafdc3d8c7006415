module.exports = require('../serverConfig').serverConfig('tests/package/*.test.ts');
