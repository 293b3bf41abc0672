import { SIGN_IN_CODE_LENGTH } from '@noonring/core';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { gradientTheme, useSchemeTheme } from '../../styles/theme';

/** Six boxes drawn under one transparent input, so that autofill, paste and Backspace behave natively. */
export function CodeInput({ value, onChange }) {
  const theme = useSchemeTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : -1;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: theme.card, borderColor: theme.controlBorder },
              index === activeIndex && styles.activeBox,
            ]}
          >
            <Text variant="subtitle" color={theme.text}>
              {value[index] ?? ' '}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={(text) =>
          onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
  },
  activeBox: { boxShadow: `0 0 0 3px ${gradientTheme.primary}` },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
