// Bundles the app for iOS and Android, which catches imports that only the web accepts, and checks that the support console stays out.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const APP = path.join(__dirname, '../app');
const OUT = path.join(APP, '.expo/phone-bundles');
const PLATFORMS = ['ios', 'android'];
const WEB_ONLY = /\/(screens\/support\/|locales\/en\/support\.json)/;

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap(name => ['--platform', name]),
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUT,
  ],
  { cwd: APP, stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } }
);

const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(OUT, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const bundle = path.join(OUT, fileMetadata[platform].bundle);
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8'));
  if (!sources.some(source => source.endsWith('/screens/CheckoutScreen.tsx')))
    throw new Error(`The ${platform} bundle lacks the app's screens`);

  const strays = sources.filter(source => WEB_ONLY.test(source));
  if (strays.length > 0 || fs.readFileSync(bundle, 'utf8').includes('/support/claims')) {
    throw new Error(`The ${platform} bundle holds the support console: ${strays.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them the support console`);
}
