export * from './timeline.js';
export * from './watchCommands.js';
export * from './watchContext.js';
