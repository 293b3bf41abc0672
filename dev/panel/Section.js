import { StyleSheet, View } from 'react-native';
import { Button } from '../../frontend/components/Button';
import { Text } from '../../frontend/components/Text';

/** `buttons` maps labels to press handlers. */
export function Section({ title, buttons = {}, children }) {
  return (
    <View style={styles.section}>
      <Text variant="heading">{title}</Text>
      <View style={styles.buttons}>
        {Object.entries(buttons).map(([label, onPress]) => (
          <Button key={label} isSmall variant="secondary" label={label} onPress={onPress} />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
