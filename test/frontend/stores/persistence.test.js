import { createFakeStorage } from '../../fakes/storage';
import { buildSunscreen } from '../../support/records';
import { startOnboardedApp, startTestApp, waitForIdle } from '../testApp';

const THREE_DAYS_MIN = 3 * 24 * 60;

const findKeys = ({ storage }, text) =>
  [...storage.entries.keys()].filter((key) => key.includes(text)).sort();

function truncateRecord({ storage }, key) {
  storage.entries.set(key, storage.entries.get(key).slice(0, -10));
}

/** Returns the ids of all Applications, from the archive and the event log, with each session once. */
async function listApplicationIds(app) {
  await app.actions.archiveEndedSessions();
  await app.actions.loadArchive();
  const sessions = [...app.getState().archivedSessions, app.getSession()].filter(Boolean);
  return sessions.flatMap(({ applications }) => applications.map(({ id }) => id)).sort();
}

/** Logs three sessions of two Applications each, and closes the app. */
async function startAppWithHistory() {
  const app = await startOnboardedApp();
  const applicationIds = [];
  for (let index = 0; index < 6; index += 1) {
    applicationIds.push(await app.applySunscreen());
    app.clock.advanceMinutes(30);
    if (index % 2 === 1) app.actions.endSession();
  }
  await app.device.setForeground(false);
  return { app, applicationIds };
}

test('a restart restores the same session', async () => {
  const app = await startOnboardedApp();
  await app.applySunscreen();
  app.clock.advanceMinutes(10);
  app.actions.recordWetSkin('sweat');
  expect((await app.restartApp()).getSession()).toEqual(app.getSession());
});

test('a write that fails is reported, survives a reload from storage and is stored later', async () => {
  const app = await startOnboardedApp();
  app.storage.setFull(true);
  const id = await app.applySunscreen();
  await app.device.setForeground(true);
  expect(app.getState().hasUnsavedChanges).toBe(true);
  expect(app.push.getPending()).toHaveLength(3);

  app.storage.setFull(false);
  app.clock.advanceMinutes(1);
  await waitForIdle();
  expect(app.getState().hasUnsavedChanges).toBe(false);
  expect(await listApplicationIds(await app.restartApp())).toEqual([id]);
});

test('an unreadable record is quarantined and the others are kept', async () => {
  const app = await startOnboardedApp();
  await app.actions.storeSunscreens([buildSunscreen({ number: 2 })]);
  await app.applySunscreen();
  truncateRecord(app, findKeys(app, ':sunscreen:')[0]);

  const restartedApp = await app.restartApp();
  expect(restartedApp.getState()).toMatchObject({
    hasQuarantinedRecords: true,
    sunscreens: [buildSunscreen({ number: 2 })],
  });
  expect(restartedApp.getSession().state).toBe('active');
  expect(findKeys(app, ':quarantine:')).toHaveLength(1);
  expect((await restartedApp.restartApp()).getState().hasQuarantinedRecords).toBe(false);
});

test('an unreadable event after the latest Application expires the timer, also after another restart', async () => {
  const app = await startOnboardedApp();
  const id = await app.applySunscreen();
  app.clock.advanceMinutes(10);
  app.actions.recordWetSkin('towel');
  await waitForIdle();
  truncateRecord(app, findKeys(app, ':event:').at(-1));

  const restartedApp = await (await app.restartApp()).restartApp();
  expect(restartedApp.getSession()).toMatchObject({
    state: 'expired',
    applications: [{ id }],
    timer: { lastChange: { cause: 'storage' } },
  });
});

test('old sessions move to the archive without their forecast, and the latest stays in the log', async () => {
  const { app, applicationIds } = await startAppWithHistory();
  app.clock.advanceMinutes(THREE_DAYS_MIN);
  const restartedApp = await app.restartApp();

  const monthText = app.storage.entries.get('noonring:v1:guest:history:2026-06');
  expect(monthText.split('\n')).toHaveLength(2);
  expect(monthText).not.toContain('forecast');
  expect(findKeys(app, ':event:')).toHaveLength(3);
  expect(await listApplicationIds(restartedApp)).toEqual(applicationIds);
});

test('termination after any write of the archiving loses and doubles no Application', async () => {
  const { app, applicationIds } = await startAppWithHistory();
  app.clock.advanceMinutes(THREE_DAYS_MIN);
  for (let writeCount = 0; writeCount <= 14; writeCount += 1) {
    const storage = createFakeStorage(new Map(app.storage.entries));
    storage.terminateAfter(writeCount);
    const interruptedApp = await startTestApp({ clock: app.clock, storage });
    expect(await listApplicationIds(await interruptedApp.restartApp())).toEqual(applicationIds);
  }
});

test('termination after any write of a sign-in loses and doubles no Application', async () => {
  const { app, applicationIds } = await startAppWithHistory();
  app.clock.advanceMinutes(THREE_DAYS_MIN);
  const { clock, storage } = await app.restartApp();
  for (let writeCount = 0; writeCount <= 22; writeCount += 1) {
    const interruptedApp = await startTestApp({
      clock,
      storage: createFakeStorage(new Map(storage.entries)),
    });
    interruptedApp.storage.terminateAfter(writeCount);
    await interruptedApp.actions.signInWithCode('a@example.com', '123456');
    const restartedApp = await interruptedApp.restartApp();
    expect(await listApplicationIds(restartedApp)).toEqual(applicationIds);
    expect(restartedApp.getState().sunscreens).toHaveLength(1);
  }
});

test('a truncated month loses only its last session', async () => {
  const { app, applicationIds } = await startAppWithHistory();
  await app.actions.archiveEndedSessions();
  truncateRecord(app, findKeys(app, ':history:')[0]);
  expect(await listApplicationIds(await app.restartApp())).toEqual(applicationIds.slice(0, 4));
  expect(findKeys(app, ':quarantine:')).toHaveLength(1);
});

test('two processes on one storage keep each other’s Applications', async () => {
  const app = await startOnboardedApp();
  const otherApp = await startTestApp({ clock: app.clock, storage: createFakeStorage(app.storage.entries) });
  const ids = await Promise.all([app.applySunscreen('pool'), otherApp.applySunscreen('hike')]);
  expect(await listApplicationIds(await app.restartApp())).toEqual(ids);
});

test('storage that cannot be read fails the launch until a retry succeeds', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Access is denied.'));
  const app = await startTestApp({ storage });
  expect(app.getState().loadStatus).toBe('failed');
  await app.actions.resumeApp();
  expect(app.getState().loadStatus).toBe('loaded');
});
