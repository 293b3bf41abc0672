import { getReminderBlocker } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { openTab } from '../navigation/tabs';
import { useActions, useAppState } from '../stores/hooks';
import { Banner } from './Banner';

function getNoticeKind(state, fireAt) {
  const { notificationPermission, hasSchedulingFailed, deliveryLimit, profile } = state;
  if (fireAt === undefined && !profile.remindersOn && !profile.uvAlertsOn) return null;
  const blocker = fireAt === undefined ? null : getReminderBlocker(state, fireAt);
  if (blocker === 'disabled' || blocker === 'quietHours') return blocker;
  if (notificationPermission !== 'granted') return notificationPermission;
  return hasSchedulingFailed ? 'failed' : deliveryLimit;
}

/**
 * Says why the reminder due at `fireAt` will not arrive or, without `fireAt`, why no notification can.
 * `hiddenKinds` lists the notices that the screen does not need.
 */
export function ReminderNotice({ fireAt, hiddenKinds = [] }) {
  const navigation = useNavigation();
  const actions = useActions();
  const kind = useAppState((state) => getNoticeKind(state, fireAt));
  if (kind === null || hiddenKinds.includes(kind)) return null;

  const notices = {
    unavailable: { message: 'This browser can’t show reminders. Keep an eye on the ring.' },
    undetermined: {
      message: 'You won’t get a reminder until you allow notifications.',
      action: { label: 'Allow', onPress: actions.requestNotificationPermission },
    },
    denied: actions.openNotificationSettings
      ? {
          message: 'Notifications are blocked, so you won’t get a reminder.',
          action: { label: 'Open settings', onPress: actions.openNotificationSettings },
        }
      : { message: 'Notifications are blocked. For reminders, allow them in your browser’s site settings.' },
    disabled: {
      message: 'Reminders are off, so you won’t get one.',
      action: { label: 'Turn on', onPress: () => actions.updateProfile({ remindersOn: true }) },
    },
    quietHours: {
      icon: 'moon-outline',
      message: 'This timer ends in your quiet hours, so you won’t get a reminder.',
      action: { label: 'Change', onPress: () => openTab(navigation, 'Settings') },
    },
    failed: {
      message: 'Your reminder couldn’t be scheduled.',
      action: { label: 'Try again', onPress: actions.reconcileNotifications },
    },
    inexactAlarms: {
      icon: 'alarm-outline',
      message: 'Reminders may arrive late until you allow alarms for Noonring.',
      action: { label: 'Allow', onPress: actions.openAlarmSettings },
    },
    openTab: {
      icon: 'browsers-outline',
      isNeutral: true,
      message: 'In a browser, reminders arrive only while a Noonring tab is open.',
    },
  };
  return <Banner icon="notifications-off-outline" {...notices[kind]} />;
}
