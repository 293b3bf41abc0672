import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function createHaptics() {
  return { notifySuccess: () => notificationAsync(NotificationFeedbackType.Success) };
}
