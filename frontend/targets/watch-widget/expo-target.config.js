// This directory's name must sort after the watch app's, or the complication is embedded in the phone app.
const { WATCH_TARGET_CONFIG } = require('../sharedConfig');

module.exports = {
  ...WATCH_TARGET_CONFIG,
  type: 'watch-widget',
  name: 'NoonringComplication',
  bundleIdentifier: '.watchkitapp.widgets',
};
