import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { useActions } from '../../stores/hooks';

const BUTTON_LABELS = { UvWidget: 'Add UV widget', TimerWidget: 'Add timer widget' };

export function PinButtons() {
  const { pinWidget } = useActions();
  const [isUnsupported, setIsUnsupported] = useState(false);
  if (!pinWidget) return null;

  async function handlePress(widgetName) {
    setIsUnsupported(!(await pinWidget(widgetName).catch(() => false)));
  }

  return (
    <>
      <View style={styles.row}>
        {Object.entries(BUTTON_LABELS).map(([widgetName, label]) => (
          <Button
            key={widgetName}
            isSmall
            variant="outline"
            icon="add"
            label={label}
            style={styles.button}
            onPress={() => handlePress(widgetName)}
          />
        ))}
      </View>
      {isUnsupported && (
        <ErrorText message="Your home screen doesn’t let apps add widgets. Follow the steps above." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  button: { flexGrow: 1 },
});
