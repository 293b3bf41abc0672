import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radii, useTheme } from '../../styles/theme';

/** How far left a row must be dragged for its release to delete it. */
export const DELETE_DISTANCE = 120;

/** What a swipe uncovers. */
export function DeleteBackground({ style }) {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: theme.danger }, style]}>
      <Icon name="trash-outline" tone="onDanger" />
      <Text variant="badge" tone="onDanger">
        Delete
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: 20,
    borderRadius: radii.card,
  },
});
