import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { after, test } from 'node:test';
import { buildTimeline, UV_BANDS } from '@noonring/core';
import { prebuildProject } from '../support/prebuild.js';
import { TIMER_STATES } from '../support/timelineStates.js';

const { AndroidConfig, IOSConfig } = createRequire(import.meta.url)('expo/config-plugins');

const APP_GROUP = 'group.app.noonring';
const WIDGET_NAMES = ['UvWidget', 'TimerWidget'];
const ANDROID_SOURCES = 'android/app/src/main';

const { projectDirectory, readProjectFile, removeProject } = await prebuildProject('all');
after(removeProject);
const { objects } = IOSConfig.XcodeUtils.getPbxproj(projectDirectory).hash.project;

function assertFileExists(filePath) {
  assert.ok(existsSync(path.join(projectDirectory, filePath)), `${filePath} is missing`);
}

function describeTarget({ buildPhases, buildConfigurationList, fileSystemSynchronizedGroups = [] }) {
  const [configuration] = objects.XCConfigurationList[buildConfigurationList].buildConfigurations;
  const { buildSettings } = objects.XCBuildConfiguration[configuration.value];
  return {
    bundleId: buildSettings.PRODUCT_BUNDLE_IDENTIFIER.replaceAll('"', ''),
    entitlementsPath: buildSettings.CODE_SIGN_ENTITLEMENTS.replaceAll('"', ''),
    embeddedProducts: buildPhases
      .flatMap(({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? [])
      .map(({ comment }) => comment.split(' ')[0]),
    sourceDirectories: fileSystemSynchronizedGroups.map(({ comment }) => comment),
  };
}

const targets = Object.values(objects.PBXNativeTarget)
  .filter((target) => target.isa)
  .map(describeTarget);

test('the phone app embeds the widgets and the watch app, and the watch app embeds the complication', () => {
  assert.deepEqual(
    targets.map(({ bundleId, embeddedProducts, sourceDirectories }) => [
      bundleId,
      embeddedProducts,
      sourceDirectories,
    ]),
    [
      ['app.noonring', ['ExpoWidgetsTarget.appex', 'NoonringWatch.app'], ['_shared']],
      ['app.noonring.widgets', [], []],
      ['app.noonring.watchkitapp', ['NoonringComplication.appex'], ['watch', '_shared']],
      ['app.noonring.watchkitapp.widgets', [], ['watch-widget', '_shared']],
    ],
  );
});

test('every target is entitled to the app group that the code opens', async () => {
  for (const { entitlementsPath } of targets) {
    const entitlements = await readProjectFile(`ios/${entitlementsPath}`);
    assert.match(entitlements, new RegExp(`application-groups</key>\\s*<array>\\s*<string>${APP_GROUP}<`));
  }
  for (const filePath of ['ios/Noonring/Info.plist', 'ios/ExpoWidgetsTarget/Info.plist']) {
    assert.ok((await readProjectFile(filePath)).includes(`>${APP_GROUP}<`));
  }
  assert.ok((await readProjectFile('targets/_shared/WatchState.swift')).includes(`"${APP_GROUP}"`));
});

test('the watch targets have an asset for every colour that Swift names', async () => {
  const swiftPaths = (await readdir(path.join(projectDirectory, 'targets'), { recursive: true })).filter(
    (filePath) => filePath.endsWith('.swift'),
  );
  const sources = await Promise.all(swiftPaths.map((filePath) => readProjectFile(`targets/${filePath}`)));
  const colorNames = [
    ...sources.join().match(/(?<=Color\(")[\w-]+(?="\))/g),
    ...Object.values(TIMER_STATES).map(
      ({ state, now }) => `ring-${buildTimeline(state, now).watchEntries[0].level}`,
    ),
    ...UV_BANDS.flatMap(({ id }) => [`band-${id}`, `band-text-${id}`]),
  ];
  for (const directory of ['watch', 'watch-widget']) {
    for (const name of colorNames) assertFileExists(`targets/${directory}/Assets.xcassets/${name}.colorset`);
  }
  assertFileExists('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json');
});

for (const widgetName of WIDGET_NAMES) {
  test(`iOS offers ${widgetName} on the home and lock screens`, async () => {
    assert.ok((await readProjectFile('ios/ExpoWidgetsTarget/index.swift')).includes(`${widgetName}()`));
    assert.match(
      await readProjectFile(`ios/ExpoWidgetsTarget/${widgetName}.swift`),
      /\[\.systemSmall, \.accessoryCircular, \.accessoryRectangular, \.accessoryInline]/,
    );
  });

  test(`Android has a receiver for ${widgetName}, declared for the home and lock screens`, async () => {
    const manifestPath = path.join(projectDirectory, ANDROID_SOURCES, 'AndroidManifest.xml');
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const receiver = manifest.application[0].receiver.find(
      ({ $ }) => $['android:name'] === `.widget.${widgetName}`,
    );
    const resourceName = receiver['meta-data'][0].$['android:resource'].slice(1);
    assert.match(
      await readProjectFile(`${ANDROID_SOURCES}/res/${resourceName}.xml`),
      /widgetCategory="home_screen\|keyguard"/,
    );
    assertFileExists(`${ANDROID_SOURCES}/res/drawable/${widgetName.toLowerCase()}_preview.png`);
    assertFileExists(`${ANDROID_SOURCES}/java/app/noonring/widget/${widgetName}.java`);
  });
}

test('Android has the alarm receiver and the widgets’ fonts', async () => {
  const moduleSources = 'modules/widget-alarms/android/src/main';
  const manifest = await readProjectFile(`${moduleSources}/AndroidManifest.xml`);
  const [, className] = manifest.match(/<receiver android:name="([\w.]+)"/);
  assertFileExists(`${moduleSources}/java/${className.replaceAll('.', '/')}.kt`);
  for (const fontName of ['Figtree_600SemiBold', 'Figtree_800ExtraBold']) {
    assertFileExists(`${ANDROID_SOURCES}/assets/fonts/${fontName}.ttf`);
  }
});
