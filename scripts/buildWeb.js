// Builds the web app into app/dist, unless that already holds a build of the same sources.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');

const ROOT = path.join(__dirname, '..');
const APP = path.join(ROOT, 'app');
const DIST = path.join(APP, 'dist');
const STAMP = path.join(DIST, '.sources');
const NOT_SOURCE = /^(node_modules|dist|ios|android|\..*|.*\.(test\.tsx?|tsbuildinfo))$/;

/** @type {(folder: string) => string[]} */
const filesIn = folder =>
  fs
    .readdirSync(folder, { withFileTypes: true })
    .filter(entry => !NOT_SOURCE.test(entry.name))
    .flatMap(entry => (entry.isDirectory() ? filesIn(path.join(folder, entry.name)) : path.join(folder, entry.name)));

function hashSources() {
  const hash = createHash('sha256');
  for (const file of [...filesIn(APP), ...filesIn(path.join(ROOT, 'rules')), path.join(ROOT, 'package-lock.json'), __filename]) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

function precompress() {
  for (const file of fs
    .readdirSync(DIST, { recursive: true, encoding: 'utf8' })
    .filter(name => /\.(js|css|ttf|svg|json|ico)$/.test(name))) {
    const target = path.join(DIST, file);
    const content = fs.readFileSync(target);
    fs.writeFileSync(`${target}.gz`, zlib.gzipSync(content, { level: 9 }));
    fs.writeFileSync(`${target}.br`, zlib.brotliCompressSync(content, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

const sources = hashSources();
if (!fs.existsSync(STAMP) || fs.readFileSync(STAMP, 'utf8') !== sources) {
  console.log('Building the web app...');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli', { paths: [APP] }), 'export', '--platform', 'web', ...process.argv.slice(2)],
    {
      cwd: APP,
      stdio: 'inherit',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
        EXPO_UNSTABLE_TREE_SHAKING: '1',
      },
    }
  );
  precompress();
  fs.writeFileSync(STAMP, sources);
}
