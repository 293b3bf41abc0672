import { getUvBand } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { uvBandColors } from '../styles/palette';
import { radii } from '../styles/theme';
import { Text } from './Text';

/** A pill in the colour of the band of `uv`. It shows the band's name unless `label` is given. */
export function UvBandBadge({ uv, label }) {
  const band = getUvBand(uv);
  const { background, text } = uvBandColors[band.id];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="badge" color={text}>
        {label ?? band.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: radii.pill },
});
