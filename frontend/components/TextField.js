import { useId, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, useSchemeTheme, useTheme } from '../styles/theme';
import { textVariants } from '../styles/typography';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Text } from './Text';

/** A pill input with its label above, an optional icon cap, and its error below unless `isErrorExternal`. */
export function TextField({ label, icon, error, isErrorExternal, style, onBlur, ...props }) {
  const theme = useSchemeTheme();
  const surfaceTheme = useTheme();
  const errorId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? surfaceTheme.danger : isFocused ? surfaceTheme.primary : theme.controlBorder;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" tone="textSecondary" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.pill,
          { backgroundColor: theme.card, borderColor },
          isFocused && { boxShadow: `0 0 0 2px ${borderColor}` },
        ]}
      >
        {icon && (
          <View style={[styles.cap, { backgroundColor: theme.primary }]}>
            <Icon name={icon} color={theme.onPrimary} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error && !isErrorExternal ? errorId : undefined}
          maxFontSizeMultiplier={2}
          placeholderTextColor={theme.textSecondary}
          style={[styles.input, { color: theme.text }]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...props}
        />
      </View>
      {!isErrorExternal && <ErrorText id={errorId} message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  pill: { flexDirection: 'row', minHeight: 52, padding: 2, borderRadius: radii.pill, borderWidth: 1 },
  cap: { width: 58, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 8,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    // The pill draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
