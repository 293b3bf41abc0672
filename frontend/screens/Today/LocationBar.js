import { formatAge, formatTime, getClockFormat, getLocalDate } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActions, useAppState } from '../../stores/hooks';
import { selectHasLocation, selectLocationName } from '../../stores/selectors';

function selectUpdatedText(state) {
  if (!state.snapshot) return null;
  const fetchedAt = Date.parse(state.snapshot.fetchedAt);
  const isToday = getLocalDate(fetchedAt) === getLocalDate(state.now);
  return `Updated ${isToday ? formatTime(fetchedAt, getClockFormat(state)) : `${formatAge(state.now - fetchedAt)} ago`}`;
}

export const LocationBar = memo(function LocationBar() {
  const navigation = useNavigation();
  const { refreshUv } = useActions();
  const locationName = useAppState(selectLocationName);
  const hasLocation = useAppState(selectHasLocation);
  const updatedText = useAppState(selectUpdatedText);
  const isRefreshing = useAppState(({ isRefreshingUv }) => isRefreshingUv);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={locationName ? `${locationName}, change location` : undefined}
        style={styles.location}
        onPress={() => navigation.navigate('Location')}
      >
        <Icon name="location-outline" size={19} />
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {locationName ?? 'No location'}
        </Text>
      </Touchable>
      <Text variant="caption" tone="textSecondary" align="right" style={styles.updated}>
        {updatedText}
      </Text>
      {hasLocation && (
        <IconButton
          label="Refresh UV"
          icon="refresh-outline"
          size={20}
          isBusy={isRefreshing}
          style={styles.refresh}
          onPress={refreshUv}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  location: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: 8 },
  name: { flexShrink: 1 },
  updated: { marginLeft: 'auto', maxWidth: '45%' },
  refresh: { marginLeft: -5, marginRight: -12 },
});
