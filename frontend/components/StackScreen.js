import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH } from '../styles/theme';
import { IconButton } from './Button';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

/** A screen above the tabs: title with Back (or Close when `isModal`), scrolling content and a fixed `footer`. */
export function StackScreen({ title, isModal, footer, scrollProps, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame style={{ paddingTop: insets.top }}>
      <View style={[styles.column, styles.header]}>
        {!isModal && (
          <IconButton label="Back" icon="chevron-back" style={styles.back} onPress={navigation.goBack} />
        )}
        <Text variant="title" headingLevel={1} style={styles.title}>
          {title}
        </Text>
        {isModal && (
          <IconButton label="Close" icon="close" size={28} style={styles.close} onPress={navigation.goBack} />
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.content,
          !footer && { paddingBottom: insets.bottom + 24 },
        ]}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: insets.bottom + 16 }]}>{footer}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: 16 },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 16, paddingBottom: 4 },
  back: { marginLeft: -12 },
  close: { marginRight: -8 },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingTop: 6, paddingBottom: 12 },
  footer: { gap: 8, paddingTop: 8 },
});
