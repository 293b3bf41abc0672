const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');
const { insertLines } = require('./insertLines');

/** iOS delivers the tap that launched the app only to a delegate that is set before launching finishes. */
function withNotificationDelegates(config) {
  return withAppDelegate(config, (modConfig) => {
    const insertions = [
      {
        tag: 'notification-imports',
        anchor: /^import React$/,
        lines: ['internal import NotificationResponses'],
      },
      {
        tag: 'notification-delegates',
        anchor: /let delegate = ReactNativeDelegate\(\)/,
        lines: [
          '    RNNotifications.startMonitorNotifications()',
          '    RNNotifications.addNativeDelegate(NotificationResponseQueue.shared)',
        ],
      },
      // The scene delegate starts JavaScript, but a background launch connects no scene. The call is deferred
      // so that in a foreground launch the scene, which has the launch URL, comes first; it then does nothing.
      {
        tag: 'background-launch',
        anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
        lines: [
          '    DispatchQueue.main.async {',
          '      let devMenu = factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()',
          '      factory.rootViewFactory.initializeReactHost(',
          '        launchOptions: launchOptions, bundleConfiguration: factory.bundleConfiguration, devMenuConfiguration: devMenu)',
          '    }',
        ],
      },
    ];
    modConfig.modResults.contents = insertions.reduce(insertLines, modConfig.modResults.contents);
    return modConfig;
  });
}

/** The library's pod defines no Swift module. */
function withBridgingHeaderImport(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot, projectName } = modConfig.modRequest;
      const headerPath = path.join(platformProjectRoot, projectName, `${projectName}-Bridging-Header.h`);
      const insertion = { tag: 'notification-header', anchor: /^/, lines: ['#import "RNNotifications.h"'] };
      await writeFile(headerPath, insertLines(await readFile(headerPath, 'utf8'), insertion));
      return modConfig;
    },
  ]);
}

/** Other plugins add the remote push entitlement. Every notification here is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Installs react-native-notifications, which has no config plugin, and modules/notification-responses. */
module.exports = function withIosNotifications(config) {
  return withPlugins(config, [withNotificationDelegates, withBridgingHeaderImport, withoutPushEntitlement]);
};
