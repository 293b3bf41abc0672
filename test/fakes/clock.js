import { MINUTE_MS } from '@noonring/core';
import { START_TIME } from '../support/records.js';

/** A clock that stands still until a test moves it. Each move runs every started interval once. */
export function createFakeClock(initialTime = START_TIME) {
  let now = initialTime;
  const callbacks = new Set();

  function setTime(time) {
    now = new Date(time).getTime();
    return Promise.all([...callbacks].map((callback) => callback()));
  }

  return {
    getNow: () => now,
    startInterval(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    setTime,
    advanceMinutes: (minutes) => setTime(now + minutes * MINUTE_MS),
    getIntervalCount: () => callbacks.size,
  };
}
