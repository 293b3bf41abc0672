import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { palette } from '../../styles/palette';
import { gradientTheme } from '../../styles/theme';
import { useLayout } from '../../styles/useLayout';

const STEP_COUNT = 5;

/** Light text sits on the dark gradient. Only the footer's buttons reach the mint end. */
export function StepFrame({ stepIndex, onBack, illustration, title, message, footer, children }) {
  const insets = useSafeAreaInsets();
  const { isShort, hasLargeText } = useLayout();
  // On a short screen the buttons would start out of view.
  const isFooterPinned = isShort && !hasLargeText;
  const footerView = (
    <Gradient
      name="onboardingFooter"
      style={[
        isFooterPinned ? styles.pinnedFooter : styles.footer,
        { paddingBottom: insets.bottom + (isShort ? 14 : 24) },
      ]}
    >
      <View style={styles.column}>{footer}</View>
    </Gradient>
  );

  return (
    <ScreenFrame hasDarkTop style={[styles.frame, { paddingTop: insets.top }]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <Gradient name="onboarding" style={[styles.top, isFooterPinned && styles.fullHeightTop]}>
          <View style={styles.column}>
            <View aria-hidden style={styles.progress}>
              {Array.from({ length: STEP_COUNT }, (_, index) => (
                <View key={index} style={[styles.segment, index <= stepIndex && styles.completedSegment]} />
              ))}
            </View>
            {stepIndex > 0 && (
              <View style={styles.navigation}>
                <IconButton label="Back" icon="chevron-back" size={20} onPress={onBack} />
                <Text variant="caption" tone="textSecondary">
                  Step {stepIndex + 1} of {STEP_COUNT}
                </Text>
              </View>
            )}
            {illustration}
            <Text variant="title" headingLevel={1}>
              {title}
            </Text>
            <Text tone="textSecondary" style={styles.message}>
              {message}
            </Text>
            {children}
          </View>
        </Gradient>
        {!isFooterPinned && footerView}
      </ScrollView>
      {isFooterPinned && footerView}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: palette.navy },
  scrollContent: { flexGrow: 1 },
  top: { paddingTop: 24 },
  fullHeightTop: { flexGrow: 1, paddingBottom: 12 },
  pinnedFooter: { paddingTop: 14 },
  column: { width: '100%', maxWidth: 520, alignSelf: 'center', gap: 10, paddingHorizontal: 20 },
  progress: { flexDirection: 'row', gap: 8 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: gradientTheme.border },
  completedSegment: { backgroundColor: gradientTheme.primary },
  navigation: { flexDirection: 'row', alignItems: 'center', marginLeft: -14, marginVertical: -6 },
  message: { marginTop: -4, marginBottom: 6 },
  footer: { flexGrow: 1, justifyContent: 'flex-end', marginTop: -1, paddingTop: 28, zIndex: -1 },
});
