import { StyleSheet, View } from 'react-native';
import { ExternalLink } from '../../components/ExternalLink';
import { Text } from '../../components/Text';
import { WEATHER_SOURCES } from '../../components/weatherSources';
import { useAppState } from '../../stores/hooks';

export function SourceCredit() {
  const source = useAppState(({ snapshot }) => snapshot?.source);
  const link = WEATHER_SOURCES[source];
  return (
    <View style={styles.credit}>
      <Text variant="caption" tone="textSecondary" align="center">
        Readings and timers are estimates.{source && !link ? ` Weather data: ${source}.` : ''}
      </Text>
      {link && <ExternalLink {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { alignItems: 'center', paddingTop: 8 },
});
