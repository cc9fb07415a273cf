// `expo prebuild` writes the iOS and Android projects from app.json. It needs neither platform's SDK.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import plistModule from '@expo/plist';
import { difference, pickBy, uniq } from 'es-toolkit';
import configPlugins from 'expo/config-plugins';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PROJECT_INPUTS = ['app.config.js', 'app.json', 'assets', 'package.json'];
const USAGE_TEXT_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const projectDirectory = await mkdtemp(path.join(tmpdir(), 'kwitek-native-'));

function readProjectFile(filePath) {
  return readFile(path.join(projectDirectory, filePath), 'utf8');
}

async function readInfoPlist() {
  return plistModule.default.parse(await readProjectFile('ios/Kwitek/Info.plist'));
}

async function readPermissionPrompts(language) {
  return JSON.parse(await readProjectFile(`assets/permissionPrompts/${language}.json`)).ios;
}

async function readPermissionAttributes(manifestPath) {
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}

/** Merges the app's manifest with those of its dependencies, as Gradle does. */
async function listAndroidPermissions() {
  const { dependencies } = JSON.parse(await readProjectFile('package.json'));
  const manifestPaths = [
    'android/app',
    ...Object.keys(dependencies).map((name) => `node_modules/${name}/android`),
  ]
    .map((directory) => path.join(projectDirectory, directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const permissions = (await Promise.all(manifestPaths.map(readPermissionAttributes))).flat();
  const removedPermissions = permissions.filter((permission) => permission['tools:node'] === 'remove');
  const getName = (permission) => permission['android:name'].replace('android.permission.', '');

  return difference(uniq(permissions.map(getName)), removedPermissions.map(getName)).sort();
}

// Prebuild also edits package.json, so it runs on a copy.
before(async () => {
  for (const name of PROJECT_INPUTS) {
    await cp(path.join(ROOT_DIRECTORY, 'frontend', name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execSync('npx expo prebuild --no-install', {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

after(() => rm(projectDirectory, { recursive: true }));

test('declares the scene delegate that iOS 27 requires', async () => {
  const { UISceneConfigurations } = (await readInfoPlist()).UIApplicationSceneManifest;
  const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  assert.equal(configuration.UISceneDelegateClassName, '$(PRODUCT_MODULE_NAME).SceneDelegate');
  assert.match(await readProjectFile('ios/Kwitek/SceneDelegate.swift'), /class SceneDelegate\b/);
});

test('writes the English usage texts to Info.plist, and no other usage text', async () => {
  const usageTexts = pickBy(await readInfoPlist(), (value, key) => key.endsWith('UsageDescription'));

  assert.deepEqual(Object.keys(usageTexts).sort(), USAGE_TEXT_KEYS);
  assert.deepEqual(usageTexts, await readPermissionPrompts('en'));
});

for (const language of ['en', 'pl', 'ru']) {
  test(`writes each usage text to the InfoPlist.strings of "${language}"`, async () => {
    const prompts = await readPermissionPrompts(language);

    const strings = await readProjectFile(`ios/Kwitek/Supporting/${language}.lproj/InfoPlist.strings`);

    assert.deepEqual(
      strings.trim().split('\n').sort(),
      USAGE_TEXT_KEYS.map((key) => `"${key}" = "${prompts[key]}";`),
    );
  });
}

test('requests exactly the documented Android permissions', async () => {
  assert.deepEqual(await listAndroidPermissions(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
