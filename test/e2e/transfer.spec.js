import { readFile } from 'node:fs/promises';
import {
  buildArchiveRecords,
  buildHistory,
  chooseImportFile,
  readExportFixture,
} from '../support/history.js';
import { PLUS_ENTITLEMENT } from '../support/records.js';
import { expect, test } from './fixtures.js';

test('a free user’s export imports on another device, and a second import adds nothing', async ({
  app,
  secondApp,
  page,
}) => {
  await app.launchOnboarded({
    path: '/settings',
    records: buildArchiveRecords(buildHistory({ sessionCount: 30 })),
  });
  const downloadEvent = page.waitForEvent('download');
  await app.tapButton('Export my data');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('noonring-2026-06-15.json');
  const content = await readFile(await download.path());

  await secondApp.launchOnboarded({ path: '/settings', sunscreens: [], entitlement: PLUS_ENTITLEMENT });
  await chooseImportFile(secondApp, content);
  await expect(secondApp.getText('30 new sessions')).toBeVisible();
  await secondApp.tapButton('Import');
  await expect(secondApp.getText('1 saved')).toBeVisible();
  await chooseImportFile(secondApp, content);
  await expect(secondApp.getHeading('Nothing new')).toBeVisible();
  await secondApp.tapButton('Done');
  await secondApp.openTab('History');
  await expect(secondApp.getText('30 sessions on this device')).toBeVisible();
});

test('a file that cannot be imported gets a message with the cause and changes nothing', async ({
  app,
  page,
}) => {
  const readGuestRecords = () =>
    page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes(':guest:'))
        .sort(),
    );
  const text = readExportFixture();
  await app.launchOnboarded({ path: '/settings' });
  const records = await readGuestRecords();
  for (const [content, message] of [
    ['', 'That file is empty'],
    ['date,uv\n', 'That isn’t a Noonring export'],
    [text.slice(0, 2000), 'damaged or incomplete'],
    [text.replace('"version": 1', '"version": 2'), 'from a newer version of Noonring'],
    [text.padEnd(20_000_001), 'over the 20 MB limit'],
  ]) {
    await chooseImportFile(app, content);
    await expect(app.getText(message)).toBeVisible();
  }

  // More than the browser's localStorage quota.
  const sessions = buildHistory({ sessionCount: 3500, applicationCount: 4 });
  await chooseImportFile(app, JSON.stringify({ ...JSON.parse(text), sessions }));
  await app.tapButton('Import');
  await expect(app.getText('There isn’t enough storage')).toBeVisible();
  expect(await readGuestRecords()).toEqual(records);
});
