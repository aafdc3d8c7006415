import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const root = path.join(__dirname, '../..');
const project = mkdtempSync(path.join(tmpdir(), 'outgrown-prebuild-'));
const written = (file: string) => readFileSync(path.join(project, file), 'utf8');
const manifest = () => written('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => written('ios/Outgrown/Info.plist');

beforeAll(async () => {
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'utils/theme.ts']) {
    cpSync(path.join(root, 'app', entry), path.join(project, entry), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  const settings = { EXPO_PUBLIC_SERVER_URL: 'https://shoes.example', APP_ID: 'example.shoes' };
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 240_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

test('both apps open their own scheme and the server’s pair links', () => {
  expect(manifest()).toContain('<data android:scheme="outgrown"/>');
  expect(manifest()).toMatch(/autoVerify="true"[^]*<data android:scheme="https" android:host="shoes.example" android:pathPrefix="\/l\/"/);
  expect(infoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>outgrown</);
  expect(written('ios/Outgrown/Outgrown.entitlements')).toContain('applinks:shoes.example');
});

test('both apps take their id from APP_ID', () => {
  expect(written('android/app/build.gradle')).toContain("applicationId 'example.shoes'");
  expect(written('ios/Outgrown.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?example.shoes/);
});

test('iOS asks for the camera and photos alone, and says why', () => {
  const reasons = [...infoPlist().matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)].map(([, name, why]) => [name, why]);
  expect(Object.fromEntries(reasons)).toEqual({
    Camera: expect.stringContaining('photograph the shoes'),
    PhotoLibrary: expect.stringContaining('photos that you choose'),
  });
});

test('Android asks for nothing that the app does not use, and keeps its data out of backups', () => {
  const lines = [...manifest().matchAll(/<uses-permission android:name="android.permission.(\w+)"([^>]*)>/g)];
  const named = (removed: boolean) => lines.filter(([, , rest]) => rest.includes('"remove"') === removed).map(([, name]) => name);
  expect(named(false)).toEqual(['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  expect(named(true)).toEqual(expect.arrayContaining(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'RECEIVE_BOOT_COMPLETED']));
  expect(manifest()).toContain('android:allowBackup="false"');
});

test.each([
  'ios/Outgrown/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Outgrown/Images.xcassets/SplashScreenLogo.imageset/image.png',
  'android/app/src/main/res/mipmap-xxhdpi/ic_launcher_monochrome.webp',
  'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
])('the icon and splash picture reach %s', file => {
  expect(existsSync(path.join(project, file))).toBe(true);
});
