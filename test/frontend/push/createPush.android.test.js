import { createAndroidDevice } from './androidDevice';
import {
  clock,
  deliverNotification,
  describePhoneContract,
  describePushContract,
  flushPromises,
  installFakeTimers,
  launchPush,
  MINUTE_MS,
  REMINDER,
  START_TIME,
} from './pushContract';

installFakeTimers();
describePushContract(createAndroidDevice);
describePhoneContract(createAndroidDevice);

test('handles a tap in the foreground, where the headless task does not run', async () => {
  const device = createAndroidDevice({ clock });
  const push = launchPush(device);
  const handler = jest.fn();
  push.onAction(handler);
  await device.tapButton(await deliverNotification(device, push), 'Reapply', { isAppInForeground: true });
  await flushPromises();
  expect(handler.mock.calls).toMatchObject([[{ type: 'reapply' }]]);
});

test('makes pending alarms exact when the user returns from allowing them', async () => {
  const device = createAndroidDevice({ clock, canScheduleExactAlarms: false });
  const push = launchPush(device);
  await push.schedule('reminder', START_TIME + MINUTE_MS, REMINDER);
  const [inexactItem] = device.center.getPending();
  expect(inexactItem.isExact).toBe(false);
  expect(await push.getDeliveryLimit()).toBe('inexactAlarms');

  await push.openAlarmSettings();
  device.enterForeground();
  await flushPromises();
  expect(device.center.getPending()).toEqual([{ ...inexactItem, isExact: true }]);
  expect(await push.getDeliveryLimit()).toBeNull();
});

test('restoring alarms does not revive an item that is cancelled meanwhile', async () => {
  const device = createAndroidDevice({ clock });
  const push = launchPush(device);
  await push.schedule('reminder', START_TIME + MINUTE_MS, REMINDER);
  device.enterForeground();
  await push.cancel('reminder');
  await flushPromises();
  expect(device.center.getPending()).toEqual([]);
});

test.each([
  ['reminder', 'denied'],
  ['uvAlert', 'granted'],
])('with channel %s blocked the permission is %s', async (channelId, expectedStatus) => {
  const device = createAndroidDevice({ clock });
  device.blockChannel(channelId);
  expect(await launchPush(device).getPermission()).toBe(expectedStatus);
});
