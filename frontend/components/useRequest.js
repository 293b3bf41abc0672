import { formatCount } from '@noonring/core';
import { useState } from 'react';

/** Returns the text to show for a failed request. `messagesByCode` covers the codes particular to it. */
export function describeRequestError(error, messagesByCode = {}) {
  if (messagesByCode[error.code]) return messagesByCode[error.code];
  if (error.code === 'network') return 'Couldn’t reach Noonring. Check your connection and try again.';
  if (error.status === 401) return 'Your sign-in has expired. Sign in again.';
  if (error.status === 429) {
    return `Too many attempts. Try again in ${formatCount(Math.ceil((error.retryAfterSeconds ?? 60) / 60), 'minute')}.`;
  }
  return 'Something went wrong on our side. Try again in a moment.';
}

/** Tracks one request at a time. `runRequest(sendRequest)` never rejects; `error` is text for the user. */
export function useRequest(messagesByCode) {
  const [status, setStatus] = useState({ isBusy: false, error: null });

  async function runRequest(sendRequest) {
    setStatus({ isBusy: true, error: null });
    try {
      await sendRequest();
      setStatus({ isBusy: false, error: null });
    } catch (error) {
      setStatus({ isBusy: false, error: describeRequestError(error, messagesByCode) });
    }
  }

  return { ...status, runRequest };
}
