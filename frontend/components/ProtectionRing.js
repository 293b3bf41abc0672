import { formatCount } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { ringColors } from '../styles/palette';
import { Icon } from './Icon';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

const REFERENCE_SIZE = 200;
const ICONS = {
  empty: 'sunny-outline',
  expired: 'warning-outline',
  paused: 'pause-circle-outline',
  green: 'shield-checkmark-outline',
  amber: 'shield-half-outline',
  red: 'alert-circle-outline',
};

/** Draws the result of `getRingDisplay`. `caption` appears only when there is no time left. */
export function ProtectionRing({ ring: { level, label, minutesLeft, percent }, caption, size }) {
  const scale = size / REFERENCE_SIZE;
  const color = ringColors[level];
  // The text must fit inside the ring, so it follows the ring's size and not the system's text size.
  const getTextProps = (fontSize) => ({
    allowFontScaling: false,
    style: [
      styles.text,
      { fontSize: fontSize * scale, lineHeight: fontSize * scale * (fontSize > 40 ? 1.06 : 1.3) },
    ],
  });
  const description = minutesLeft > 0 ? `${formatCount(minutesLeft, 'minute')} left, ${percent}%` : caption;

  return (
    <ProgressRing
      accessible
      role="img"
      aria-label={[label, description].filter(Boolean).join(', ')}
      testID="protection-ring"
      size={size}
      percent={percent}
      color={color}
    >
      {minutesLeft > 0 ? (
        <>
          <View style={styles.status}>
            <Icon name={ICONS[level]} size={17 * scale} color={color} />
            <Text variant="label" color={color} {...getTextProps(15)}>
              {label}
            </Text>
          </View>
          <Text variant="display" {...getTextProps(66)}>
            {minutesLeft}
          </Text>
          <Text tone="textSecondary" {...getTextProps(13.5)}>
            min left · {percent}%
          </Text>
        </>
      ) : (
        <>
          <Icon name={ICONS[level]} size={38 * scale} color={color} />
          <Text variant="title" {...getTextProps(21.5)}>
            {label}
          </Text>
          <Text tone="textSecondary" {...getTextProps(13.5)}>
            {caption}
          </Text>
        </>
      )}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { fontVariant: ['tabular-nums'] },
});
