import { formatTime, getClockFormat, getLocalDate, isPlusActive } from '@noonring/core';
import { formatDate } from '../../components/dateFormats';

export const SUBSCRIPTION_LEVELS = { free: 0, trial: 1, plus: 2 };

export function selectSubscriptionLevel({ entitlement, now }) {
  if (!isPlusActive(entitlement, now)) return SUBSCRIPTION_LEVELS.free;
  return entitlement.trial ? SUBSCRIPTION_LEVELS.trial : SUBSCRIPTION_LEVELS.plus;
}

export function selectCanStartTrial({ entitlement, now }) {
  return !entitlement.hasUsedTrial && !entitlement.trial && !isPlusActive(entitlement, now);
}

export function selectSubscriptionText(state) {
  const { expiresAt, trial } = state.entitlement;
  const isActive = isPlusActive(state.entitlement, state.now);
  if (expiresAt === null) return isActive ? 'Plus is active' : 'Free plan';

  const timestamp = Date.parse(expiresAt);
  const formatExpiry = (pattern) => formatDate(getLocalDate(timestamp), pattern);
  if (!isActive) return `Free plan. Plus ended on ${formatExpiry('d MMMM y')}`;
  return trial
    ? `Free trial until ${formatExpiry('d MMMM')} at ${formatTime(timestamp, getClockFormat(state))}`
    : `Plus is active until ${formatExpiry('d MMMM y')}`;
}
