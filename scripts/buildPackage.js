// Builds what the installed `outgrown` command needs: the web app, and the server with the rules as one file.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');

// Progress goes to stderr, because `npm pack` prints the name of its file on stdout.
for (const script of ['install.js', 'buildWeb.js']) execFileSync(process.execPath, [path.join(__dirname, script)], { stdio: [0, 2, 2] });

require('esbuild').buildSync({
  absWorkingDir: ROOT,
  entryPoints: ['server/commands/outgrown.ts'],
  outfile: 'server/dist/outgrown.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(require('../package.json').dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
