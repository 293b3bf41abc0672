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

test('shows an item once when it is scheduled again just after its delivery, as by a second tab', async () => {
  const device = createBrowserDevice({ clock });
  const push = launchPush(device);
  await push.schedule('alert', START_TIME, { ...REMINDER, title: 'First tab' });
  await jest.advanceTimersByTimeAsync(20);
  await push.schedule('alert', clock.getNow(), { ...REMINDER, title: 'Second tab' });
  await advanceMinutes(1);
  expect(device.center.getDelivered()).toMatchObject([{ title: 'First tab' }]);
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
