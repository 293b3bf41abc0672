const { withMainActivity } = require('expo/config-plugins');
const { insertLines } = require('./insertLines');

/** Android's app switcher would otherwise show the last frame, and with it a ring that may be hours old. */
module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = insertLines(modConfig.modResults.contents, {
      tag: 'recents-screenshot',
      anchor: /super\.onCreate\(/,
      lines: [
        '    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) setRecentsScreenshotEnabled(false)',
      ],
    });
    return modConfig;
  });
