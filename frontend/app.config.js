const { version } = require('./package.json');
const { palette } = require('./styles/palette.js');

const APPLICATION_ID = 'app.noonring';

/** Declared by the app icon badge library inside expo-notifications. The app shows no badge. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  name: 'Noonring',
  slug: 'noonring',
  description: 'Know when to reapply. Local UV, a personal sunscreen timer and reminders.',
  version,
  scheme: ['noonring', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: palette.navy,
  primaryColor: palette.forest,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    // Sessions and the sign-in token stay on the device.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ...BADGE_PERMISSIONS,
    ],
  },
  web: { bundler: 'metro', output: 'single', lang: 'en-GB', themeColor: palette.navy },
  plugins: [
    // Mods run in reverse order, and this one removes an entitlement that later plugins add.
    './plugins/withIosNotifications',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: palette.forest }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Noonring uses your approximate location only to look up the UV index where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested, but expo-location links Core Motion and the App Store rejects that without a purpose string.
        motionUsagePermission: 'Noonring does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: palette.navy },
    ],
    'expo-background-task',
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withAndroidStorageLimit',
    './plugins/withoutRecentsScreenshot',
    './plugins/withWidgetsAndWatch',
  ],
};
