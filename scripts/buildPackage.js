// Builds what the installed `outgrown` command needs: the web app and the server.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

// Progress goes to stderr, because `npm pack` prints the name of its file on stdout.
for (const script of ['install.js', 'buildWeb.js', 'buildServer.js'])
  execFileSync(process.execPath, [path.join(__dirname, script)], { stdio: [0, 2, 2] });
