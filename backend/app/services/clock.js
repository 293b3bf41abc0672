export const systemClock = { getNow: () => Date.now() };
