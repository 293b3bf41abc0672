import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { subscribeToResponses } from './androidResponses';
import { createAndroidScheduler } from './androidScheduler';
import { addForegroundListener } from './nativeScheduling';

const PERMISSION_REQUESTED_KEY = 'push:permissionRequested';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    const reminderChannel = await Notifications.getNotificationChannelAsync('reminder');
    return reminderChannel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  }
  // From Android 13 the library reports 'denied' before the first request too.
  return canAskAgain && !(await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'undetermined' : 'denied';
}

async function requestPermission() {
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

/** `Push` on expo-notifications. On Android, react-native-notifications ignores `fireDate` and has no actions. */
export function createPush({ clock }) {
  const exactAlarms = requireNativeModule('ExactAlarms');
  const { schedule, cancel, restoreAlarms } = createAndroidScheduler({ clock });
  const { onAction, onOpen, drainQueue } = subscribeToResponses({ clock });

  function resumeWork() {
    restoreAlarms();
    drainQueue();
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  addForegroundListener(resumeWork);
  resumeWork();

  return {
    schedule,
    cancel,
    onAction,
    onOpen,
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    getDeliveryLimit: async () => ((await exactAlarms.canScheduleExactAlarms()) ? null : 'inexactAlarms'),
    openAlarmSettings: () => exactAlarms.openSettings(),
  };
}
