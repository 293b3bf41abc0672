module.exports = {
  name: 'Noonring',
  slug: 'noonring',
  version: require('./package.json').version,
  scheme: ['noonring', 'app.noonring'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.noonring', supportsTablet: true },
  android: { package: 'app.noonring' },
  web: { bundler: 'metro', output: 'single' },
};
