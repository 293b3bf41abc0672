import { selectAllSessions } from '../../../frontend/stores/historySelectors';
import { selectSunscreens } from '../../../frontend/stores/selectors';
import { readExportFixture } from '../../support/history';
import { buildSunscreen, PLUS_ENTITLEMENT } from '../../support/records';
import { startOnboardedApp, waitForIdle } from '../testApp';

function createDocuments(text = readExportFixture(), byteCount = text.length) {
  const readText = jest.fn(async () => text);
  return { readText, saveJson: jest.fn(), pickFile: async () => ({ byteCount, readText }) };
}

async function listSessions(app) {
  await app.actions.loadArchive();
  return selectAllSessions(app.getState());
}

/** Starts an app whose event log holds three ended sessions and an open one. */
async function startAppWithSessions(options) {
  const app = await startOnboardedApp(options);
  for (let index = 0; index < 3; index++) {
    await app.applySunscreen();
    await app.clock.advanceMinutes(20);
    app.actions.endSession();
    await app.clock.advanceMinutes(5);
  }
  await app.applySunscreen();
  return { app, sessions: await listSessions(app) };
}

async function importFile(app) {
  const plan = await app.actions.importData((await app.actions.previewImport()).importedData);
  await waitForIdle();
  return plan;
}

describe('deleting a session', () => {
  test('survives a restart and leaves the others and the running timer unchanged', async () => {
    const { app, sessions } = await startAppWithSessions();
    const pendingItems = app.push.getPending();
    await app.actions.deleteSession(sessions[2]);
    await waitForIdle();
    expect(app.push.getPending()).toEqual(pendingItems);
    expect(await listSessions(await app.restartApp())).toEqual(sessions.toSpliced(2, 1));
  });

  test('one Undo restores deletions made in quick succession, and no earlier one', async () => {
    const { app, sessions } = await startAppWithSessions();
    await app.actions.deleteSession(sessions[3]);
    await app.clock.advanceMinutes(0.1);
    const deletedCounts = await Promise.all(
      [2, 2, 1].map((index) => app.actions.deleteSession(sessions[index])),
    );
    expect(deletedCounts).toEqual([1, 1, 2]);
    expect(await listSessions(app)).toHaveLength(1);
    await app.actions.undoDeletion();
    expect((await listSessions(app)).slice(1)).toEqual(sessions.slice(1, 3));
  });

  test('fails without loss when storage is full', async () => {
    const { app, sessions } = await startAppWithSessions();
    app.storage.setFull(true);
    await expect(app.actions.deleteSession(sessions[1])).rejects.toThrow('quota');
    expect(await listSessions(await app.restartApp())).toEqual(sessions);
  });

  test('cannot be undone into another account', async () => {
    const { app, sessions } = await startAppWithSessions();
    await app.actions.signInWithCode('a@example.com', '123456');
    await app.actions.deleteSession(sessions[1]);
    await app.actions.deleteAccount();
    await app.actions.undoDeletion();
    expect([...app.storage.entries.keys()].filter((key) => key.includes('history'))).toEqual([]);
  });
});

test('a month that no longer matches its checksum is validated again', async () => {
  const { app, sessions } = await startAppWithSessions();
  await app.actions.archiveEndedSessions();
  const key = 'noonring:v1:guest:history:2026-06';
  app.storage.entries.set(key, app.storage.entries.get(key).replace('"intervals"', '"interva1s"'));
  expect(await listSessions(app)).toEqual(sessions.slice(0, 3));
  expect(app.getState().hasQuarantinedRecords).toBe(true);
});

test('an export has the ended sessions and no token, account, Entitlement or location', async () => {
  const documents = createDocuments();
  const { app, sessions } = await startAppWithSessions({ documents });
  await app.actions.signInWithCode('a@example.com', '123456');
  await app.actions.exportData();
  const [baseName, text] = documents.saveJson.mock.calls[0];
  expect(baseName).toMatch(/^noonring-2026-06-1\d$/);
  expect(JSON.parse(text).sessions).toEqual(sessions.slice(1));
  for (const privateText of [...Object.values(app.getState().account), 'plus', '38.72', 'Lisbon'])
    expect(text).not.toContain(privateText);
});

describe('importing', () => {
  test('twice adds nothing, and the sunscreens and settings reach the account', async () => {
    const app = await startOnboardedApp({ documents: createDocuments() });
    await app.actions.signInWithCode('a@example.com', '123456');
    await app.clock.advanceMinutes(1);
    await importFile(app);
    const entries = new Map(app.storage.entries);
    expect(await importFile(app)).toEqual({ sessions: [], sunscreens: [], profileChanges: null });
    expect(app.storage.entries).toEqual(entries);
    const { profile, sunscreens } = app.server.accounts.get('a@example.com');
    expect([profile.uvAlertThreshold, sunscreens.size]).toEqual([4, 2]);
    expect(await listSessions(await app.restartApp())).toHaveLength(2);
  });

  test('grants no Plus and keeps a free user’s active sunscreen', async () => {
    const document = {
      ...JSON.parse(readExportFixture()),
      entitlement: PLUS_ENTITLEMENT,
      sunscreens: [buildSunscreen({ number: 0, name: 'Older' })],
    };
    const app = await startOnboardedApp({ documents: createDocuments(JSON.stringify(document)) });
    await importFile(app);
    expect(selectSunscreens(app.getState())).toMatchObject([
      { name: 'Older', isReadOnly: true },
      { name: 'Daily SPF 30', isReadOnly: false },
    ]);
  });

  test('changes nothing when storage fills after the first month', async () => {
    const app = await startOnboardedApp({ documents: createDocuments() });
    const entries = new Map(app.storage.entries);
    const { setItem } = app.storage;
    app.storage.setItem = (key, text) => setItem(key, text).then(() => app.storage.setFull(true));
    await expect(importFile(app)).rejects.toThrow('quota');
    expect(app.storage.entries).toEqual(entries);
  });

  test('refuses a file over 20 MB without reading it', async () => {
    const documents = createDocuments('', 20_000_001);
    const app = await startOnboardedApp({ documents });
    await expect(importFile(app)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(documents.readText).not.toHaveBeenCalled();
  });
});
