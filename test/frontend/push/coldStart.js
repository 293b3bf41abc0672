import { createFakeClock } from '../../fakes/clock';
import { buildSnapshot, createDailyUvCurve } from '../../support/records';
import { startOnboardedApp, startTestApp, waitForIdle } from '../testApp';

const parseTime = (time) => Date.parse(`2026-06-15T${time}:00Z`);
const formatItem = ({ fireAt, title }) => `${new Date(fireAt).toISOString().slice(11, 16)} ${title}`;

/** Runs the real stores, storage, lifecycle and `Push` adapter in successive processes on one simulated phone. */
export function describeColdStart(createDevice) {
  describe('with an 80-minute timer from 11:50 and the app terminated', () => {
    let clock;
    let device;

    function createDeviceServices() {
      return {
        clock,
        push: require('../../../frontend/services/push/createPush').createPush({ clock }),
        storage: require('../../../frontend/services/storage').createStorage(),
      };
    }

    /** Starts a process in the background, with no React tree. */
    function launchApp() {
      return device.launchApp(() => {
        const lifecycle = require('../../../frontend/services/lifecycle').createLifecycle();
        return startTestApp({ ...createDeviceServices(), lifecycle });
      });
    }

    /** Resolves with what is pending at the moment the app reports completion, when the system may suspend it. */
    async function tapWhileTerminated(item, buttonTitle) {
      const completion = device
        .tapButton(item, buttonTitle)
        .then(() => device.center.getPending().map(formatItem));
      const [pendingItems] = await Promise.all([completion, launchApp()]);
      device.terminateApp();
      return pendingItems;
    }

    async function getLatestDelivery(time) {
      await clock.setTime(parseTime(time));
      return device.center.getDelivered().at(-1);
    }

    beforeEach(async () => {
      clock = createFakeClock(parseTime('11:50'));
      device = createDevice({ clock });
      const app = await device.launchApp(() => startOnboardedApp(createDeviceServices()));
      // Quiet hours follow the machine's time zone, so they are turned off.
      app.actions.updateProfile({ quietStart: '00:00', quietEnd: '00:00' });
      await app.applySunscreen('pool');
      await app.device.setForeground(false);
      device.terminateApp();
    });

    test('acceptance 5: "I’m inside" on the prompt pauses the session and freezes the ring', async () => {
      expect(await getLatestDelivery('12:59')).toBeUndefined();
      const prompt = await getLatestDelivery('13:00');
      expect(prompt.title).toBe('Still outside?');
      expect(await tapWhileTerminated(prompt, 'I’m inside')).toEqual([]);

      expect(await getLatestDelivery('13:30')).toBeUndefined();
      expect((await launchApp()).getSession()).toMatchObject({ state: 'paused', timer: { minutesLeft: 10 } });
    });

    test('acceptance 7: Reapply on the reminder logs an Application and schedules the next reminders', async () => {
      const reminder = await getLatestDelivery('13:12');
      expect(formatItem(reminder)).toBe('13:10 Time to reapply');
      expect(await tapWhileTerminated(reminder, 'Reapply')).toEqual([
        '14:22 Still outside?',
        '14:32 Time to reapply',
        '15:02 You’re not protected',
      ]);
      expect(device.center.getDelivered()).toEqual([]);

      const [first, second] = (await launchApp()).getSession().applications;
      expect(second).toMatchObject({
        source: 'notification',
        sunscreenId: first.sunscreenId,
        activity: 'pool',
      });
    });

    test('Reapply tapped at 13:12 and delivered twice is one Application at 13:12 when the app opens at 14:00', async () => {
      const reminder = await getLatestDelivery('13:12');
      await tapWhileTerminated(reminder, 'Reapply');
      await clock.setTime(parseTime('14:00'));
      await tapWhileTerminated(reminder, 'Reapply');

      const app = await launchApp();
      device.enterForeground();
      await waitForIdle();
      expect(app.getSession().applications.map(({ appliedAt }) => appliedAt)).toEqual(
        ['11:50', '13:12'].map(parseTime),
      );
      expect(app.getSession().timer.minutesLeft).toBe(32);
    });

    test('"Yes" on the prompt keeps the reminder and replaces its repeat with another prompt', async () => {
      const pendingItems = await tapWhileTerminated(await getLatestDelivery('13:01'), 'Yes');
      expect(pendingItems).toEqual(['13:10 Time to reapply', '13:40 Still outside?']);
    });

    test('a Reapply whose event cannot be written is logged, with its own time, at the next launch', async () => {
      const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
      const { setItem } = device.asyncStorage;
      device.asyncStorage.setItem = (key, value) =>
        key.includes(':event:') ? Promise.reject(new Error('Storage is full')) : setItem(key, value);
      device.tapButton(await getLatestDelivery('13:12'), 'Reapply');
      expect((await launchApp()).getState().hasUnsavedChanges).toBe(true);
      device.terminateApp();

      device.asyncStorage.setItem = setItem;
      await clock.setTime(parseTime('14:00'));
      const { applications } = (await launchApp()).getSession();
      expect(applications).toMatchObject([{ source: 'app' }, { appliedAt: parseTime('13:12') }]);
      warn.mockRestore();
    });

    test('UV alerts arrive today and tomorrow, and a relaunch does not repeat one', async () => {
      const app = await launchApp();
      app.actions.endSession();
      await app.actions.saveRecords({ snapshot: buildSnapshot({ uv: createDailyUvCurve(7, 15) }) });
      await waitForIdle();
      device.terminateApp();

      const alert = await getLatestDelivery('15:00');
      expect(alert.title).toBe('UV has reached 6 in Lisbon');
      device.center.removeDelivered(alert.id);
      await launchApp();
      device.terminateApp();

      await clock.advanceMinutes(24 * 60);
      expect(device.center.getDelivered().map(({ fireAt }) => new Date(fireAt).getUTCDate())).toEqual([16]);
    });
  });
}
