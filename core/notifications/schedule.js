import { DAY_MS, MINUTE_MS } from '../time.js';
import { buildReminders } from './reminders.js';
import { buildUvAlerts, UV_ALERT_ID_PREFIX } from './uvAlerts.js';

const MAX_DELIVERY_DELAY_MS = MINUTE_MS;
const UV_ALERT_RETENTION_MS = 2 * DAY_MS;

/**
 * Returns `{ id, fireAt, payload }` for every notification that should be pending, and for the reminders
 * that have fired and still await an answer.
 */
export function buildNotificationSchedule(state, now) {
  return state.profile ? [...buildReminders(state, now), ...buildUvAlerts(state, now)] : [];
}

/**
 * Compares `schedule` with `notificationLog`, which maps each id handed to Push to its `fireAt`.
 * Returns the ids to cancel first, the items to hand to Push, and the log that results.
 */
export function diffNotificationSchedule(schedule, notificationLog, now) {
  const nextLog = Object.fromEntries(
    Object.entries(notificationLog).filter(
      ([id, fireAt]) =>
        id.startsWith(UV_ALERT_ID_PREFIX) && fireAt <= now && now - fireAt < UV_ALERT_RETENTION_MS,
    ),
  );
  const pendingItems = [];
  for (const item of schedule) {
    const hasFired = item.fireAt <= now && notificationLog[item.id] === item.fireAt;
    const isPending = !hasFired && now - item.fireAt <= MAX_DELIVERY_DELAY_MS;
    if (isPending) pendingItems.push(item);
    if (isPending || hasFired) nextLog[item.id] = item.fireAt;
  }
  // Cancelling a moved id also removes its delivered predecessor from the tray.
  const cancelledIds = Object.keys(notificationLog).filter((id) => nextLog[id] !== notificationLog[id]);
  return { pendingItems, cancelledIds, nextLog };
}
