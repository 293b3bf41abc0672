// frontend/targets/_shared/Messages.swift declares the same fields.
import { NOTIFICATION_CATEGORIES } from '../notifications/categories.js';
import { getRepeatSelection } from '../session/events.js';
import { getRingDisplay } from '../session/ring.js';
import { CLOCK_TOLERANCE_MS, getNextEventTimestamp, getSessionStatus } from '../session/status.js';
import { buildReapplyPlan, buildReminderEntries } from './offlinePlan.js';
import { IDLE_FIELDS } from './timerEntries.js';

const [REAPPLY_ACTION, PAUSE_ACTION] = NOTIFICATION_CATEGORIES.reminder.actions;
const RESUME_ACTION = { id: 'confirm', title: 'Back outside' };
const START_ACTION = { ...REAPPLY_ACTION, title: 'Start' };
// Keeps the context within the size of one transfer.
const MAX_UV_ENTRIES = 120;

function getControls({ state, caption, canResume }, selection) {
  if (state === 'setup') return { caption: 'Set up on your iPhone', actions: [] };
  if (state === 'locked') return { caption: 'Subscribe on your iPhone', actions: [] };
  if (!selection) return { caption: 'Add a sunscreen on your iPhone', actions: [] };
  if (state === 'idle') return { caption: selection.sunscreen.name, actions: [START_ACTION] };
  if (state !== 'paused') return { caption, actions: [REAPPLY_ACTION, PAUSE_ACTION] };
  return { caption, actions: canResume ? [REAPPLY_ACTION, RESUME_ACTION] : [REAPPLY_ACTION] };
}

function toWatchEntry(entry, selection) {
  const { startsAt, state, level, label, minutesLeft, durationMin, expiresAt } = entry;
  return {
    startsAt,
    level,
    label,
    minutesLeft,
    durationMin,
    expiresAt,
    isRunning: state === 'active',
    ...getControls(entry, selection),
  };
}

/** Past MAX_UV_ENTRIES the UV becomes unknown. */
function toWatchUvEntries(uvEntries) {
  const entries = uvEntries.map(({ locationName, note, ...entry }) => entry);
  if (entries.length <= MAX_UV_ENTRIES) return entries;
  return [
    ...entries.slice(0, MAX_UV_ENTRIES),
    { ...entries.at(-1), startsAt: entries[MAX_UV_ENTRIES].startsAt },
  ];
}

/** Only the phone knows what remains after a pause, so `pausedEntry` and `resumingEntry` have no minutes. */
function buildOfflinePlan(state, selection, timeline) {
  const { durationEntries, countdowns, cutoffEntries } = buildReapplyPlan(state, selection, timeline);
  const convertEntry = (entry) => toWatchEntry(entry, selection);
  const { level, label } = getRingDisplay({ state: 'paused', timer: { minutesLeft: 1 } });
  const pausedFields = { ...IDLE_FIELDS, startsAt: 0, state: 'paused', level, label };
  return {
    durationEntries,
    countdowns: countdowns.map((countdown) => ({
      ...countdown,
      entries: countdown.entries.map(convertEntry),
    })),
    cutoffEntries: cutoffEntries.map(convertEntry),
    pausedEntry: convertEntry({ ...pausedFields, caption: 'You’re inside', canResume: true }),
    resumingEntry: convertEntry({ ...pausedFields, caption: 'Resumes near your iPhone' }),
    reminder: {
      title: 'Time to reapply',
      body: `${selection.sunscreen.name} has run out. Put more on if you’re outside.`,
      actions: NOTIFICATION_CATEGORIES.reminder.actions,
      entries: buildReminderEntries(state.profile, timeline.builtAt),
    },
  };
}

/** Returns the message that replaces everything the watch knows. `timeline` comes from `buildTimeline`. */
export function buildWatchContext(state, timeline, acknowledgedIds) {
  const { builtAt, uvEntries, watchEntries } = timeline;
  const isAvailable = !['setup', 'locked'].includes(watchEntries[0].state);
  const selection = isAvailable
    ? getRepeatSelection(state, getSessionStatus(state, builtAt)?.applications.at(-1), builtAt)
    : null;
  return {
    builtAt,
    ownerId: state.ownerId,
    acknowledgedIds,
    // The outcome of an earlier command depends on events that the watch has not seen.
    predictableFrom: getNextEventTimestamp(state, 0),
    clockToleranceMs: CLOCK_TOLERANCE_MS,
    timerEntries: watchEntries.map((entry) => toWatchEntry(entry, selection)),
    uvEntries: isAvailable ? toWatchUvEntries(uvEntries) : [],
    ...(selection && { offlinePlan: buildOfflinePlan(state, selection, timeline) }),
  };
}
