import { useActions, useAppState } from '../../stores/hooks';
import { selectOnboardingStep } from '../../stores/selectors';
import { SignInView } from './SignInView';

export function SignInScreen({ navigation }) {
  const { restartOnboarding } = useActions();
  const isOnboarded = useAppState((state) => selectOnboardingStep(state) === 'done');

  // Signing in can replace the profile, and with it the set of routes.
  function handleSignedIn() {
    if (!navigation.getState().routeNames.includes('Today')) {
      restartOnboarding();
      navigation.reset({ routes: [{ name: 'Onboarding' }] });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SignInView
      skipLabel={isOnboarded ? 'Skip for now' : 'Back to setup'}
      onSkip={navigation.goBack}
      onDone={handleSignedIn}
    />
  );
}
