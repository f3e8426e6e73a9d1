import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const mobile = join(__dirname, '../..');
const modules = join(mobile, '../node_modules');
const scratch = mkdtempSync(join(tmpdir(), 'lvm-prebuild-'));
const read = path => readFileSync(join(scratch, path), 'utf8');
const IOS = 'ios/LiveVideoMeeting';

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(mobile, name), join(scratch, name), { recursive: true });
  }
  symlinkSync(modules, join(scratch, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [join(modules, 'expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: scratch,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: 'pipe',
    }
  );
}, 180_000);

afterAll(() => rmSync(scratch, { recursive: true }));

test('Android asks only for what the app uses', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = manifest
    .match(/<uses-permission [^>]*>/g)
    .filter(tag => !tag.includes('tools:node="remove"'))
    .map(tag => tag.match(/permission\.(\w+)/)[1]);
  expect(asked.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(manifest).toMatch(/SYSTEM_ALERT_WINDOW" tools:node="remove"/);
  expect(manifest).toContain('android:allowBackup="false"');
});

test('iOS explains each thing it asks for in our own words', () => {
  const pairs = read(`${IOS}/Info.plist`).matchAll(
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g
  );
  expect(
    Object.fromEntries([...pairs].map(([, key, text]) => [key, text]))
  ).toEqual({
    Camera: expect.stringContaining('records your clips'),
    Microphone: expect.stringContaining('talk in a live room'),
    LocalNetwork: expect.stringContaining('your own network'),
  });
});

test('plain HTTP is for the local network on iOS, and for debug builds on Android', () => {
  const plist = read(`${IOS}/Info.plist`);
  expect(plist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  const allows = build =>
    read(`android/app/src/${build}/AndroidManifest.xml`).includes(
      'usesCleartextTraffic="true"'
    );
  expect([allows('debug'), allows('main')]).toEqual([true, false]);
});

test('Android does not mirror the English screens on a right-to-left phone', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /supportsRTL"[^>]*>false</
  );
});

test('both open deep links', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    '<data android:scheme="livevideomeeting"/>'
  );
  expect(read(`${IOS}/Info.plist`)).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>livevideomeeting</
  );
});

test.each([
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
  `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
  `${IOS}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`,
])('draws %s', path => {
  expect(existsSync(join(scratch, path))).toBe(true);
});
