import { createAppDriver } from '../support/appDriver.js';
import { expect, test as base } from './fixtures.js';

/** Reads and taps Chromium's notifications from inside the service worker, so no tab needs to be open. */
function createTray(context) {
  async function evaluateInWorker(...parameters) {
    const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
    return worker.evaluate(...parameters);
  }

  const getTitles = () =>
    evaluateInWorker(async () =>
      (await self.registration.getNotifications()).map(({ title }) => title).sort(),
    );

  return {
    expectTitles: (titles) => expect.poll(getTitles).toEqual(titles),
    clear: () =>
      evaluateInWorker(async () =>
        (await self.registration.getNotifications()).forEach((item) => item.close()),
      ),

    /** Taps the button `buttonTitle`, or the body without it, at `now`. Playwright's clock does not reach workers. */
    tap: (options) =>
      evaluateInWorker(async ({ title, buttonTitle, now }) => {
        const notification = (await self.registration.getNotifications()).find(
          (item) => item.title === title,
        );
        const action =
          buttonTitle && notification.actions.find((button) => button.title === buttonTitle).action;
        Date.now = () => now;
        await new Promise((waitUntil) => {
          // `waitUntil` and `focus` throw for an event that the browser did not create.
          self.WindowClient.prototype.focus = () => {};
          const event = new self.NotificationEvent('notificationclick', { notification, action });
          self.dispatchEvent(Object.assign(event, { waitUntil }));
        });
      }, options),
  };
}

const test = base.extend({ tray: ({ context }, provide) => provide(createTray(context)) });

/** Starts a 120-minute timer at 10:00 UTC. */
async function startTimer(app) {
  await app.launchOnboarded();
  await app.startTimer();
  await expect
    .poll(app.getPendingReminders)
    .toEqual({ prompt: '11:50', reminder: '12:00', 'reminder-repeat': '12:30' });
}

/** A test reminder that arrives alone proves that nothing due before it was delivered. */
async function expectOnlyTestReminder({ app, clock, tray }) {
  await app.openPath('/settings');
  await app.tapButton('Send a test reminder');
  await expect(app.getText('A test reminder will arrive in 5 seconds')).toBeVisible();
  await clock.setTime(clock.getNow() + 5000);
  await tray.expectTitles(['Reminders are working']);
}

async function getApplications(app) {
  return (await app.getStoredEvents()).filter(({ type }) => type === 'applied');
}

test('acceptance 5: "I’m inside" on the "Still outside?" notification stops the ring', async ({
  app,
  clock,
  tray,
}) => {
  await startTimer(app);
  await clock.advanceMinutes(110);
  await tray.expectTitles(['Still outside?']);

  await tray.tap({ title: 'Still outside?', buttonTitle: 'I’m inside', now: clock.getNow() });
  await expect(app.ring).toContainText('Paused');
  await expect.poll(app.getPendingReminders).toEqual({});

  await clock.advanceMinutes(6);
  await app.page.reload();
  await expect(app.ring).toContainText('Paused');
  await expect(app.ring.getByText('10', { exact: true })).toBeVisible();
});

test('acceptance 6: a timer that expires at 22:00 in quiet hours delivers nothing', async ({
  app,
  clock,
  tray,
}) => {
  await clock.setTime('2026-06-15T20:00:00+01:00');
  await app.launchOnboarded({ profile: { quietStart: '21:00', quietEnd: '07:00' } });
  await app.startTimer();
  await expect(app.getText(/Reapply at 22:00/)).toBeVisible();
  await expect(app.getText('This timer ends in your quiet hours')).toBeVisible();

  for (const time of ['15T21:50', '15T22:00', '15T22:30', '16T07:00'])
    await clock.setTime(`2026-06-${time}:00+01:00`);
  await expectOnlyTestReminder({ app, clock, tray });
});

test('acceptance 7: Reapply with no tab open logs an Application at the time of the tap', async ({
  app,
  clock,
  tray,
}) => {
  await startTimer(app);
  await clock.advanceMinutes(120);
  await tray.expectTitles(['Time to reapply']);
  await app.page.goto('about:blank');

  await clock.setTime('2026-06-15T13:12:00+01:00');
  const tappedAt = clock.getNow();
  await tray.tap({ title: 'Time to reapply', buttonTitle: 'Reapply', now: tappedAt });
  await clock.setTime('2026-06-15T14:00:00+01:00');
  await app.openPath();
  await expect(app.getText(/Reapply at 15:12/)).toBeVisible();
  await expect.poll(app.getPendingReminders).toMatchObject({ reminder: '14:12' });

  await app.page.reload();
  await expect(app.ring).toContainText('72');
  expect(await getApplications(app)).toMatchObject([
    { source: 'app' },
    { source: 'notification', timestamp: tappedAt },
  ]);
});

