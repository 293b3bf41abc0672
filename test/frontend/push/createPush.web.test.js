import { createPush } from '../../../frontend/services/push/createPush';
import { createBrowserDevice } from './browserDevice';
import {
  advanceMinutes,
  clock,
  describePushContract,
  installFakeTimers,
  launchPush,
  MINUTE_MS,
  REMINDER,
  START_TIME,
} from './pushContract';

installFakeTimers();
describePushContract(createBrowserDevice);

test.each([
  [62, 1],
  [180, 0],
])(
  'after %d minutes of system sleep, an item due at minute 60 is shown %d times',
  async (sleepMinutes, expectedCount) => {
    const device = createBrowserDevice({ clock });
    await launchPush(device).schedule('reminder', START_TIME + 60 * MINUTE_MS, REMINDER);
    jest.setSystemTime(START_TIME + sleepMinutes * MINUTE_MS);
    await advanceMinutes(1);
    expect(device.center.getDelivered()).toHaveLength(expectedCount);
  },
);

test('does not show a dismissed item again when a second tab schedules it just after its delivery', async () => {
  const device = createBrowserDevice({ clock });
  const push = launchPush(device);
  await push.schedule('alert', START_TIME, REMINDER);
  await jest.advanceTimersByTimeAsync(20);
  expect(device.center.getDelivered()).toHaveLength(1);

  device.center.removeDelivered('alert');
  await push.schedule('alert', clock.getNow(), REMINDER);
  await advanceMinutes(1);
  expect(device.center.getDelivered()).toEqual([]);
});

test.each([
  ['Notification', globalThis],
  ['serviceWorker', navigator],
])('is absent in a browser without %s', (propertyName, owner) => {
  const push = createBrowserDevice({ clock }).launchApp(() => {
    delete owner[propertyName];
    return createPush({ clock });
  });
  expect(push).toBeUndefined();
});
