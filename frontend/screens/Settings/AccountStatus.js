import { formatTime, getClockFormat } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useActions, useAppState } from '../../stores/hooks';

function selectSyncText(state) {
  const { account, syncStatus, syncError, syncedAt, isOnline } = state;
  if (!account) return 'Sign in to back up your profile and sunscreens.';
  if (!account.token) return 'Your sign-in has expired, so syncing is paused.';
  if (syncStatus === 'syncing') return 'Syncing…';
  if (syncStatus === 'synced') return `Synced at ${formatTime(syncedAt, getClockFormat(state))}`;
  if (syncError?.code === 'sunscreen_limit_reached')
    return 'Not synced: an account holds up to 1,000 sunscreens.';
  return isOnline
    ? 'Not synced. Your changes are kept on this device.'
    : 'Offline. Your changes will sync when you reconnect.';
}

export function AccountStatus() {
  const navigation = useNavigation();
  const { syncAccount } = useActions();
  const account = useAppState((state) => state.account);
  const hasSyncFailed = useAppState(({ syncStatus }) => syncStatus === 'failed');
  const syncText = useAppState(selectSyncText);
  return (
    <ListRow
      icon="person-circle-outline"
      label={account ? (account.email ?? 'Signed in') : 'Not signed in'}
      description={syncText}
    >
      {!account?.token && (
        <Button isSmall label="Sign in" icon="log-in-outline" onPress={() => navigation.navigate('SignIn')} />
      )}
      {account?.token && hasSyncFailed && (
        <Button isSmall label="Sync now" icon="sync-outline" onPress={syncAccount} />
      )}
    </ListRow>
  );
}
