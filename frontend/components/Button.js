import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '../styles/palette';
import { radii, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getColors(theme, variant) {
  return {
    primary: { backgroundColor: theme.primary, color: theme.onPrimary },
    secondary: { backgroundColor: theme.subtle, color: theme.text },
    outline: { borderColor: theme.primary, borderWidth: 2, color: theme.primary },
    text: { color: theme.primary },
    danger: { backgroundColor: theme.danger, color: theme.onDanger },
    dangerText: { color: theme.danger },
    navy: { backgroundColor: palette.navy, color: palette.white },
    black: { backgroundColor: palette.black, color: palette.white },
    white: { backgroundColor: palette.white, color: palette.navy },
  }[variant];
}

export function Button({ label, icon, variant = 'primary', isSmall, isBusy, disabled, style, ...props }) {
  const { color, ...containerColors } = getColors(useTheme(), variant);
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isSmall ? styles.small : styles.regular, containerColors, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 17 : 21} color={color} />}
      <Text variant={isSmall ? 'captionStrong' : 'button'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, size = 24, tone, isBusy, style, ...props }) {
  const theme = useTheme();
  return (
    <Touchable aria-label={label} aria-busy={isBusy} style={[styles.button, style]} {...props}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={theme.text} />
      ) : (
        <Icon name={icon} size={size} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radii.hero },
  regular: { minHeight: 52, gap: 8, paddingHorizontal: 20, paddingVertical: 8 },
  small: { gap: 5, paddingHorizontal: 12, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
