import { SECOND_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@noonring/core';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { useRequest } from '../../components/useRequest';
import { useActions, useAppState } from '../../stores/hooks';
import { CodeInput } from './CodeInput';
import { SIGN_IN_ERROR_MESSAGES } from './errorMessages';

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Reads the clock on each tick, because timers stop while the user is in the mail app. */
function useResendCountdown() {
  const { getNow } = useActions();
  const sentAt = useAppState(({ codeRequest }) => codeRequest?.sentAt ?? 0);
  const [now, setNow] = useState(getNow);
  const secondsLeft = Math.ceil((RESEND_DELAY_MS - Math.max(0, now - sentAt)) / SECOND_MS);
  const isCounting = secondsLeft > 0;

  useEffect(() => {
    if (!isCounting) return;
    const intervalId = setInterval(() => setNow(getNow()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [getNow, isCounting]);

  return secondsLeft;
}

export function CodeForm({ email, onChangeEmail, onSignedIn }) {
  const actions = useActions();
  const { isBusy, error, runRequest } = useRequest(SIGN_IN_ERROR_MESSAGES);
  const [code, setCode] = useState('');
  const secondsLeft = useResendCountdown();

  async function handleChange(digits) {
    if (isBusy) return;
    setCode(digits);
    if (digits.length < SIGN_IN_CODE_LENGTH) return;
    await runRequest(() => actions.signInWithCode(email, digits).then(onSignedIn));
    setCode('');
  }

  function handleResend() {
    setCode('');
    runRequest(() => actions.requestSignInCode(email));
  }

  return (
    <>
      <Text variant="title" headingLevel={1}>
        Check your email
      </Text>
      <Text tone="textSecondary">
        Enter the code we sent to <Text variant="label">{email}</Text>. It works for{' '}
        {SIGN_IN_CODE_LIFETIME_MIN} minutes.
      </Text>
      <CodeInput value={code} onChange={handleChange} />
      <ErrorText message={error} />
      {secondsLeft > 0 && !isBusy ? (
        <Text variant="caption" tone="textSecondary" align="center">
          You can ask for a new code in {secondsLeft} s
        </Text>
      ) : (
        <Button
          label={isBusy && code ? 'Signing in' : 'Send a new code'}
          variant="secondary"
          isBusy={isBusy}
          onPress={handleResend}
        />
      )}
      <Button label="Use another email" variant="text" onPress={onChangeEmail} />
    </>
  );
}
