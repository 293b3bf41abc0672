import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { after, test } from 'node:test';
import { FRONTEND_DIRECTORY } from '../../scripts/expoCli.js';
import { prebuildProject } from '../support/prebuild.js';

const AUTOLINKING_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const { projectDirectory, readProjectFile, removeProject } = await prebuildProject('all');
after(removeProject);

/** Returns the names of the Expo modules and React Native libraries that the native build links. */
function listLinkedPackages(platform) {
  const runAutolinking = (command) =>
    JSON.parse(
      execFileSync(process.execPath, [AUTOLINKING_PATH, command, '--platform', platform, '--json'], {
        cwd: projectDirectory,
      }),
    );
  return [
    ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ];
}

function listPermissions(manifest, attributes = '') {
  const pattern = new RegExp(`<uses-permission\\s+android:name="([^"]+)"${attributes}`, 'g');
  return [...manifest.matchAll(pattern)].map(([, name]) => name.replace('android.permission.', ''));
}

test('the AppDelegate sets the notification delegates, then starts JavaScript, in every launch', async () => {
  const appDelegate = await readProjectFile('ios/Noonring/AppDelegate.swift');
  const [launchMethod] = appDelegate.match(/didFinishLaunchingWithOptions launchOptions.*?\n {2}}/s);
  assert.match(
    launchMethod,
    /startMonitorNotifications\(\).*addNativeDelegate\(NotificationResponseQueue\.shared\).*initializeReactHost\(/s,
  );
  assert.match(appDelegate, /^internal import NotificationResponses$/m);
  assert.match(
    await readProjectFile('ios/Noonring/Noonring-Bridging-Header.h'),
    /^#import "RNNotifications\.h"$/m,
  );
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.match(await readProjectFile('ios/Noonring/Info.plist'), /EXExpoAppSceneDelegate/);
});

test('iOS declares approximate foreground location, background refresh and no remote push', async () => {
  const infoPlist = await readProjectFile('ios/Noonring/Info.plist');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  assert.match(infoPlist, /NSLocationWhenInUseUsageDescription<\/key>\s*<string>[^<]*UV index/);
  assert.match(infoPlist, /NSLocationDefaultAccuracyReduced<\/key>\s*<true/);
  assert.match(
    infoPlist,
    /UIBackgroundModes<\/key>\s*<array>(\s*<string>(fetch|processing)<\/string>){2}\s*<\/array>/,
  );
  assert.match(infoPlist, /com\.expo\.modules\.backgroundtask\.processing/);
  assert.doesNotMatch(await readProjectFile('ios/Noonring/Noonring.entitlements'), /aps-environment/);
});

test('the Android app and its linked packages together declare only the expected permissions', async () => {
  const appManifest = await readProjectFile(MANIFEST_PATH);
  const packageManifests = listLinkedPackages('android')
    .flatMap((name) => [`../node_modules/${name}`, `modules/${name}`])
    .map((directory) => path.join(FRONTEND_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));

  const permissions = new Set(
    [appManifest, ...packageManifests].flatMap((manifest) => listPermissions(manifest)),
  );
  for (const name of listPermissions(appManifest, ' tools:node="remove"')) permissions.delete(name);
  assert.deepEqual([...permissions].sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('the Android manifest has the notification icon and both URL schemes, and disables backup', async () => {
  const manifest = await readProjectFile(MANIFEST_PATH);
  assert.match(
    manifest,
    /notifications\.default_notification_icon" android:resource="@drawable\/notification_icon"/,
  );
  assert.ok(
    existsSync(
      path.join(projectDirectory, 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
    ),
  );
  assert.match(manifest, /android:scheme="noonring".*android:scheme="app\.noonring"/s);
  assert.match(manifest, /android:allowBackup="false"/);
});

test('AsyncStorage on Android may hold 64 MB', async () => {
  assert.match(await readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
});

const NOTIFICATION_PACKAGES = {
  ios: ['notification-responses', 'react-native-notifications'],
  android: ['exact-alarms', 'expo-notifications'],
};

for (const [platform, expectedPackages] of Object.entries(NOTIFICATION_PACKAGES)) {
  test(`${platform} links only its own notification packages`, () => {
    const linkedPackages = listLinkedPackages(platform);
    const isLinked = (name) => linkedPackages.includes(name);
    assert.deepEqual(Object.values(NOTIFICATION_PACKAGES).flat().filter(isLinked), expectedPackages);
    assert.ok(['expo-background-task', 'expo-task-manager'].every(isLinked));
  });
}

test('Android’s app switcher keeps no picture of the ring', async () => {
  const mainActivity = await readProjectFile('android/app/src/main/java/app/noonring/MainActivity.kt');
  assert.match(mainActivity, /^import android\.os\.Build$.*setRecentsScreenshotEnabled\(false\)/ms);
});
