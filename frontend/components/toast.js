import { startTransition } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { palette } from '../styles/palette';
import { gradientTheme, radii, SurfaceThemeContext } from '../styles/theme';
import { useLayout } from '../styles/useLayout';
import { Button } from './Button';
import { Text } from './Text';
import { useReducedMotion } from './useReducedMotion';

// Clears both the bottom bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

/** Shows `message` briefly. With `onUndo` it stays longer and offers Undo. */
export function showToast(message, { onUndo } = {}) {
  // A transition lets the change that the toast confirms paint first.
  startTransition(() =>
    Toast.show({ type: 'message', text1: message, props: { onUndo }, visibilityTime: onUndo ? 8000 : 4000 }),
  );
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

function ToastMessage({ message, onUndo }) {
  const { isWide } = useLayout();

  function handleUndo() {
    hideToast();
    onUndo();
  }

  return (
    <SurfaceThemeContext value={gradientTheme}>
      <View role="alert" style={[styles.toast, isWide && styles.wideToast]}>
        <Text variant="captionStrong" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <Button isSmall variant="text" icon="arrow-undo-outline" label="Undo" onPress={handleUndo} />
        )}
      </View>
    </SurfaceThemeContext>
  );
}

const TOAST_CONFIG = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastMessage message={text1} onUndo={props.onUndo} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 200;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: 420,
    minHeight: 48,
    paddingLeft: 16,
    paddingRight: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: gradientTheme.border,
    backgroundColor: palette.navy,
    boxShadow: gradientTheme.shadow,
  },
  wideToast: { alignSelf: 'flex-end', marginRight: 40 },
  message: { flex: 1, paddingVertical: 10, paddingRight: 10 },
});
