import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

let project;
const generated = (path) => readFileSync(join(project, path), 'utf8');
const permissions = (manifest) =>
  Object.fromEntries(
    [...manifest.matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"(.*?)\/>/g)].map(
      ([, name, rest]) => [name, /tools:node="(\w+)"/.exec(rest)?.[1] ?? 'asked'],
    ),
  );

// What a plain build generates, with nothing set by the user.
beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'declutter-prebuild-'));
  for (const item of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(item, join(project, item), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});
afterAll(() => rmSync(project, { recursive: true, force: true }));

test('an Android release has no network, overlay, microphone or push permission, and no backup', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(permissions(manifest)).toEqual({
    INTERNET: 'remove',
    SYSTEM_ALERT_WINDOW: 'remove',
    RECORD_AUDIO: 'remove',
    RECEIVE: 'remove',
    // The camera needs these before Android 10.
    READ_EXTERNAL_STORAGE: 'asked',
    WRITE_EXTERNAL_STORAGE: 'asked',
    VIBRATE: 'asked',
  });
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
});

test('an Android debug build still reaches Metro', () => {
  expect(permissions(generated('android/app/src/debug/AndroidManifest.xml')).INTERNET).toBe(
    'replace',
  );
});

const onIos = process.platform === 'win32' ? test.skip : test;

onIos('iOS has no push entitlement, and asks for camera and photos in our own words', () => {
  expect(generated('ios/Declutter/Declutter.entitlements')).not.toContain('<key>');
  const texts = [
    ...generated('ios/Declutter/Info.plist').matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g,
    ),
  ];
  expect(Object.fromEntries(texts.map(([, name, text]) => [name, text]))).toEqual({
    Camera: 'Take a photo of the item you are logging. It stays on this device.',
    PhotoLibrary: 'Choose a photo of the item you are logging. It stays on this device.',
  });
});

onIos('iOS leaves the documents folder out of iCloud backups, from launch', () => {
  expect(generated('ios/Declutter/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^]*\.documentDirectory[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*return super/,
  );
});
