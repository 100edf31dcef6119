import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { test } from 'node:test';
import { fromRoot } from '../../dev/stack/paths.js';
import { SETTINGS, expo } from './expo.js';

const config = JSON.parse(expo(['config', '--type', 'introspect', '--json']).stdout);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const nameOf = (element) => element.$['android:name'];

function linkedModules(root) {
  const linker = fromRoot('node_modules/expo/bin/autolinking');
  const found = execFileSync(process.execPath, [linker, 'resolve', '-p', 'android', '--json'], {
    cwd: fromRoot(root),
  });
  return JSON.parse(found).modules.map((module) => module.packageName);
}

test('the app has its own name, identifiers and icons', () => {
  assert.equal(ios.infoPlist.CFBundleDisplayName, 'Fieldturn');
  assert.equal(config.ios.bundleIdentifier, 'app.fieldturn.mobile');
  assert.equal(config.android.package, 'app.fieldturn.mobile');
  for (const icon of [config.icon, config.android.adaptiveIcon.foregroundImage])
    assert.ok(fs.existsSync(fromRoot(icon)), icon);
});

test('the map keys and the Firebase project come from settings', () => {
  const mapKey = manifest.application[0]['meta-data'].find(
    (entry) => nameOf(entry) === 'com.google.android.geo.API_KEY',
  );
  assert.equal(mapKey.$['android:value'], SETTINGS.GOOGLE_MAPS_ANDROID_KEY);
  assert.equal(ios.infoPlist.GMSApiKey, SETTINGS.GOOGLE_MAPS_IOS_KEY);
  assert.deepEqual(config.extra.firebase, {
    apiKey: SETTINGS.FIREBASE_API_KEY,
    projectId: SETTINGS.FIREBASE_PROJECT_ID,
  });
});

test('iOS lets the background task run', () => {
  assert.ok(ios.infoPlist.UIBackgroundModes.includes('processing'));
  assert.deepEqual(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test("Android's storage is raised from its 6 MB", () => {
  const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(size.value, '256');
});

test('only the permissions in use are asked for, with a prompt in each language', () => {
  const asked = manifest['uses-permission'].filter((entry) => entry.$['tools:node'] !== 'remove');
  // The image picker adds CAMERA itself, and needs the two for storage up to Android 12.
  assert.deepEqual(asked.map((entry) => nameOf(entry).split('.').at(-1)).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);

  const prompts = (entries) => Object.keys(entries).filter((key) => /UsageDescription$/.test(key));
  const localised = ['en', 'bg', 'cs', 'ro'].map((language) => config.locales[language].ios);
  for (const entries of [ios.infoPlist, ...localised])
    assert.deepEqual(prompts(entries).sort(), [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  assert.ok(!ios.infoPlist.UIBackgroundModes.includes('location'));
});

test('the development build links the same native modules as the release', () => {
  const release = linkedModules('.');
  assert.ok(release.includes('expo-secure-store'));
  assert.deepEqual(linkedModules('dev/phone'), release);
});
