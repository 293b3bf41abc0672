import { formatDuration, MISSING_VALUE } from '@noonring/core';
import { useSchemeTheme } from '../styles/theme';
import { TileGrid } from './TileGrid';

/** Labels for the sessions that the user did not end. */
export const END_REASON_LABELS = {
  noReply: 'No reply',
  sunset: 'Ended after sunset',
  timeLimit: 'Ended after 12 hours',
};

/** With `isInset` the tiles are tinted, for use inside a card or a sheet. */
export function SessionTotals({
  session: { minutesProtected, minutesUnprotected, applications, uvMax },
  isInset,
}) {
  const theme = useSchemeTheme();
  return (
    <TileGrid
      tileStyle={isInset && { backgroundColor: theme.page, boxShadow: 'none' }}
      tiles={[
        {
          icon: 'shield-checkmark-outline',
          label: 'Time protected',
          value: formatDuration(minutesProtected),
        },
        { icon: 'warning-outline', label: 'Unprotected', value: formatDuration(minutesUnprotected) },
        { icon: 'refresh-outline', label: 'Applications', value: applications.length },
        { icon: 'sunny-outline', label: 'Highest UV', value: uvMax ?? MISSING_VALUE },
      ]}
    />
  );
}
