import { SKIN_TYPES } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { skinToneColors } from '../styles/palette';
import { OptionCard } from './OptionCard';

const DESCRIPTIONS = {
  1: 'Always burns, never tans',
  2: 'Burns easily, tans a little',
  3: 'Sometimes burns, tans slowly',
  4: 'Rarely burns, tans easily',
  5: 'Very rarely burns',
  6: 'Almost never burns',
};

export function SkinTypePicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Skin type" style={styles.list}>
      {SKIN_TYPES.map((skinType) => (
        <OptionCard
          key={skinType}
          leading={<View style={[styles.swatch, { backgroundColor: skinToneColors[skinType] }]} />}
          label={`Type ${skinType}`}
          description={DESCRIPTIONS[skinType]}
          isSelected={skinType === value}
          onPress={() => onChange(skinType)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  swatch: { width: 48, height: 48, borderRadius: 24 },
});
