/**
 * The behaviour that every `Push` implementation shares.
 *
 * `createDevice({ clock, permission, promptResult })` simulates what lies below the implementation and returns:
 * - `center`: the notification center, whose items have `title` and `body`
 * - `launchApp(runEntry)` and `terminateApp()`; `launchApp` returns the result of `runEntry`
 * - `getButtonTitles(item)`, `tapBody(item)` and `tapButton(item, title)`, which resolves when the system is told
 *   that the tap has been handled
 */

export const MINUTE_MS = 60_000;
export const START_TIME = Date.parse('2026-06-15T11:00:00Z');
export const REMINDER = {
  category: 'reminder',
  title: 'Time to reapply',
  body: 'Crème solaire ☀️ "50" has run out.',
  ownerId: 'guest',
  applicationId: 'application-1',
};

export const clock = { getNow: () => Date.now() };
export const advanceMinutes = (minuteCount) => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
export const flushPromises = () => advanceMinutes(0);

/** Launches the app on `device` and returns the platform's `Push`. */
export function launchPush(device) {
  return device.launchApp(() => require('../../../frontend/services/push/createPush').createPush({ clock }));
}

/** Schedules `payload`, waits for it and returns the item in the tray. */
export async function deliverNotification(device, push, payload = REMINDER) {
  await push.schedule('reminder', clock.getNow() + MINUTE_MS, payload);
  await advanceMinutes(1);
  return device.center.getDelivered().at(-1);
}

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
  afterEach(() => jest.clearAllTimers());
}

export function describePushContract(createDevice) {
  describe('Push contract', () => {
    let device;
    let push;
    let handler;
    const getDeliveredTitles = () => device.center.getDelivered().map(({ title }) => title);

    async function tapButton(item, title) {
      device.tapButton(item, title);
      await flushPromises();
    }

    beforeEach(() => {
      device = createDevice({ clock });
      push = launchPush(device);
      handler = jest.fn(async () => {});
    });

    test('delivers the title and body at fireAt, not before', async () => {
      await push.schedule('reminder', START_TIME + 10 * MINUTE_MS + 500, REMINDER);
      await advanceMinutes(10);
      expect(getDeliveredTitles()).toEqual([]);
      await jest.advanceTimersByTimeAsync(1000);
      expect(device.center.getDelivered()).toMatchObject([{ title: REMINDER.title, body: REMINDER.body }]);
    });

    test.each([-60 * MINUTE_MS, -1, 0])(
      'delivers at once when fireAt is %d ms from now',
      async (offsetMs) => {
        await push.schedule('reminder', START_TIME + offsetMs, REMINDER);
        await flushPromises();
        expect(getDeliveredTitles()).toEqual([REMINDER.title]);
      },
    );

    test('delivers an item that is due within the current second', async () => {
      await push.schedule('reminder', START_TIME + 300, REMINDER);
      await jest.advanceTimersByTimeAsync(1000);
      expect(getDeliveredTitles()).toEqual([REMINDER.title]);
    });

    test('replaces only the pending item with the same id', async () => {
      await push.schedule('first', START_TIME + MINUTE_MS, { ...REMINDER, title: 'Replaced' });
      await push.schedule('second', START_TIME + 2 * MINUTE_MS, { ...REMINDER, title: 'Other' });
      await push.schedule('first', START_TIME + 3 * MINUTE_MS, { ...REMINDER, title: 'Replacement' });
      await advanceMinutes(2);
      expect(getDeliveredTitles()).toEqual(['Other']);
      await advanceMinutes(1);
      expect(getDeliveredTitles()).toEqual(['Other', 'Replacement']);
    });

    test('cancel removes a pending item and a delivered one, and accepts an unknown id', async () => {
      await deliverNotification(device, push);
      await push.schedule('kept', START_TIME + 5 * MINUTE_MS, { ...REMINDER, title: 'Kept' });
      await Promise.all([
        push.schedule('pending', START_TIME + 5 * MINUTE_MS, REMINDER),
        ...['pending', 'reminder', 'unknown'].map((id) => push.cancel(id)),
      ]);
      await advanceMinutes(5);
      expect(getDeliveredTitles()).toEqual(['Kept']);
    });

    test.each([
      ['prompt', ['Reapply now', 'I’m inside', 'Yes']],
      ['reminder', ['Reapply', 'I’m inside']],
      ['uvAlert', []],
      ['test', []],
    ])('category %s has the buttons %j', async (category, expectedTitles) => {
      const { applicationId, ...payload } = REMINDER;
      const item = await deliverNotification(device, push, { ...payload, category });
      expect(device.getButtonTitles(item)).toEqual(expectedTitles);
    });

    test.each([
      ['Reapply now', 'reapply'],
      ['I’m inside', 'pause'],
      ['Yes', 'confirm'],
    ])('button "%s" calls the handler once with type %s and the time of the tap', async (title, type) => {
      const openListener = jest.fn();
      push.onOpen(openListener);
      push.onAction(handler);
      const item = await deliverNotification(device, push, { ...REMINDER, category: 'prompt' });
      await advanceMinutes(3);
      await tapButton(item, title);

      const timestamp = START_TIME + 4 * MINUTE_MS;
      expect(handler.mock.calls).toEqual([
        [{ id: expect.any(String), type, timestamp, ownerId: 'guest', applicationId: 'application-1' }],
      ]);
      expect(getDeliveredTitles()).toEqual([]);
      expect(openListener).not.toHaveBeenCalled();
    });

    test('the action id is the same for a redelivered tap and differs for any other tap', async () => {
      const countActionIds = () => new Set(handler.mock.calls.map(([action]) => action.id)).size;
      push.onAction(handler);
      const item = await deliverNotification(device, push);
      await tapButton(item, 'Reapply');
      await advanceMinutes(1);
      await tapButton(item, 'Reapply');
      expect(countActionIds()).toBe(1);

      await tapButton(item, 'I’m inside');
      await tapButton(await deliverNotification(device, push), 'Reapply');
      expect(countActionIds()).toBe(3);
    });

    test('keeps a tap, with its time, until onAction is called', async () => {
      await tapButton(await deliverNotification(device, push), 'Reapply');
      await advanceMinutes(48);
      push.onAction(handler);
      await flushPromises();
      expect(handler.mock.calls).toMatchObject([[{ type: 'reapply', timestamp: START_TIME + MINUTE_MS }]]);
    });

    test('retries a tap whose handler rejected, before later taps', async () => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      push.onAction(handler.mockRejectedValueOnce(new Error('Storage is full')));
      await tapButton(await deliverNotification(device, push), 'Reapply');
      await tapButton(await deliverNotification(device, push), 'I’m inside');

      const [rejectedAction, ...savedActions] = handler.mock.calls.flat();
      expect(savedActions).toMatchObject([rejectedAction, { type: 'pause' }]);
    });

    test('a tap on the body calls the subscribed open listeners and not the handler', async () => {
      const [listener, removedListener] = [jest.fn(), jest.fn()];
      push.onAction(handler);
      push.onOpen(listener);
      push.onOpen(removedListener)();
      await device.tapBody(await deliverNotification(device, push));
      await flushPromises();
      expect([listener, removedListener, handler].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
    });

    test.each(['granted', 'denied'])('the permission goes from undetermined to %s', async (promptResult) => {
      device = createDevice({ clock, permission: 'undetermined', promptResult });
      push = launchPush(device);
      expect(await push.getPermission()).toBe('undetermined');
      expect(await push.requestPermission()).toBe(promptResult);
      expect(await push.getPermission()).toBe(promptResult);
    });

    test('an item scheduled while denied arrives only if the permission is granted in time', async () => {
      device.center.setPermission('denied');
      await push.schedule('early', START_TIME + MINUTE_MS, { ...REMINDER, title: 'Early' });
      await push.schedule('late', START_TIME + 3 * MINUTE_MS, { ...REMINDER, title: 'Late' });
      await advanceMinutes(2);
      device.center.setPermission('granted');
      await advanceMinutes(2);
      expect(getDeliveredTitles()).toEqual(['Late']);
    });
  });
}