test('two tabs show a reminder once and log its Reapply once', async ({
  app,
  backend,
  clock,
  context,
  tray,
}) => {
  const shownTitles = [];
  await context.exposeFunction('recordNotification', (title) => shownTitles.push(title));
  await context.addInitScript(() => {
    const prototype = window.ServiceWorkerRegistration?.prototype ?? {};
    const { showNotification } = prototype;
    prototype.showNotification = async function (title, options) {
      await window.recordNotification(title);
      return showNotification.call(this, title, options);
    };
  });
  await startTimer(app);
  const secondTab = createAppDriver(await context.newPage(), backend.url);
  await secondTab.openPath();
  await expect(secondTab.ring).toContainText('120');

  await clock.advanceMinutes(120);
  await tray.expectTitles(['Time to reapply']);
  await tray.tap({ title: 'Time to reapply', buttonTitle: 'Reapply', now: clock.getNow() });
  for (const tab of [app, secondTab]) await expect(tab.getText(/Reapply at 15:00/)).toBeVisible();
  expect(await getApplications(app)).toHaveLength(2);
  expect(shownTitles).toEqual(['Time to reapply']);

  await app.page.close();
  await clock.advanceMinutes(110);
  await tray.expectTitles(['Still outside?']);
});

test('Settings changes move pending reminders at once', async ({ app, page }) => {
  await startTimer(app);
  await app.openTab('Settings');

  await page.getByLabel('Quiet hours start').fill('13:00');
  await expect.poll(app.getPendingReminders).toEqual({ prompt: '11:50' });
  await page.getByLabel('Quiet hours start').fill('13:01');
  await expect.poll(app.getPendingReminders).toEqual({ prompt: '11:50', reminder: '12:00' });

  const reminderSwitch = page.getByRole('switch', { name: /Reapply reminders/ });
  await reminderSwitch.click();
  await expect.poll(app.getPendingReminders).toEqual({});
  await reminderSwitch.click();
  await expect.poll(app.getPendingReminders).toEqual({ prompt: '11:50', reminder: '12:00' });
});

test('the test reminder arrives, and a tap on it opens Today', async ({ app, clock, tray }) => {
  await app.launchOnboarded();
  await expectOnlyTestReminder({ app, clock, tray });
  await tray.tap({ title: 'Reminders are working', now: clock.getNow() });
  await expect(app.page).toHaveTitle(/^Today/);
  await tray.expectTitles([]);
});

test('one UV alert a day holds across a refresh, a threshold change and a reload', async ({
  app,
  clock,
  tray,
  weather,
}) => {
  weather.update({ uv: 5 });
  await app.launchOnboarded();
  await expect(app.getHeading(/^UV 5/)).toBeVisible();
  await app.openTab('Settings');
  await app.tapButton('Lower the alert level');
  await tray.expectTitles([expect.stringMatching(/^UV has reached 5/)]);
  await tray.clear();

  await clock.advanceMinutes(60);
  weather.update({ uv: 9 });
  await app.tapButton('Raise the alert level');
  await app.openTab('Today');
  await app.tapButton(/^Refresh/);
  await expect(app.getHeading(/^UV 9/)).toBeVisible();
  await expectOnlyTestReminder({ app, clock, tray });
  await tray.clear();

  await clock.setTime('2026-06-16T07:00:00+01:00');
  await tray.expectTitles([expect.stringMatching(/^UV has reached 9/)]);
});

test('the blocked banner disappears, and reminders are scheduled, once notifications are allowed', async ({
  app,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(['geolocation']);
  await app.launchOnboarded();
  await app.startTimer();
  await expect(app.getText('Notifications are blocked')).toBeVisible();

  await context.grantPermissions(['notifications']);
  await expect(app.getText('Notifications are blocked')).toBeHidden();
  await expect.poll(app.getPendingReminders).toMatchObject({ reminder: '12:00' });
});

test('without the Notification API the timer runs and Today says that reminders are unavailable', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => delete window.Notification);
  await app.launchOnboarded();
  await app.startTimer();
  await expect(app.ring).toContainText('120');
  await expect(app.getText('This browser can’t show reminders')).toBeVisible();
});
