const { palette, ringColors, uvBandColors } = require('../styles/palette.js');

const APP_GROUP = 'group.app.noonring';

const levelColors = { ...ringColors, setup: ringColors.paused, locked: ringColors.paused };

/** The settings that the watch app and its complication have in common. Swift reads each colour by its name. */
const WATCH_TARGET_CONFIG = {
  displayName: 'Noonring',
  deploymentTarget: '10.0',
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
  colors: Object.fromEntries([
    ['$accent', palette.mint],
    ['$widgetBackground', palette.navy],
    ['hero-top', palette.navy],
    ['hero-bottom', palette.teal],
    ...Object.entries(levelColors).map(([level, color]) => [`ring-${level}`, color]),
    ...Object.entries(uvBandColors).flatMap(([bandId, { background, text }]) => [
      [`band-${bandId}`, background],
      [`band-text-${bandId}`, text],
    ]),
  ]),
};

module.exports = { APP_GROUP, WATCH_TARGET_CONFIG };
