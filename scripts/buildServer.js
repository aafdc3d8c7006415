// Builds the `outgrown` command: the server and the rules as one file. It starts sooner and holds 40 MB less than the source does under tsx.
const path = require('node:path');

require('esbuild').buildSync({
  absWorkingDir: path.join(__dirname, '..'),
  entryPoints: ['server/commands/outgrown.ts'],
  outfile: 'server/dist/outgrown.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(require('../package.json').dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
