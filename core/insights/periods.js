// `historyDays` is the result of groupSessionsByDay. Dates are calendar dates (YYYY-MM-DD), which sort as strings.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { calculateTotals, listSunscreenUsage } from './totals.js';

const DAYS_PER_WEEK = 7;
const TREND_MONTH_COUNT = 12;

function listSessionsBetween(historyDays, firstDate, lastDate) {
  return historyDays
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .flatMap(({ sessions }) => sessions);
}

/**
 * Returns the totals of the week, Monday to Sunday, that is `weeksAgo` weeks before the device's current
 * one, and those of its `days`. `scoreChange` is null unless both it and the week before have a score.
 */
export function buildWeekInsights(historyDays, now, weeksAgo = 0) {
  const getDate = (dayIndex) =>
    lightFormat(addDays(startOfISOWeek(now), dayIndex - weeksAgo * DAYS_PER_WEEK), 'yyyy-MM-dd');
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => getDate(dayIndex));
  const sessions = listSessionsBetween(historyDays, dates[0], dates.at(-1));
  const totals = calculateTotals(sessions);
  const previousScore = calculateTotals(
    listSessionsBetween(historyDays, getDate(-DAYS_PER_WEEK), getDate(-1)),
  ).score;
  return {
    ...totals,
    weeksAgo,
    weekStart: dates[0],
    weekEnd: dates.at(-1),
    scoreChange: totals.score === null || previousScore === null ? null : totals.score - previousScore,
    hasEarlierSessions: historyDays.some(({ date }) => date < dates[0]),
    days: dates.map((date) => ({ date, ...calculateTotals(listSessionsBetween(historyDays, date, date)) })),
    sunscreenUsage: listSunscreenUsage(sessions),
  };
}

/** Returns the totals of the 12 months up to the device's current one, oldest first. `date` is a month's first day. */
export function buildMonthlyTrend(historyDays, now) {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = lightFormat(addMonths(now, index + 1 - TREND_MONTH_COUNT), 'yyyy-MM');
    const date = `${month}-01`;
    return { date, ...calculateTotals(listSessionsBetween(historyDays, date, `${month}-31`)) };
  });
}
