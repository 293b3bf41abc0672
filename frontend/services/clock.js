export function createClock() {
  return {
    getNow: () => Date.now(),
    /** Returns a function that stops the interval. */
    startInterval(callback, intervalMs) {
      const intervalId = setInterval(callback, intervalMs);
      return () => clearInterval(intervalId);
    },
  };
}
