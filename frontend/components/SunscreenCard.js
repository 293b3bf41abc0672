import { formatWaterResistance } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/palette';
import { OptionCard } from './OptionCard';
import { Text } from './Text';

export function SunscreenCard({
  sunscreen: { name, spf, waterResistance, isReadOnly },
  trailingIcon,
  ...props
}) {
  const description = formatWaterResistance(waterResistance) + (isReadOnly ? ' · Read-only' : '');
  return (
    <OptionCard
      aria-label={`${name}, SPF ${spf}, ${description}`}
      leading={
        <View style={styles.badge}>
          <Text variant="heading" color={palette.navy}>
            {spf}
          </Text>
        </View>
      }
      label={name}
      description={description}
      trailingIcon={isReadOnly ? 'lock-closed-outline' : trailingIcon}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 48,
    minHeight: 48,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: palette.amber,
  },
});
