export * from './history.js';
export * from './periods.js';
export * from './totals.js';
