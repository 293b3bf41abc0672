import { useState } from 'react';
import { useActions, useAppState } from '../../stores/hooks';
import { ONBOARDING_STEPS } from '../../stores/persistence/records';
import { selectOnboardingStep } from '../../stores/selectors';
import { SignInView } from '../SignIn/SignInView';
import { LocationStep, NotificationsStep } from './PermissionSteps';
import { RoutineStep, SkinTypeStep } from './ProfileSteps';
import { WelcomeStep } from './WelcomeStep';

const STEP_COMPONENTS = {
  welcome: WelcomeStep,
  skinType: SkinTypeStep,
  routine: RoutineStep,
  location: LocationStep,
  notifications: NotificationsStep,
  signIn: SignInView,
};

/** Each step is its own stack entry, so the system's Back works. An address cannot skip past the stored step. */
export function OnboardingScreen({ navigation, route }) {
  const { updateOnboarding } = useActions();
  const isSignedIn = useAppState(({ account }) => account !== null);
  const storedIndex = useAppState((state) => ONBOARDING_STEPS.indexOf(selectOnboardingStep(state)));
  const [stepIndex] = useState(() => {
    const requestedIndex = ONBOARDING_STEPS.indexOf(route.params?.step);
    return requestedIndex === -1 ? storedIndex : Math.min(requestedIndex, storedIndex);
  });
  const Step = STEP_COMPONENTS[ONBOARDING_STEPS[stepIndex]];

  function handleDone() {
    if (!navigation.isFocused()) return;
    const followingStep = ONBOARDING_STEPS[stepIndex + 1];
    const step = followingStep === 'signIn' && isSignedIn ? 'done' : followingStep;
    updateOnboarding({ step });
    if (step !== 'done') navigation.push('Onboarding', { step });
  }

  function handleBack() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Onboarding', { step: ONBOARDING_STEPS[stepIndex - 1] });
  }

  return <Step frameProps={{ stepIndex, onBack: handleBack }} onDone={handleDone} />;
}
