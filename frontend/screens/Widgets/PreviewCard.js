import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

/** A card with an edge-to-edge `preview` and the numbered `steps` that add what it shows. */
export function PreviewCard({ title, description, preview, steps, children }) {
  return (
    <Card title={title}>
      <Text variant="caption" tone="textSecondary">
        {description}
      </Text>
      {preview && <View style={styles.preview}>{preview}</View>}
      <View role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step} role="listitem" style={styles.step}>
            <Text variant="badge" tone="primary" style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text variant="caption" style={styles.stepText}>
              {step}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { marginHorizontal: -14, marginVertical: 6 },
  steps: { gap: 6 },
  step: { flexDirection: 'row', gap: 10 },
  stepNumber: { fontVariant: ['tabular-nums'] },
  stepText: { flex: 1 },
});
