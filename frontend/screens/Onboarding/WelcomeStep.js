import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DISCLAIMER } from '../../components/disclaimer';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useAppState } from '../../stores/hooks';
import { useLayout } from '../../styles/useLayout';
import { StepFrame } from './StepFrame';

export function WelcomeStep({ frameProps, onDone }) {
  const navigation = useNavigation();
  const { isShort } = useLayout();
  const isSignedIn = useAppState(({ account }) => Boolean(account?.token));
  return (
    <StepFrame
      {...frameProps}
      illustration={
        <View style={[styles.brand, isShort && styles.compactBrand]}>
          <Logo size={isShort ? 52 : 132} />
          <Text variant="display">Noonring</Text>
        </View>
      }
      title="Know when to reapply"
      message="The UV where you are, and a sunscreen timer fitted to your skin and your day."
      footer={
        <>
          <Button label="Get started" variant="navy" onPress={onDone} />
          {!isSignedIn && (
            <Button
              label="I already have an account"
              variant="white"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      }
    >
      <Card title={DISCLAIMER.heading}>
        <Text tone="textSecondary">{DISCLAIMER.body}</Text>
      </Card>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 12, paddingVertical: 40 },
  compactBrand: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 12 },
});
