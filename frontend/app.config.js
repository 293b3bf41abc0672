const { version } = require('./package.json');
const { palette } = require('./styles/palette.js');

module.exports = {
  name: 'Noonring',
  slug: 'noonring',
  description: 'Know when to reapply. Local UV, a personal sunscreen timer and reminders.',
  version,
  scheme: ['noonring', 'app.noonring'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.noonring', supportsTablet: true },
  android: { package: 'app.noonring' },
  web: { bundler: 'metro', output: 'single', lang: 'en-GB', themeColor: palette.navy },
};
