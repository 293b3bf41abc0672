import { DAY_MS, getLocalDate, getSessionDate } from '@noonring/core';
import { format } from 'date-fns/format';

/** Formats a calendar `date` (YYYY-MM-DD) with a date-fns `pattern`. */
export function formatDate(date, pattern) {
  return format(new Date(`${date}T12:00`), pattern);
}

/** Returns "Today", "Yesterday" or "Friday 12 June", with the year when it is not that of `today`. */
export function formatDayHeading(date, today) {
  const relativeName = ['Today', 'Yesterday'][(Date.parse(today) - Date.parse(date)) / DAY_MS];
  return (
    relativeName ?? formatDate(date, date.startsWith(today.slice(0, 4)) ? 'EEEE d MMMM' : 'EEEE d MMMM y')
  );
}

/** Returns "8–14 Jun 2026" or "29 Jun–5 Jul 2026". */
export function formatWeekRange({ weekStart, weekEnd }) {
  const isOneMonth = weekEnd.startsWith(weekStart.slice(0, 7));
  return `${formatDate(weekStart, isOneMonth ? 'd' : 'd MMM')}–${formatDate(weekEnd, 'd MMM y')}`;
}

/** Returns "10:05–13:20" at the session's own UTC offset. `formatTime` comes from useTimeFormatter. */
export function formatSessionPeriod(session, formatTime) {
  const { startedAt, endedAt, utcOffsetMinutes } = session;
  const startText = formatTime(startedAt, utcOffsetMinutes);
  if (endedAt === null) return `${startText}–now`;
  const isOneDay = getLocalDate(endedAt, utcOffsetMinutes) === getSessionDate(session);
  return `${startText}–${formatTime(endedAt, utcOffsetMinutes)}${isOneDay ? '' : ' next day'}`;
}
