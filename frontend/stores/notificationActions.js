import { buildNotificationSchedule, diffNotificationSchedule, SECOND_MS } from '@noonring/core';
import { shallow } from 'zustand/vanilla/shallow';
import { createSerialTask } from './serialTask';

const TEST_REMINDER_DELAY_MS = 5 * SECOND_MS;

export function createNotificationActions({ store, services, actions }) {
  const { push, clock } = services;
  // What this process has handed to Push. The system may drop pending items, so a resume clears it.
  const scheduledSignatures = new Map();

  async function scheduleItem(item) {
    const signature = JSON.stringify(item);
    if (scheduledSignatures.get(item.id) === signature) return;
    await push.schedule(item.id, item.fireAt, item.payload);
    scheduledSignatures.set(item.id, signature);
  }

  /** Makes Push hold exactly the notifications that the current state calls for. */
  const reconcileNotifications = createSerialTask(async () => {
    if (!push) return;
    // A stale permission would cancel the reminders that another tab has scheduled.
    store.setState({ notificationPermission: await push.getPermission() });
    const state = store.getState();
    const now = clock.getNow();
    const schedule = buildNotificationSchedule(state, now);
    const { pendingItems, cancelledIds, nextLog } = diffNotificationSchedule(
      schedule,
      state.notificationLog,
      now,
    );
    // Another tab may already have removed an id from the log while this one still holds its timer.
    const orphanedIds = [...scheduledSignatures.keys()].filter((id) => !(id in nextLog));
    try {
      for (const id of new Set([...cancelledIds, ...orphanedIds])) {
        // Tabs share the pending list. Cancelling a moved id could remove what another tab has just scheduled.
        await (id in nextLog && push.dismiss ? push.dismiss(id) : push.cancel(id));
        scheduledSignatures.delete(id);
      }
      for (const item of pendingItems) await scheduleItem(item);
      if (!shallow(nextLog, state.notificationLog)) await actions.saveRecords({ notificationLog: nextLog });
      store.setState({ hasSchedulingFailed: false });
    } catch {
      store.setState({ hasSchedulingFailed: true });
    }
  });

  async function refreshNotificationPermission() {
    scheduledSignatures.clear();
    store.setState({
      notificationPermission: push ? await push.getPermission() : 'unavailable',
      deliveryLimit: push ? await push.getDeliveryLimit() : null,
    });
  }

  async function requestNotificationPermission() {
    await push.requestPermission();
    await refreshNotificationPermission();
    return store.getState().notificationPermission;
  }

  function sendTestReminder() {
    return push.schedule('test', clock.getNow() + TEST_REMINDER_DELAY_MS, {
      category: 'test',
      title: 'Reminders are working',
      body: 'This is how Noonring will tell you when to reapply.',
      ownerId: store.getState().ownerId,
    });
  }

  return {
    reconcileNotifications,
    refreshNotificationPermission,
    requestNotificationPermission,
    sendTestReminder,
    // These are undefined where the platform has no such screen.
    openNotificationSettings: push?.openSettings,
    openAlarmSettings: push?.openAlarmSettings,
    onNotificationOpen: (listener) => push?.onOpen(listener),
  };
}
