import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** An empty, locked or failed state. `action` is the props of a Button and names the next step. */
export function EmptyState({ icon, title, message, action }) {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: theme.subtle }]}>
        <Icon name={icon} size={34} tone="primary" />
      </View>
      <Text variant="subtitle" headingLevel={2} align="center">
        {title}
      </Text>
      <Text tone="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 20 },
  iconCircle: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center', borderRadius: 38 },
  message: { maxWidth: 360 },
  action: { minWidth: 180, marginTop: 8 },
});
