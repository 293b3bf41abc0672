export * from './errors.js';
export * from './exportFile.js';
export * from './importPlan.js';
