import { PROFILE_DEFAULTS, spfInputSchema, timeOfDaySchema } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { QuietHoursRows } from '../../components/QuietHoursRows';
import { SkinTypePicker } from '../../components/SkinTypePicker';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import { useActions, useAppState } from '../../stores/hooks';
import { StepFrame } from './StepFrame';

const routineSchema = v.object({
  everydaySpf: spfInputSchema,
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
});

function selectSkinType({ onboarding, profile }) {
  return onboarding.skinType ?? profile?.skinType ?? null;
}

export function SkinTypeStep({ frameProps, onDone }) {
  const navigation = useNavigation();
  const { updateOnboarding, syncAccount } = useActions();
  const skinType = useAppState(selectSkinType);
  const hasRestoreFailed = useAppState(({ syncStatus, profile }) => syncStatus === 'failed' && !profile);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  async function handleRestore() {
    await syncAccount();
    navigation.reset({ routes: [{ name: 'Onboarding' }] });
  }

  return (
    <StepFrame
      {...frameProps}
      title="How does your skin react to the sun?"
      message="Your skin type adjusts the timer."
      footer={
        <Button label="Continue" variant="navy" onPress={skinType ? onDone : () => setHasSubmitted(true)} />
      }
    >
      {hasRestoreFailed && (
        <Banner
          message="Couldn’t load the profile saved in your account."
          action={{ label: 'Try again', onPress: handleRestore }}
        />
      )}
      {hasSubmitted && !skinType && <ErrorText message="Choose the type that is closest to your skin." />}
      <SkinTypePicker value={skinType} onChange={(value) => updateOnboarding({ skinType: value })} />
    </StepFrame>
  );
}

export function RoutineStep({ frameProps, onDone }) {
  const { saveOnboardingProfile } = useActions();
  const skinType = useAppState(selectSkinType);
  const { everydaySpf, quietStart, quietEnd } = useAppState(({ profile }) => profile ?? PROFILE_DEFAULTS);
  const form = useForm(routineSchema, { everydaySpf: String(everydaySpf), quietStart, quietEnd });

  function handleContinue(fields) {
    saveOnboardingProfile({ skinType, ...fields });
    onDone();
  }

  return (
    <StepFrame
      {...frameProps}
      title="Your usual routine"
      message="You can change these later in Settings."
      footer={<Button label="Continue" variant="navy" onPress={() => form.submit(handleContinue)} />}
    >
      <Card title="Sunscreen">
        <TextField
          label="Everyday SPF"
          icon="shield-outline"
          inputMode="numeric"
          selectTextOnFocus
          {...form.getInputProps('everydaySpf')}
        />
        <Text variant="caption" tone="textSecondary">
          The number on the bottle you use most. Dermatologists advise 30 or more.
        </Text>
      </Card>
      <Card title="Quiet hours">
        <QuietHoursRows start={form.getChoiceProps('quietStart')} end={form.getChoiceProps('quietEnd')} />
      </Card>
    </StepFrame>
  );
}
