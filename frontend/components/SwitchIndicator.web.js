import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../styles/theme';

// react-native-web's Switch contains an input, which cannot be nested in the row that takes the press.
export function SwitchIndicator({ value }) {
  const theme = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: value ? theme.primary : theme.controlBorder }]}>
      <View style={[styles.thumb, { backgroundColor: theme.card, marginLeft: value ? 20 : 0 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, transitionDuration: '120ms' },
});
