import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { exportApp } from '../../scripts/expoCli.js';
import { buildWebApp } from '../../scripts/webBuild.js';
import { WEB_BUILD_DIRECTORY } from '../support/appDriver.js';

const API_URL = 'https://backend.noonring.test';
const PHONE_PLATFORMS = ['ios', 'android'];
const NOTIFICATION_LIBRARIES = {
  web: [],
  ios: ['react-native-notifications'],
  android: ['expo-notifications'],
};

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'noonring-export-'));
const phoneExportDirectory = path.join(temporaryDirectory, 'phones');

/** Returns the contents of the exported files of `platform` whose names end with `extension`. */
async function readBundleFiles(platform, extension) {
  const exportDirectory = platform === 'web' ? WEB_BUILD_DIRECTORY : phoneExportDirectory;
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const fileNames = (await readdir(bundleDirectory)).filter((fileName) => fileName.endsWith(extension));
  return Promise.all(fileNames.map((fileName) => readFile(path.join(bundleDirectory, fileName), 'utf8')));
}

/** Returns the bundled modules' paths, relative to the repository root and with a leading slash. */
async function listBundledModules(platform) {
  return (await readBundleFiles(platform, '.map')).flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

before(async () => {
  // The browser tests reuse this web build.
  await buildWebApp({ outputDirectory: WEB_BUILD_DIRECTORY, flags: ['--source-maps'] });
  await exportApp({
    platforms: PHONE_PLATFORMS,
    outputDirectory: phoneExportDirectory,
    environment: { EXPO_PUBLIC_API_URL: API_URL },
    flags: ['--source-maps', '--no-bytecode', '--no-minify'],
  });
});
after(() => rm(temporaryDirectory, { recursive: true }));

for (const [platform, expectedLibraries] of Object.entries(NOTIFICATION_LIBRARIES)) {
  test(`the ${platform} export holds no code from dev/, test/, bench/ or backend/`, async () => {
    const modulePaths = await listBundledModules(platform);
    assert.ok(modulePaths.includes('/frontend/index.js'));
    assert.deepEqual(
      modulePaths.filter((modulePath) => /^\/(dev|test|bench|backend)\//.test(modulePath)),
      [],
    );
  });

  test(`the ${platform} export holds only its own Push adapter and library`, async () => {
    const modulePaths = await listBundledModules(platform);
    const isBundled = (library) => modulePaths.some((modulePath) => modulePath.includes(`/${library}/`));
    assert.deepEqual(Object.values(NOTIFICATION_LIBRARIES).flat().filter(isBundled), expectedLibraries);
    assert.deepEqual(
      modulePaths.filter((modulePath) => modulePath.includes('/createPush.')),
      [`/frontend/services/push/createPush.${platform}.js`],
    );
  });
}

test('the phone exports inline EXPO_PUBLIC_API_URL', async () => {
  for (const platform of PHONE_PLATFORMS) {
    assert.ok(
      (await readBundleFiles(platform, '.js')).some((bundle) => bundle.includes(API_URL)),
      platform,
    );
  }
});

test('a phone export without EXPO_PUBLIC_API_URL fails and names it', async () => {
  const result = exportApp({
    platforms: ['android'],
    outputDirectory: path.join(temporaryDirectory, 'rejected'),
    environment: { EXPO_PUBLIC_API_URL: '' },
  });
  await assert.rejects(result, /The android bundle needs EXPO_PUBLIC_API_URL/);
});

test('the web build has Brotli and gzip copies of every script, page, manifest and font', async () => {
  const filePaths = (await readdir(WEB_BUILD_DIRECTORY, { recursive: true })).filter((filePath) =>
    /\.(html|js|ttf|webmanifest)$/.test(filePath),
  );
  assert.ok(filePaths.includes('service-worker.js'));
  for (const filePath of filePaths) {
    const readVariant = (suffix) => readFile(path.join(WEB_BUILD_DIRECTORY, filePath + suffix));
    const content = await readVariant('');
    assert.ok(brotliDecompressSync(await readVariant('.br')).equals(content), filePath);
    assert.ok(gunzipSync(await readVariant('.gz')).equals(content), filePath);
  }
});
