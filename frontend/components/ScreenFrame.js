import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSchemeTheme } from '../styles/theme';

function FocusedStatusBar(props) {
  return useIsFocused() && <StatusBar {...props} />;
}

/** The root of every screen: background, status bar style and keyboard avoidance. */
export function ScreenFrame({ hasDarkTop, style, children }) {
  const theme = useSchemeTheme();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.frame, { backgroundColor: theme.page }, style]}
    >
      <FocusedStatusBar style={hasDarkTop || theme.isDark ? 'light' : 'dark'} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
