import { StyleSheet, View } from 'react-native';
import { radii, SurfaceThemeContext, useSchemeTheme } from '../styles/theme';
import { Text } from './Text';

/** `accessory` is drawn opposite `title`. `Container` may be Touchable for a card that can be pressed. */
export function Card({ title, accessory, Container = View, style, children, ...props }) {
  const theme = useSchemeTheme();
  return (
    <SurfaceThemeContext value={null}>
      <Container
        style={[styles.card, { backgroundColor: theme.card, boxShadow: theme.shadow }, style]}
        {...props}
      >
        {title && (
          <View style={styles.header}>
            <Text variant="heading" headingLevel={2} style={styles.title}>
              {title}
            </Text>
            {accessory}
          </View>
        )}
        {children}
      </Container>
    </SurfaceThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: 14, gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
});
