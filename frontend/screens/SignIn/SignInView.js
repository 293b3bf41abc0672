import { MINUTE_MS, SIGN_IN_CODE_LIFETIME_MIN } from '@noonring/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { Logo } from '../../components/Logo';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { useActions, useDerivedState } from '../../stores/hooks';
import { radii, useTheme } from '../../styles/theme';
import { useLayout } from '../../styles/useLayout';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

function selectInitialRequest({ account, codeRequest, now }) {
  return {
    email: codeRequest?.email ?? account?.email ?? '',
    isCodeSent: now - codeRequest?.sentAt < SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS,
  };
}

export function SignInView({ onDone, onSkip = onDone, skipLabel = 'Skip for now' }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useLayout();
  const { forgetCodeRequest } = useActions();
  const initialRequest = useDerivedState(selectInitialRequest);
  const [{ email, isCodeSent }, setRequest] = useState(initialRequest);

  function handleChangeEmail() {
    forgetCodeRequest();
    setRequest({ email, isCodeSent: false });
  }

  function handleSkip() {
    forgetCodeRequest();
    onSkip();
  }

  return (
    <ScreenFrame style={{ backgroundColor: theme.card, paddingTop: insets.top }}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <View style={[styles.brand, isWide && styles.half, isShort && styles.compactBrand]}>
          <Logo size={isWide ? 200 : isShort ? 72 : 112} />
          <Text variant="display" tone="primary">
            Noonring
          </Text>
          <Text tone="textSecondary">Know when to reapply</Text>
        </View>
        <View style={isWide ? styles.half : styles.panel}>
          <Gradient name="onboarding" style={[styles.form, isWide && styles.wideForm]}>
            <View style={styles.column}>
              {isCodeSent ? (
                <CodeForm email={email} onChangeEmail={handleChangeEmail} onSignedIn={onDone} />
              ) : (
                <EmailForm
                  initialEmail={email}
                  onCodeSent={(sentEmail) => setRequest({ email: sentEmail, isCodeSent: true })}
                  onSignedIn={onDone}
                />
              )}
            </View>
          </Gradient>
          <Gradient name="onboardingFooter" style={[styles.footer, { paddingBottom: insets.bottom + 24 }]}>
            <View style={styles.column}>
              <Button label={skipLabel} variant="navy" onPress={handleSkip} />
            </View>
          </Gradient>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  half: { flex: 1 },
  brand: { alignItems: 'center', justifyContent: 'center', gap: 4, paddingVertical: 44 },
  compactBrand: { paddingVertical: 16 },
  panel: {
    flexGrow: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    overflow: 'hidden',
  },
  form: { paddingTop: 28 },
  wideForm: { flexGrow: 1.5, justifyContent: 'flex-end' },
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: 12, paddingHorizontal: 20 },
  footer: { flexGrow: 1, justifyContent: 'flex-end', marginTop: -1, paddingTop: 28, zIndex: -1 },
});
