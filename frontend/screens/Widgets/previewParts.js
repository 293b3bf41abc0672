import { SECOND_MS } from '@noonring/core';
import { useEffect, useState } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useActions, useAppState } from '../../stores/hooks';
import { TIMER_ICONS } from '../../widgets/content';

/** A preview is a picture of fixed proportions, so its text does not follow the system's text size. */
export function PreviewText({ size, isBold, style, ...props }) {
  return (
    <Text
      variant={isBold ? 'heading' : 'label'}
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize: size, lineHeight: size * 1.25 }, style]}
      {...props}
    />
  );
}

/** Renders the time until `expiresAt` in the format of SwiftUI's timer text: "1:19:05" or "9:05". */
export function Countdown({ expiresAt, ...props }) {
  const { onEverySecond } = useActions();
  const [now, setNow] = useState(useAppState((state) => state.now));
  useEffect(() => onEverySecond(setNow), [onEverySecond]);
  const seconds = Math.max(0, Math.ceil((expiresAt - now) / SECOND_MS));
  const text = new Date(seconds * SECOND_MS)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
  return (
    <PreviewText style={{ fontVariant: ['tabular-nums'] }} {...props}>
      {text}
    </PreviewText>
  );
}

/** `children` replace the icon while the entry has minutes left. */
export function PreviewRing({ entry: { level, minutesLeft, percent }, size, color, children }) {
  return (
    <ProgressRing size={size} percent={percent} color={color}>
      {minutesLeft > 0 && children ? (
        children
      ) : (
        <Svg width={size * 0.42} height={size * 0.42} viewBox="0 0 24 24">
          <Path
            d={TIMER_ICONS[level].path}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </ProgressRing>
  );
}

export function MinutesLeft({ minutesLeft, size }) {
  return (
    <>
      <PreviewText isBold size={size} style={{ lineHeight: size * 1.05 }}>
        {minutesLeft}
      </PreviewText>
      <PreviewText tone="textSecondary" size={size * 0.38}>
        min left
      </PreviewText>
    </>
  );
}
