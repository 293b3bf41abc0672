import { emailSchema } from '@noonring/core';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useForm } from '../../components/useForm';
import { useRequest } from '../../components/useRequest';
import { useActions, useAppState } from '../../stores/hooks';
import { SIGN_IN_ERROR_MESSAGES } from './errorMessages';

const formSchema = v.object({ email: emailSchema });
const PROVIDER_BUTTONS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple', variant: 'black' },
  google: { label: 'Continue with Google', icon: 'logo-google', variant: 'white' },
};

export function EmailForm({ initialEmail, onCodeSent, onSignedIn }) {
  const actions = useActions();
  const isExpired = useAppState(({ account }) => account?.token === null);
  const form = useForm(formSchema, { email: initialEmail });
  const codeRequest = useRequest(SIGN_IN_ERROR_MESSAGES);
  const providerRequest = useRequest(SIGN_IN_ERROR_MESSAGES);
  const providers = actions.listIdentityProviders();
  const emailProps = form.getInputProps('email');

  function handleSubmit() {
    if (codeRequest.isBusy) return;
    form.submit(({ email }) =>
      codeRequest.runRequest(() => actions.requestSignInCode(email).then(() => onCodeSent(email))),
    );
  }

  function handleProvider(provider) {
    providerRequest.runRequest(async () => (await actions.signInWithProvider(provider)) && onSignedIn());
  }

  return (
    <>
      <Text variant="title" headingLevel={1}>
        Sign in
      </Text>
      <Text tone="textSecondary">
        {isExpired
          ? 'Your sign-in has expired. Your timer and data are still here.'
          : 'Get your skin type and sunscreens back on any phone.'}
      </Text>
      <TextField
        label="Email"
        icon="mail-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...emailProps}
        error={emailProps.error ?? codeRequest.error}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Email me a code" isBusy={codeRequest.isBusy} onPress={handleSubmit} />
      {providers.length > 0 && (
        <Text variant="caption" tone="textSecondary" align="center">
          or
        </Text>
      )}
      {providers.map((provider) => (
        <Button
          key={provider}
          {...PROVIDER_BUTTONS[provider]}
          disabled={providerRequest.isBusy}
          onPress={() => handleProvider(provider)}
        />
      ))}
      <ErrorText message={providerRequest.error} />
    </>
  );
}
