import { formatCount, getUvBand } from '@noonring/core';

const OUTLOOK_MESSAGES = {
  unknown: () => 'UV here is unknown. Use sunscreen if you go out.',
  neededUntil: (time) => `Sun protection needed until ${time}`,
  neededNow: () => 'Sun protection needed now',
  neededLater: (time) => `UV is low for now. Protect from ${time}`,
  neededTomorrow: (time) => `No sunscreen needed until ${time} tomorrow`,
  night: () => 'The sun is down. No sunscreen needed.',
  lowNow: () => 'UV is low right now. Sunscreen is optional.',
  lowForRestOfDay: () => 'UV is low for the rest of today',
  lowAllDay: () => 'UV stays low today. Sunscreen is optional.',
};

const TIMER_CHANGE_MESSAGES = {
  uv: ({ uv, deltaMin }) =>
    `${uv === null ? 'UV is unknown' : `UV ${deltaMin < 0 ? 'rose' : 'fell'} to ${uv}`}, so your timer is ` +
    `${formatCount(Math.abs(deltaMin), 'minute')} ${deltaMin < 0 ? 'shorter' : 'longer'}.`,
  swim: () => 'Swimming shortened your timer.',
  sweat: () => 'Heavy sweat shortened your timer.',
  towel: () => 'Towelling off removes sunscreen.',
  wallLimit: () => 'Sunscreen lasts 2 hours at most, even indoors.',
  clock: () => 'Your device’s clock moved back, so the timer was stopped.',
  storage: () => 'Part of this session couldn’t be read, so the timer was stopped.',
};

export function describeOutlook({ kind, time, utcOffsetMinutes }, formatTime) {
  return OUTLOOK_MESSAGES[kind](time && formatTime(time, utcOffsetMinutes));
}

export function describeTimerChange(change) {
  return change && TIMER_CHANGE_MESSAGES[change.cause](change);
}

export function describeUvLevel(uv) {
  return getUvBand(uv)?.label.toLowerCase() ?? 'unknown';
}
