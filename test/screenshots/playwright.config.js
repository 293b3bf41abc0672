// `npm run screenshots` writes every screen and state to screenshots/<project name>/.
import baseConfig from '../../playwright.config.js';
import { LAUNCH_OPTIONS } from '../support/appDriver.js';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

const viewportProjects = VIEWPORTS.flatMap((viewport) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `${viewport.width}-${colorScheme}`,
    use: { viewport, colorScheme },
  })),
);
const largeTextProject = {
  name: '390-large-text',
  use: {
    launchOptions: {
      ...LAUNCH_OPTIONS,
      args: [...LAUNCH_OPTIONS.args, '--blink-settings=defaultFontSize=32'],
    },
  },
};

export default {
  ...baseConfig,
  testDir: '.',
  globalSetup: '../e2e/globalSetup.js',
  projects: [...viewportProjects, largeTextProject],
};
