// Text shared by the screen and the PDF report.
import { formatCount, formatDuration, MISSING_VALUE } from '@noonring/core';
import { formatDate, formatWeekRange } from '../../components/dateFormats';
import { ringColors } from '../../styles/palette';

const RECENT_WEEK_NAMES = ['This week', 'Last week'];

export const SCORE_EXPLANATION =
  'The score estimates how much of your time outside a timer covered. It counts the sessions in which UV reached 3 or more.';

export function getScoreColor(score) {
  if (score >= 80) return ringColors.green;
  return score >= 50 ? ringColors.amber : ringColors.red;
}

export function getWeekName(week) {
  return RECENT_WEEK_NAMES[week.weeksAgo] ?? formatWeekRange(week);
}

export function getScoreTitle(week) {
  return week.weeksAgo < RECENT_WEEK_NAMES.length ? `${getWeekName(week)}’s score` : getWeekName(week);
}

export function describeTotals({
  score,
  sessionCount,
  minutesProtected,
  minutesUnprotected,
  minutesUnscored,
}) {
  if (sessionCount === 0) return 'No sessions.';
  if (score === null)
    return minutesUnscored > 0 ? 'Not scored: UV was low or unknown.' : 'No time outside counted.';
  const formatUnbroken = (minutes) => formatDuration(minutes).replace(' ', '\u00a0');
  const share = minutesUnprotected === 0 ? 'all' : `${formatUnbroken(minutesProtected)} of`;
  return `Protected for ${share} ${formatUnbroken(minutesProtected + minutesUnprotected)} outside.`;
}

export function describeScoreChange({ scoreChange }, previousWeekName) {
  if (scoreChange === null) return null;
  if (scoreChange === 0) return `Same as ${previousWeekName}`;
  return `${scoreChange > 0 ? 'Up' : 'Down'} ${Math.abs(scoreChange)} on ${previousWeekName}`;
}

function describePeriod(period, datePattern) {
  const name = formatDate(period.date, datePattern);
  return {
    title: period.score === null ? name : `${name}: score ${period.score}`,
    detail: describeTotals(period),
  };
}

export function describeDay(day) {
  return describePeriod(day, 'EEEE d MMM');
}

export function describeMonth(month) {
  return describePeriod(month, 'MMMM y');
}

export function listWeekTiles({ onTimeCount, reapplicationCount, uvMax, sessionCount, applicationCount }) {
  return [
    {
      icon: 'checkmark-done-outline',
      label: 'Reapplied on time',
      value: reapplicationCount > 0 ? `${onTimeCount} of ${reapplicationCount}` : MISSING_VALUE,
    },
    { icon: 'sunny-outline', label: 'Highest UV', value: uvMax ?? MISSING_VALUE },
    { icon: 'time-outline', label: 'Sessions', value: sessionCount },
    { icon: 'refresh-outline', label: 'Applications', value: applicationCount },
  ];
}

export function listWeekTimeKinds({ minutesUnscored }) {
  return ['protected', 'unprotected', ...(minutesUnscored > 0 ? ['unscored'] : [])];
}

export function describeUsage({ spf, applicationCount }) {
  return `SPF ${spf} · ${formatCount(applicationCount, 'application')}`;
}
