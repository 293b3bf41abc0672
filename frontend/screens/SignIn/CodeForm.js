import { SECOND_MS, SIGN_IN_CODE_LENGTH } from '@noonring/core';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { useRequest } from '../../components/useRequest';
import { useActions } from '../../stores/hooks';
import { CodeInput } from './CodeInput';
import { SIGN_IN_ERROR_MESSAGES } from './errorMessages';

const RESEND_DELAY_SECONDS = 30;

export function CodeForm({ email, onChangeEmail, onSignedIn }) {
  const actions = useActions();
  const { isBusy, error, runRequest } = useRequest(SIGN_IN_ERROR_MESSAGES);
  const [code, setCode] = useState('');
  const [secondsLeft, setSecondsLeft] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (secondsLeft === 0) return;
    const timeoutId = setTimeout(() => setSecondsLeft(secondsLeft - 1), SECOND_MS);
    return () => clearTimeout(timeoutId);
  }, [secondsLeft]);

  async function handleChange(digits) {
    if (isBusy) return;
    setCode(digits);
    if (digits.length < SIGN_IN_CODE_LENGTH) return;
    await runRequest(() => actions.signInWithCode(email, digits).then(onSignedIn));
    setCode('');
  }

  function handleResend() {
    setCode('');
    runRequest(() => actions.requestSignInCode(email).then(() => setSecondsLeft(RESEND_DELAY_SECONDS)));
  }

  const resendLabel = secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : 'Send a new code';
  return (
    <>
      <Text variant="title" headingLevel={1}>
        Check your email
      </Text>
      <Text tone="textSecondary">
        Enter the code we sent to <Text variant="label">{email}</Text>. It works for 10 minutes.
      </Text>
      <CodeInput value={code} onChange={handleChange} />
      <ErrorText message={error} />
      <Button
        label={isBusy && code ? 'Signing in' : resendLabel}
        variant="secondary"
        isBusy={isBusy}
        disabled={secondsLeft > 0}
        onPress={handleResend}
      />
      <Button label="Use another email" variant="text" onPress={onChangeEmail} />
    </>
  );
}