/** The additional behaviour of the iOS and Android adapters. */
export function describePhoneContract(createDevice) {
  describe('phone contract', () => {
    let device;
    let item;

    beforeEach(async () => {
      device = createDevice({ clock });
      item = await deliverNotification(device, launchPush(device));
    });

    test('shows a notification while the app is in the foreground', async () => {
      expect(await device.presentInForeground(item)).toBe(true);
    });

    test.each(['terminated', 'running'])(
      'reports completion only after the handler resolves: app %s',
      async (appState) => {
        const onCompletion = jest.fn();
        let finishSaving;
        const launchApp = () =>
          launchPush(device).onAction(() => new Promise((resolve) => (finishSaving = resolve)));

        device.terminateApp();
        if (appState === 'running') launchApp();
        device.tapButton(item, 'Reapply').then(onCompletion);
        if (appState === 'terminated') launchApp();
        await flushPromises();
        expect(onCompletion).not.toHaveBeenCalled();

        finishSaving();
        await flushPromises();
        expect(onCompletion).toHaveBeenCalled();
      },
    );

    test('a tap interrupted by termination is handled at the next launch, with its time, and then never again', async () => {
      const handler = jest.fn(async () => {});
      launchPush(device).onAction(() => new Promise(() => {}));
      device.tapButton(item, 'Reapply');
      for (let launchCount = 0; launchCount < 2; launchCount++) {
        await advanceMinutes(48);
        device.terminateApp();
        launchPush(device).onAction(handler);
      }
      await flushPromises();
      expect(handler.mock.calls).toMatchObject([[{ type: 'reapply', timestamp: START_TIME + MINUTE_MS }]]);
    });

    test('retries an unsaved tap when the app enters the foreground', async () => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      const handler = jest.fn().mockRejectedValueOnce(new Error('Storage is full'));
      launchPush(device).onAction(handler);
      await flushPromises();
      device.tapButton(item, 'Reapply');
      await advanceMinutes(5);
      expect(handler).toHaveBeenCalledTimes(1);

      device.enterForeground();
      await flushPromises();
      expect(handler.mock.calls[1]).toEqual(handler.mock.calls[0]);
    });
  });
}
