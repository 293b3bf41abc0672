import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { useRequest } from '../../components/useRequest';
import { useActions, useAppState } from '../../stores/hooks';

function AccountActionSheet({ runAction, confirmation, ...props }) {
  const { isBusy, error, runRequest } = useRequest();
  return (
    <ConfirmSheet
      isBusy={isBusy}
      error={error}
      onConfirm={() => runRequest(() => runAction().then(() => showToast(confirmation)))}
      {...props}
    />
  );
}

export function AccountCard() {
  const { signOut, deleteAccount } = useActions();
  const hasAccount = useAppState(({ account }) => account !== null);
  const [sheetProps, setSheetProps] = useState(null);
  // A 401 opens Sign-in above this screen.
  useFocusEffect(useCallback(() => () => setSheetProps(null), []));
  if (!hasAccount) return null;

  const signOutProps = {
    title: 'Sign out?',
    message:
      'A running timer and its reminders will stop. Your history stays hidden on this device until you sign in again.',
    confirmLabel: 'Sign out',
    confirmation: 'Signed out',
    runAction: signOut,
  };
  const deletionProps = {
    title: 'Delete your account?',
    message:
      'Your profile, sunscreens and Plus are removed from our server, and your history from this device. This can’t be undone.',
    confirmLabel: 'Delete account',
    confirmation: 'Your account has been deleted',
    runAction: deleteAccount,
  };
  return (
    <Card title="Account">
      <ListRow icon="log-out-outline" label="Sign out" onPress={() => setSheetProps(signOutProps)} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        label="Delete account"
        onPress={() => setSheetProps(deletionProps)}
      />
      {sheetProps && <AccountActionSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Card>
  );
}
