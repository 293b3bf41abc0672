import { Linking, Platform, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ExternalLink({ label, url }) {
  return (
    <Touchable
      role="link"
      href={url}
      hrefAttrs={{ target: '_blank', rel: 'noreferrer' }}
      // In a browser the anchor navigates by itself.
      onPress={() => Platform.OS !== 'web' && Linking.openURL(url)}
      style={styles.link}
    >
      <Text variant="captionStrong" tone="primary" style={styles.label}>
        {label}
      </Text>
      <Icon name="open-outline" size={15} tone="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
