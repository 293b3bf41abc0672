const { WATCH_TARGET_CONFIG } = require('../sharedConfig');

module.exports = {
  ...WATCH_TARGET_CONFIG,
  type: 'watch',
  name: 'NoonringWatch',
  bundleIdentifier: '.watchkitapp',
  icon: '../../assets/icon.png',
};
