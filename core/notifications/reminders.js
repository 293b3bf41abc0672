import { formatTime, getClockFormat } from '../format.js';
import { FOLLOW_UP_DELAY_MS } from '../session/countdown.js';
import { getSessionStatus } from '../session/status.js';
import { isInQuietHours } from './quietHours.js';

/** Returns why a reminder due at `fireAt` will not arrive (unavailable, disabled, permission, quietHours), or null. */
export function getReminderBlocker({ profile, notificationPermission }, fireAt) {
  if (notificationPermission === 'unavailable') return 'unavailable';
  if (!profile.remindersOn) return 'disabled';
  if (notificationPermission !== 'granted') return 'permission';
  return isInQuietHours(profile, fireAt) ? 'quietHours' : null;
}

/** Bodies name clock times, not minutes left, because a notification may be read long after it arrives. */
export function buildReminders(state, now) {
  const status = getSessionStatus(state, now);
  if (!status?.timer || status.state === 'paused') return [];

  const { expiresAt, promptAt, isAnswered, confirmedAt, automaticEndAt } = status.timer;
  const application = status.applications.at(-1);
  const expiryTime = formatTime(expiresAt, getClockFormat(state));
  const reminders = [
    {
      id: 'prompt',
      fireAt: promptAt,
      category: 'prompt',
      title: 'Still outside?',
      body:
        promptAt < expiresAt
          ? `Your sunscreen is running low. Reapply at ${expiryTime}.`
          : `Your sunscreen ran out at ${expiryTime}. You’re not protected.`,
    },
    !(isAnswered && confirmedAt >= expiresAt) && {
      id: 'reminder',
      fireAt: expiresAt,
      category: 'reminder',
      title: 'Time to reapply',
      body: `${application.sunscreenName} ran out at ${expiryTime}. Put more on if you’re outside.`,
    },
    !isAnswered &&
      !getReminderBlocker(state, expiresAt) && {
        id: 'reminder-repeat',
        fireAt: expiresAt + FOLLOW_UP_DELAY_MS,
        category: 'reminder',
        title: 'You’re not protected',
        body: `Your sunscreen ran out at ${expiryTime}. Reapply or find shade.`,
      },
  ];
  return reminders
    .filter(
      (reminder) =>
        reminder && reminder.fireAt < automaticEndAt && !getReminderBlocker(state, reminder.fireAt),
    )
    .map(({ id, fireAt, ...content }) => ({
      id,
      fireAt,
      payload: { ...content, ownerId: state.ownerId, applicationId: application.id },
    }));
}
