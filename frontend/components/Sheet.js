import { useEffect, useState } from 'react';
import { Animated, Easing, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radii, SurfaceThemeContext, useSchemeTheme } from '../styles/theme';
import { useLayout } from '../styles/useLayout';
import { IconButton } from './Button';
import { createGuardedHandler } from './tapGuard';
import { Text } from './Text';
import { useReducedMotion } from './useReducedMotion';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
const SLIDE_ANIMATION = {
  toValue: 0,
  duration: 220,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};

/** Returns the title of the open sheet, or null. iOS presents only one modal at a time. */
export const useOpenSheetTitle = create(() => null);

/** A bottom sheet on phones and a centred dialog on wide screens. It is open while it is mounted. */
export function Sheet({ title, message, onClose, children }) {
  const theme = useSchemeTheme();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const initialOffset = useReducedMotion() ? 0 : 80;
  const [translateY] = useState(() => new Animated.Value(initialOffset));

  useEffect(() => {
    if (initialOffset > 0) Animated.timing(translateY, SLIDE_ANIMATION).start();
    useOpenSheetTitle.setState(title);
    return () => useOpenSheetTitle.setState(null);
  }, [initialOffset, translateY, title]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SurfaceThemeContext value={null}>
        <View
          style={[
            styles.scrim,
            isWide && styles.wideScrim,
            { backgroundColor: theme.scrim, paddingTop: insets.top + 16 },
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={createGuardedHandler(onClose)}
          />
          <Animated.View
            style={[
              styles.panel,
              isWide && styles.widePanel,
              { backgroundColor: theme.card, transform: [{ translateY }] },
            ]}
          >
            <ScrollView
              bounces={false}
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
            >
              <View style={styles.header}>
                <Text variant="title" headingLevel={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  label="Close"
                  icon="close"
                  tone="textSecondary"
                  style={styles.close}
                  onPress={onClose}
                />
              </View>
              {message && (
                <Text tone="textSecondary" style={styles.message}>
                  {message}
                </Text>
              )}
              {children}
            </ScrollView>
          </Animated.View>
        </View>
      </SurfaceThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  wideScrim: { justifyContent: 'center', paddingBottom: 16 },
  panel: {
    width: '100%',
    maxHeight: '100%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  widePanel: { maxWidth: 460, borderRadius: radii.hero },
  content: { padding: 20, gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  close: { marginRight: -10, alignSelf: 'flex-start' },
  message: { marginTop: -6, marginBottom: 6 },
});
