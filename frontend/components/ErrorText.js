import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function ErrorText({ message, id }) {
  // Browsers announce the alert role by themselves; phones do not.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View id={id} role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="captionStrong" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
