import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../styles/theme';

export const MARKER_SIZE = 24;

/** The number that links an Application in the list to its position on the timeline. */
export function ApplicationMarker({ index, style }) {
  const theme = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.marker, { backgroundColor: theme.text, borderColor: theme.card }, style]}
    >
      <Text variant="badge" color={theme.card} allowFontScaling={false} style={styles.number}>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 1,
  },
  number: { fontSize: 12, lineHeight: 16 },
});
