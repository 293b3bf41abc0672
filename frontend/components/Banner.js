import { StyleSheet } from 'react-native';
import { useSchemeTheme } from '../styles/theme';
import { useLayout } from '../styles/useLayout';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline notice. `action` is `{ label, onPress }` and names the next step. */
export function Banner({ icon = 'alert-circle-outline', message, action, isNeutral }) {
  const { hasLargeText } = useLayout();
  const theme = useSchemeTheme();
  return (
    <Card
      role="status"
      style={[styles.banner, { backgroundColor: isNeutral ? theme.subtle : theme.warningBackground }]}
    >
      <Icon name={icon} size={20} tone={isNeutral ? 'textSecondary' : 'warning'} />
      <Text variant="caption" style={[styles.message, hasLargeText && styles.fullWidthMessage]}>
        {message}
      </Text>
      {action && <Button isSmall variant="text" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 2,
    boxShadow: 'none',
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: 8 },
  fullWidthMessage: { flexBasis: '80%' },
  action: { marginLeft: 'auto', marginRight: -10 },
});
