const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod, withPlugins } = require('expo/config-plugins');
const { APP_GROUP } = require('../targets/sharedConfig');

const WIDGETS = [
  { name: 'UvWidget', label: 'UV index', description: 'The UV index where you are.' },
  { name: 'TimerWidget', label: 'Sunscreen timer', description: 'Time left until you reapply. Needs Plus.' },
];
const IOS_FAMILIES = ['systemSmall', 'accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const ANDROID_FONTS = [
  require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf'),
];

function getIosOptions({ ios }) {
  return {
    bundleIdentifier: `${ios.bundleIdentifier}.widgets`,
    groupIdentifier: APP_GROUP,
    widgets: WIDGETS.map(({ label, ...widget }) => ({
      ...widget,
      displayName: label,
      ios: { supportedFamilies: IOS_FAMILIES },
    })),
  };
}

function getAndroidOptions() {
  return {
    fonts: ANDROID_FONTS,
    widgets: WIDGETS.map((widget) => ({
      ...widget,
      previewImage: `./widgets/android/previews/${widget.name}.png`,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // Restores the redraw alarms if the system has cleared them.
      updatePeriodMillis: 30 * 60 * 1000,
    })),
  };
}

/** react-native-android-widget declares every widget for the home screen only. */
function withKeyguardCategory(config) {
  return withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      for (const { name } of WIDGETS) {
        const providerPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
        );
        const source = await readFile(providerPath, 'utf8');
        await writeFile(providerPath, source.replace('"home_screen"', '"home_screen|keyguard"'));
      }
      return modConfig;
    },
  ]);
}

module.exports = (config) =>
  withPlugins(config, [
    ['expo-widgets', getIosOptions(config)],
    ['react-native-android-widget', getAndroidOptions()],
    withKeyguardCategory,
    '@bacons/apple-targets',
  ]);
