import { Platform } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 30;

let lastTap = null;

function isRepeatedTap({ detail, timestamp, pageX, pageY }) {
  // Browsers count consecutive clicks in `detail`.
  if (Platform.OS === 'web') return detail > 1;
  return (
    timestamp - lastTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a press handler that ignores the second tap of a double tap when the first one hit another
 * control. Otherwise a double tap that closes a sheet could press Undo or Reapply beneath it.
 * With `isToggle` it also ignores a second tap on the same control, which would reverse the first.
 */
export function createGuardedHandler(onPress, isToggle = false) {
  return ({ currentTarget, nativeEvent }) => {
    if (lastTap && (isToggle || lastTap.target !== currentTarget) && isRepeatedTap(nativeEvent)) return;
    const { timestamp, pageX, pageY } = nativeEvent;
    lastTap = { target: currentTarget, timestamp, pageX, pageY };
    onPress();
  };
}
