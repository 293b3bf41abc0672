import { cp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateServiceWorker } from '../../scripts/webBuild.js';
import { WEB_BUILD_DIRECTORY } from '../support/appDriver.js';
import { startBackend } from '../support/backend.js';
import { expect, test as base } from './fixtures.js';

const BUNDLE_DIRECTORY = '_expo/static/js/web';
const NEXT_BUNDLE_DIRECTORY = '_expo/static/js/next';

/** Serves an uncompressed copy of the web build, which a test can replace. */
const test = base.extend({
  async releaseDirectory({}, provide, testInfo) {
    const directory = testInfo.outputPath('release');
    await cp(WEB_BUILD_DIRECTORY, directory, { recursive: true, filter: (name) => !/\.(br|gz)$/.test(name) });
    await provide(directory);
    await rm(directory, { recursive: true });
  },
  async backend({ clock, weather, releaseDirectory }, provide) {
    const databaseUrl = process.env.E2E_DATABASE_URL;
    const backend = await startBackend({
      databaseUrl,
      clock,
      weatherSources: [weather],
      staticDirectory: releaseDirectory,
    });
    await provide(backend);
    await backend.stop();
  },
});

/** Replaces the release with one in which every bundle has a new URL and one Settings label differs. */
async function deployNextRelease(directory) {
  const bundleDirectory = path.join(directory, NEXT_BUNDLE_DIRECTORY);
  await rename(path.join(directory, BUNDLE_DIRECTORY), bundleDirectory);
  const bundlePaths = (await readdir(bundleDirectory)).map((fileName) =>
    path.join(bundleDirectory, fileName),
  );
  for (const filePath of [path.join(directory, 'index.html'), ...bundlePaths]) {
    const source = await readFile(filePath, 'utf8');
    await writeFile(
      filePath,
      source
        .replaceAll(BUNDLE_DIRECTORY, NEXT_BUNDLE_DIRECTORY)
        .replace('Send a test reminder', 'Next release'),
    );
  }
  await generateServiceWorker(directory);
}

async function launchAndInstall(app) {
  await app.launchOnboarded();
  await expect
    .poll(() => app.page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

test('the branded shell paints without the bundle', async ({ app, page }) => {
  await page.route('**/_expo/**', (route) => route.abort());
  await app.openPath();
  await expect(page.getByRole('main')).toContainText('Know when to reapply');
  await expect(page.locator('#shell svg')).toBeInViewport();
});

test('Chromium finds the app installable', async ({ app, context, page }) => {
  await launchAndInstall(app);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await session.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Noonring' },
  });
});

test('with the server gone, the app starts with its timer, fonts and lazy screens', async ({
  app,
  backend,
  clock,
  context,
  page,
}) => {
  await launchAndInstall(app);
  await app.startTimer();
  await backend.stop();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await clock.advanceMinutes(45);

  await app.openPath('/settings');
  await expect(app.getButton('Send a test reminder')).toBeVisible();
  await app.openTab('Today');
  await expect(app.ring).toContainText('75');
  await expect(app.getHeading(/^UV 4/)).toBeVisible();
  const fontStatuses = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(new Set(fontStatuses)).toEqual(new Set(['loaded']));
});

test('an open tab keeps its lazy screens after a release, and a reload runs the new one', async ({
  app,
  context,
  page,
  releaseDirectory,
}) => {
  await launchAndInstall(app);
  await deployNextRelease(releaseDirectory);
  await page.evaluate(async () => {
    const { installing: worker } = await (await navigator.serviceWorker.ready).update();
    await new Promise((resolve) =>
      worker.addEventListener('statechange', () => worker.state === 'activated' && resolve()),
    );
  });
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await app.openTab('Settings');
  await expect(app.getButton('Send a test reminder')).toBeVisible();
  await page.reload();
  await expect(app.getButton('Next release')).toBeVisible();
});

test('the service worker leaves every documented API path to the backend', async ({ app }) => {
  await launchAndInstall(app);
  expect((await app.openPath('/settings')).fromServiceWorker()).toBe(true);

  const { paths } = await (await app.openPath('/openapi.json')).json();
  expect(Object.keys(paths)).toContain('/uv');
  for (const apiPath of Object.keys(paths)) {
    expect((await app.openPath(`${apiPath}?query=1`)).fromServiceWorker(), apiPath).toBe(false);
  }
});
