import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Returns true when the system asks for reduced motion. */
export const useReducedMotion = create((setState) => {
  const updateSetting = (isEnabled) => setState(Boolean(isEnabled));
  AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
  return false;
});
