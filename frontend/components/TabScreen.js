import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '../navigation/BottomBar';
import { palette } from '../styles/palette';
import { radii } from '../styles/theme';
import { useLayout } from '../styles/useLayout';
import { Gradient } from './Gradient';
import { ScreenFrame } from './ScreenFrame';

/** The root of Today, Insights, History and Settings. Its child is a TabScrollView or a list. */
export function TabScreen({ children }) {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  return (
    <ScreenFrame hasDarkTop={!isWide}>
      <View style={[{ height: insets.top }, !isWide && styles.statusBarBackground]} />
      {children}
      {!isWide && <BottomBar />}
    </ScreenFrame>
  );
}

/** Returns the styles of a tab's scrolling `content` and of its `body`, the part below the header. */
export function useTabStyles() {
  const { isWide } = useLayout();
  return {
    content: isWide ? styles.wideContent : styles.content,
    body: [styles.body, !isWide && styles.bodyInset],
  };
}

export function TabScrollView({ contentStyle, ...props }) {
  const { content } = useTabStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[content, contentStyle]}
      {...props}
    />
  );
}

/** The gradient header card: edge to edge on phones, and a rounded card beside the sidebar. */
export function TabHeader({ style, ...props }) {
  const { isWide } = useLayout();
  return <Gradient style={[styles.header, isWide && styles.wideHeader, style]} {...props} />;
}

export function TabBody({ style, ...props }) {
  return <View style={[useTabStyles().body, style]} {...props} />;
}

const styles = StyleSheet.create({
  statusBarBackground: { backgroundColor: palette.navy },
  content: { flexGrow: 1, gap: 10, paddingBottom: 20 },
  wideContent: { flexGrow: 1, width: '100%', maxWidth: 1200, alignSelf: 'center', gap: 20, padding: 24 },
  header: { gap: 8, padding: 16, borderBottomLeftRadius: radii.hero, borderBottomRightRadius: radii.hero },
  wideHeader: { padding: 24, borderRadius: radii.hero },
  body: { flexGrow: 1, gap: 8 },
  bodyInset: { paddingHorizontal: 16 },
});
