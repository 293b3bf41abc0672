import appConfig from '../frontend/app.config.js';

// The dev app runs only in a browser. The omitted keys hold paths relative to frontend/.
const { icon, ios, android, plugins, ...sharedConfig } = appConfig;

export default { ...sharedConfig, platforms: ['web'] };
