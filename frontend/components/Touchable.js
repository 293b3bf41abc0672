import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../styles/theme';
import { createGuardedHandler } from './tapGuard';

/** The base of every control: a thumb-sized target with pressed, hovered and disabled states. */
export function Touchable({ role = 'button', disabled, isToggle, onPress, style, ...props }) {
  // react-native-web handles the space key only for buttons.
  function handleKeyDown(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={createGuardedHandler(onPress, isToggle)}
      onKeyDown={role === 'button' ? undefined : handleKeyDown}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.68 },
  disabled: { opacity: 0.5 },
});
